import { isRunning } from '@awaybook/rules/hours/entries';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Amount } from '../ui/Amount';
import { Lozenge } from '../ui/Lozenge';
import { Text } from '../ui/Text';
import { UNSENT_TAG } from './EntryLine';
import { WeekBars } from './WeekBars';
import { WeekStatus } from './WeekStatus';

const unbroken = words => words.replace(/ /g, '\u00a0');

function progressOf({ entries, assumed, workedMinutes, targetMinutes }) {
  if (assumed) return 'On this device so far';
  if (entries.length === 0) return 'No entries yet';
  const left = targetMinutes - workedMinutes;
  if (left === 0) return 'Target reached';
  return left > 0 ? `${formatMinutes(left)} to go` : `${formatMinutes(-left)} above the target`;
}

export function WeekProgress({ week }) {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.words}>
        <Text variant="display">
          <Amount>{formatMinutes(week.workedMinutes)}</Amount>
          {!week.assumed && (
            <Text tone="soft"> {unbroken(`of ${formatMinutes(week.targetMinutes)}`)}</Text>
          )}
        </Text>
        {week.status === 'draft' ? (
          <Text variant="small">{progressOf(week)}</Text>
        ) : (
          <WeekStatus status={week.status} />
        )}
        {week.entries.some(entry => entry.unsent && !isRunning(entry)) && (
          <Lozenge {...UNSENT_TAG} />
        )}
      </View>
      <WeekBars days={week.days} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
}));
