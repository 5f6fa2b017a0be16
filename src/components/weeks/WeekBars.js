import { formatAs } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from '../ui/Text';

// From this window width on, Home's column has room for each day's hours.
const ROOMY_FROM = 1200;
const SMALL = { width: 12, height: 36, weekday: 'EEEEE' };
const LARGE = { width: 36, height: 64, weekday: 'EEE', showsHours: true };
const LOWEST_BAR = 3;

/** "8" or "8:50", to fit above a bar. */
const briefly = minutes =>
  `${Math.floor(minutes / 60)}${minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : ''}`;

const spoken = day => `${formatAs(day.date, 'EEEE')} ${formatMinutes(day.workedMinutes)}`;

/** The week at a glance: each day's hours in front of its target. */
export function WeekBars({ days }) {
  const styles = useStyles();
  const { today } = useMe();
  const { width, height, weekday, showsHours } = useLayout().width >= ROOMY_FROM ? LARGE : SMALL;
  const most = Math.max(1, ...days.flatMap(day => [day.workedMinutes, day.targetMinutes]));
  const heightOf = minutes => ({ height: Math.max(LOWEST_BAR, (minutes / most) * height) });

  return (
    <View accessible role="img" aria-label={days.map(spoken).join(', ')} style={styles.week}>
      {days.map(({ date, workedMinutes, targetMinutes }) => (
        <View key={date} style={styles.day}>
          {showsHours && workedMinutes > 0 && (
            <Text variant="caption">{briefly(workedMinutes)}</Text>
          )}
          <View style={[styles.bar, { width }, heightOf(Math.max(workedMinutes, targetMinutes))]}>
            {workedMinutes > 0 && <View style={[styles.worked, heightOf(workedMinutes)]} />}
          </View>
          <Text variant="caption" style={date === today && styles.today}>
            {formatAs(date, weekday)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space }) => ({
  week: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  day: { alignItems: 'center', gap: space.xs },
  bar: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.line,
  },
  worked: { backgroundColor: tones.accent.dot },
  today: { color: colors.accent, fontWeight: '700' },
}));
