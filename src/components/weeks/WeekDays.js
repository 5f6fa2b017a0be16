import { formatLongDate } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { memoByValue } from '../../utils/memoByValue';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DateBlock } from './DateBlock';
import { DayMarks, hasMarks } from './DayMarks';
import { EmptyDay } from './EmptyDay';
import { EntryLine } from './EntryLine';

function DayTotal({ day }) {
  return (
    <View style={useStyles().total}>
      <Text variant="small">Day total</Text>
      <Text variant="label">
        {formatMinutes(day.workedMinutes)}
        {day.targetMinutes > 0 && ` of ${formatMinutes(day.targetMinutes)}`}
      </Text>
    </View>
  );
}

function LoggedDay({ day, entries, Entry = EntryLine, ...props }) {
  const styles = useStyles();
  const isSplit = entries.length > 1;
  return (
    <>
      {hasMarks(day) && (
        <View style={styles.marks}>
          <DayMarks day={day} />
        </View>
      )}
      {entries.map(entry => (
        <Entry
          key={entry.id}
          {...props}
          entry={entry}
          targetMinutes={isSplit ? 0 : day.targetMinutes}
        />
      ))}
      {isSplit && <DayTotal day={day} />}
    </>
  );
}

const Day = memoByValue(function Day({ isToday, onAdd, ...props }) {
  const styles = useStyles();
  const { day, entries } = props;
  const isEmpty = entries.length === 0;
  return (
    <View role="group" aria-label={formatLongDate(day.date)} style={styles.day}>
      <DateBlock date={day.date} isToday={isToday} muted={isEmpty && !day.targetMinutes} />
      <View style={styles.lines}>
        {isEmpty ? <EmptyDay day={day} onAdd={onAdd} /> : <LoggedDay {...props} />}
      </View>
    </View>
  );
});

/**
 * A week's seven days with their entries. It only shows them, unless given `onAdd` and an `Entry`
 * to draw, which gets any further props.
 */
export function WeekDays({ week, note, ...props }) {
  const { today } = useMe();
  return (
    <Section note={note}>
      {week.days.map(day => (
        <Day
          key={day.date}
          {...props}
          day={day}
          entries={week.entries.filter(entry => entry.date === day.date)}
          isToday={day.date === today}
        />
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  day: { flexDirection: 'row' },
  lines: { flex: 1 },
  marks: { paddingTop: 10, paddingLeft: space.md, paddingRight: space.lg },
  total: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.sunken,
  },
}));
