import { isRunning } from '@awaybook/rules/hours/entries';
import {
  formatBreak,
  formatClockChange,
  formatMinutes,
  formatTimes,
  LOCATION_NAMES,
} from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { Stack } from '../ui/Stack';
import { Lozenge } from '../ui/Lozenge';
import { Text } from '../ui/Text';
import { DayHours } from './DayHours';
import { useLineStyles } from './useLineStyles';

export const UNSENT_TAG = { label: 'Not synced yet', icon: 'upload-cloud', tone: 'warning' };

export const tagsOf = entry =>
  [
    isRunning(entry) && { label: 'Clock running', icon: 'play', tone: 'success' },
    entry.overtimeMinutes > 0 && {
      label: `${formatMinutes(entry.overtimeMinutes)} overtime`,
      tone: 'accent',
    },
    entry.unsent && UNSENT_TAG,
  ].filter(Boolean);

export const remarksOn = ({ clockChangeMinutes, changedByName, version }) =>
  [
    clockChangeMinutes && formatClockChange(clockChangeMinutes),
    changedByName && `${version === 1 ? 'Logged' : 'Changed'} by ${changedByName}`,
  ].filter(Boolean);

/** An entry's times, details and hours. A day's only entry also shows the day's target. */
export function EntryLine({ entry, targetMinutes, noteLines }) {
  const styles = useLineStyles();
  const tags = tagsOf(entry);
  return (
    <View style={[styles.line, styles.fromTop]}>
      <View style={styles.words}>
        <Text variant="strong">{formatTimes(entry)}</Text>
        <Text variant="small">
          {LOCATION_NAMES[entry.location]} · {formatBreak(entry.breakMinutes)}
        </Text>
        {entry.note ? (
          <Text variant="small" lines={noteLines}>
            {entry.note}
          </Text>
        ) : null}
        {remarksOn(entry).map(remark => (
          <Text key={remark} variant="caption">
            {remark}
          </Text>
        ))}
        {tags.length > 0 && (
          <Stack row wrap gap="xs" style={styles.tags}>
            {tags.map(tag => (
              <Lozenge key={tag.label} {...tag} />
            ))}
          </Stack>
        )}
      </View>
      <DayHours minutes={entry.minutes} targetMinutes={targetMinutes} />
    </View>
  );
}
