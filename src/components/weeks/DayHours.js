import { formatMinutes } from '@awaybook/rules/hours/wording';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

/** Hours worked, over the target where there is one. */
export function DayHours({ minutes, targetMinutes }) {
  return (
    <View style={styles.hours}>
      <Text variant="heading" tone={minutes ? undefined : 'faint'} style={styles.digits}>
        {formatMinutes(minutes)}
      </Text>
      {targetMinutes ? <Text variant="caption">of {formatMinutes(targetMinutes)}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hours: { alignItems: 'flex-end' },
  digits: { fontVariant: ['tabular-nums'] },
});
