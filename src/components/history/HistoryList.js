import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { formatMoment } from '../../utils/formatMoment';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { lookOfAction } from './historyActions';

function Step({ line, isLast }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { member, today } = useMe();
  const { label, icon, tone } = lookOfAction(line.action);
  const actor = line.actorId === member.id ? 'You' : line.actorName ?? 'Awaybook';
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={14} tone={tone} />
        </View>
        {!isLast && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !isLast && styles.beforeNext]}>
        <Text variant="strong">{label}</Text>
        <Text variant="small">
          {actor} · {formatMoment(line.at, today)}
        </Text>
        {line.comment ? <Text>{line.comment}</Text> : null}
      </View>
    </View>
  );
}

/** Who did what to a request or a week, and when, oldest first. */
export function HistoryList({ history }) {
  if (!history?.length) return null;
  return (
    <Group title="History" padded>
      <View role="list">
        {history.map((line, index) => (
          <Step key={index} line={line} isLast={index === history.length - 1} />
        ))}
      </View>
    </Group>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  thread: { flex: 1, width: 1, marginVertical: space.xs, backgroundColor: colors.line },
  words: { flex: 1, gap: 2, paddingTop: 3 },
  beforeNext: { paddingBottom: space.lg },
}));
