import { View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { makeStyles } from '../../theme/makeStyles';
import { formatMoment } from '../../utils/formatMoment';
import { Section } from '../ui/Section';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { lookOfAction } from './historyActions';

function Step({ line, isLast }) {
  const styles = useStyles();
  const { member, today } = useMe();
  const { label, icon, tone } = lookOfAction(line.action);
  const actor = line.actorId === member.id ? 'You' : line.actorName ?? 'Awaybook';
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <IconDisc icon={icon} tone={tone} size={28} />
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
export function HistoryList({ history, title = 'History' }) {
  if (!history?.length) return null;
  return (
    <Section title={title} padded>
      <View role="list">
        {history.map((line, index) => (
          <Step key={index} line={line} isLast={index === history.length - 1} />
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 1, marginVertical: space.xs, backgroundColor: colors.line },
  words: { flex: 1, gap: 2, paddingTop: 3 },
  beforeNext: { paddingBottom: space.lg },
}));
