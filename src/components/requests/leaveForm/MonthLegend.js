import { formatAs } from '@awaybook/rules/format';
import { groupBy } from '@awaybook/rules/lists';
import { View } from 'react-native';
import { makeStyles } from '../../../theme/makeStyles';
import { Text } from '../../ui/Text';
import { BookingMark, HolidayMark, nameOfBooking } from './marks';

/** Explains the marks that the grid shows. Each day says its own to a screen reader. */
export function MonthLegend({ marks }) {
  const styles = useStyles();
  const days = [...marks.values()];
  const bookings = groupBy(days.flatMap(day => day.bookings).filter(Boolean), nameOfBooking);
  const entries = [
    ['Day off', <View style={styles.dayOff} />],
    ...days
      .filter(day => day.holiday)
      .map(({ date, holiday }) => [`${holiday.name}, ${formatAs(date, 'd MMM')}`, <HolidayMark />]),
    ...[...bookings].map(([name, [booking]]) => [name, <BookingMark booking={booking} />]),
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(([name, mark]) => (
        <View key={name} style={styles.entry}>
          {mark}
          <Text variant="caption" lines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  dayOff: {
    width: 12,
    height: 12,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
