import { eachDate, firstOfMonth, mondayOf, addDays } from '@awaybook/rules/dates';
import { formatAs } from '@awaybook/rules/format';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { makeStyles } from '../../theme/makeStyles';
import { yearMonthOf } from '../../utils/months';
import { Stepper } from './Stepper';
import { Text } from './Text';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

// Days read the grid's props from context, so they update in place and keep the keyboard's focus.
const GridContext = createContext(null);

function Day({ date: { dateString: date } }) {
  const styles = useStyles();
  const { month, renderDay, lines } = useContext(GridContext);
  return (
    <View style={[styles.day, lines && styles.ruled]}>
      {renderDay({ date, inMonth: date.startsWith(month) })}
    </View>
  );
}

function WeekdayNames() {
  const styles = useStyles();
  const monday = mondayOf(`${useContext(GridContext).month}-01`);
  return (
    <View aria-hidden style={styles.names}>
      {eachDate(monday, addDays(monday, 6)).map(date => (
        <Text key={date} variant="caption" align="center" lines={1} style={styles.name}>
          {formatAs(date, 'EEE')}
        </Text>
      ))}
    </View>
  );
}

/** The weeks of a `YYYY-MM` month, Monday first. `lines` rules them like a wall calendar. */
export function MonthGrid({ month, onMonthChange, renderDay, lines }) {
  const styles = useStyles();
  const first = `${month}-01`;
  const step = months => () => onMonthChange(yearMonthOf(firstOfMonth(first, months)));
  return (
    <View>
      {onMonthChange && (
        <Stepper
          unit="month"
          title={formatAs(first, 'MMMM yyyy')}
          onPrevious={step(-1)}
          onNext={step(1)}
        />
      )}
      <View dataSet={{ month }}>
        <GridContext value={{ month, renderDay, lines }}>
          <Calendar
            key={month}
            current={first}
            firstDay={1}
            theme={CALENDAR_THEME}
            customHeader={WeekdayNames}
            dayComponent={Day}
            style={lines ? styles.hidingFirstLine : undefined}
          />
        </GridContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  names: { flexDirection: 'row', paddingVertical: space.sm },
  name: { flex: 1, fontWeight: '600' },
  day: { flexGrow: 1 },
  ruled: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: colors.line },
  hidingFirstLine: { marginLeft: -1 },
}));
