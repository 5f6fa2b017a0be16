import { formatNumber, weekdayName } from '@awaybook/rules/format';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../ui/Text';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A picture of a pattern: each day's hours, with the halves that are worked filled in. */
export function WeekStrip({ days }) {
  const styles = useStyles();
  const spoken = days.map(day => `${weekdayName(day.weekday)} ${day.hours} hours`).join(', ');
  return (
    <View accessible role="img" aria-label={spoken} style={styles.week}>
      {WEEKDAYS.map(weekday => {
        const day = days.find(each => each.weekday === weekday);
        return (
          <View key={weekday} style={styles.column}>
            <Text variant="caption" align="center" lines={1} maxFontSizeMultiplier={1.15}>
              {weekdayName(weekday, 'EEE')}
            </Text>
            <View style={styles.day}>
              {day && <View style={[styles.worked, styles[day.part]]} />}
              <Text variant="label" tone={day ? 'accent' : 'faint'} maxFontSizeMultiplier={1.15}>
                {day ? formatNumber(day.hours) : '–'}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  week: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1, gap: space.xs },
  day: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  worked: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.accentSoft,
  },
  morning: { right: '50%' },
  afternoon: { left: '50%' },
}));
