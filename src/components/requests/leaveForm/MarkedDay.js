import { distinct } from '@awaybook/rules/lists';
import { HALVES } from '@awaybook/rules/schedule';
import { View } from 'react-native';
import { makeStyles } from '../../../theme/makeStyles';
import { useTheme } from '../../../theme/useTheme';
import { memoByValue } from '../../../utils/memoByValue';
import { DayCell } from '../../ui/DayCell';
import { BookingMark, HolidayMark, nameOfBooking } from './marks';

const UNKNOWN = { part: 'full', holiday: null, bookings: [undefined, undefined] };
const TIME_OFF = { morning: 'afternoon off', afternoon: 'morning off' };

function inWords({ part, holiday, bookings }) {
  const timeOff = holiday?.name ?? (part ? TIME_OFF[part] : 'day off');
  const booked =
    bookings[0] === bookings[1]
      ? [bookings[0] && nameOfBooking(bookings[0])]
      : bookings.map((each, index) => each && `${nameOfBooking(each)} in the ${HALVES[index]}`);
  return [timeOff, ...booked].filter(Boolean).join(', ');
}

/** A day to pick, shaded where it is not worked and marked with its holiday and bookings. */
export const MarkedDay = memoByValue(function MarkedDay({
  marks = UNKNOWN,
  inMonth,
  selected,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { part, holiday, bookings } = marks;
  const onAccent = selected ? colors.onAccent : undefined;
  return (
    <View style={styles.day}>
      {part !== 'full' && <View style={[styles.timeOff, styles[part]]} />}
      <DayCell {...props} label={inWords(marks)} selected={selected} muted={!inMonth || !part} />
      {holiday && (
        <View style={styles.holiday}>
          <HolidayMark color={onAccent} />
        </View>
      )}
      <View style={styles.bookings}>
        {distinct(bookings).map((booking, index) =>
          booking ? (
            <BookingMark key={index} booking={booking} color={onAccent} style={styles.share} />
          ) : (
            <View key={index} style={styles.share} />
          ),
        )}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius }) => ({
  day: { marginHorizontal: 1 },
  timeOff: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: 0,
    right: 0,
    borderRadius: radius.md,
    backgroundColor: colors.page,
  },
  // Named for the half that is worked: the other one is shaded.
  morning: { left: '50%', borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  afternoon: { right: '50%', borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  holiday: { position: 'absolute', top: 5, right: 4, pointerEvents: 'none' },
  bookings: {
    position: 'absolute',
    bottom: 6,
    alignSelf: 'center',
    width: 22,
    flexDirection: 'row',
    gap: 2,
    pointerEvents: 'none',
  },
  share: { flex: 1 },
}));
