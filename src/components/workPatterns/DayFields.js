import { weekdayName } from '@awaybook/rules/format';
import { withPart } from '@awaybook/rules/workPatterns';
import { StyleSheet, View } from 'react-native';
import { PART_OPTIONS } from '../../utils/options';
import { NumberField } from '../form/NumberField';
import { Select } from '../ui/Select';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** One working day's part and hours. `name` is its path in the form. */
export function DayFields({ name, day, onChange }) {
  const weekday = weekdayName(day.weekday);
  return (
    <Stack row gap="sm" align="flex-start">
      <Text variant="strong" style={styles.weekday}>
        {weekdayName(day.weekday, 'EEE')}
      </Text>
      <View style={styles.part}>
        <Select
          label={weekday}
          options={PART_OPTIONS}
          value={day.part}
          onChange={part => onChange(withPart(day, part))}
        />
      </View>
      <View style={styles.hours}>
        <NumberField name={`${name}.hours`} aria-label={`Hours on ${weekday}`} unit="h" />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  weekday: { width: 44, paddingTop: 12 },
  part: { flex: 3 },
  hours: { flex: 2 },
});
