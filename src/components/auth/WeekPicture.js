import { weekdayName } from '@awaybook/rules/format';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';

const WEEKDAYS = [1, 2, 3, 4, 5];

const WORK = { tone: 'neutral', label: '8 h', days: 1 };
const HOME = { tone: 'success', icon: 'home', days: 1 };
const leave = days => ({ tone: 'accent', icon: 'sun', label: 'On leave', days });

const LINES = [
  [WORK, WORK, leave(3)],
  [HOME, WORK, { ...WORK, tone: 'warning', label: '9.5 h' }, WORK, HOME],
  [leave(2), WORK, HOME, WORK],
];

function Block({ tone, icon, label, days }) {
  const styles = useStyles();
  const { tones, colors } = useTheme();
  const backgroundColor = tone === 'neutral' ? colors.page : tones[tone].fill;
  return (
    <View style={{ flex: days }}>
      <View style={[styles.block, { backgroundColor }]}>
        {icon && <FeatherIcon name={icon} size={15} tone={tone} />}
        {label && (
          <Text variant="label" tone={tone} lines={1}>
            {label}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A drawing of a small team's week. */
export function WeekPicture() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sheet}>
      <View style={styles.line}>
        <View style={styles.gutter} />
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} variant="caption" align="center" style={styles.weekday}>
            {weekdayName(weekday, 'EEE')}
          </Text>
        ))}
      </View>
      {LINES.map((blocks, line) => (
        <View key={line} style={styles.line}>
          <View style={styles.gutter}>
            <View style={styles.person}>
              <FeatherIcon name="user" size={16} />
            </View>
          </View>
          {blocks.map((block, position) => (
            <Block key={position} {...block} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  sheet: {
    gap: space.sm,
    padding: 20,
    borderRadius: 20,
    backgroundColor: colors.surface,
    boxShadow: shadow.high,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  gutter: { width: 40 },
  weekday: { flex: 1 },
  person: {
    alignSelf: 'flex-start',
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  block: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: 3,
    borderRadius: radius.md,
  },
}));
