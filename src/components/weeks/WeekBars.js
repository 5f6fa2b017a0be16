import { formatAs } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/words';
import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../ui/Text';

const HEIGHT = 36;
const LOWEST = 3;

/** The week at a glance: each day's hours in front of its target. */
export function WeekBars({ days }) {
  const styles = useStyles();
  const { today } = useMe();
  const most = Math.max(1, ...days.flatMap(day => [day.workedMinutes, day.targetMinutes]));
  const heightOf = minutes => ({ height: Math.max(LOWEST, (minutes / most) * HEIGHT) });
  const spoken = days.map(
    day => `${formatAs(day.date, 'EEEE')} ${formatMinutes(day.workedMinutes)}`,
  );

  return (
    <View accessible role="img" aria-label={spoken.join(', ')} style={styles.week}>
      {days.map(({ date, workedMinutes, targetMinutes }) => (
        <View key={date} style={styles.day}>
          <View style={styles.plot}>
            <View style={[styles.bar, heightOf(targetMinutes)]} />
            {workedMinutes > 0 && (
              <View style={[styles.bar, styles.worked, heightOf(workedMinutes)]} />
            )}
          </View>
          <Text variant="caption" style={date === today && styles.today}>
            {formatAs(date, 'EEEEE')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  week: { flexDirection: 'row', gap: 6 },
  day: { alignItems: 'center', gap: space.xs },
  plot: { width: 12, height: HEIGHT },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: 12,
    borderRadius: 3,
    backgroundColor: colors.line,
  },
  worked: { backgroundColor: tones.accent.dot },
  today: { color: colors.accent, fontWeight: '700' },
}));
