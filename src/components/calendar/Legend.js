import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AbsenceChip } from './AbsenceChip';
import { typeMarks } from './calendarDays';

function Key({ label, children }) {
  return (
    <Stack row gap={6} style={styles.key}>
      {children}
      <Text variant="small" lines={1} style={styles.key}>
        {label}
      </Text>
    </Stack>
  );
}

/** Explains only what the month in view shows. */
export const Legend = memo(function Legend({ items, holidays }) {
  const markOf = typeMarks(items);
  const looks = [...new Map(items.map(item => [item.leaveTypeId, item])).values()];
  return (
    <Stack row wrap role="group" aria-label="Legend" style={styles.legend}>
      {looks.length === 0 && (
        <Text variant="small">
          No absences to show this month. Leave appears here once it is approved.
        </Text>
      )}
      {looks
        .sort((a, b) => a.label.localeCompare(b.label))
        .map(({ leaveTypeId, label, color, working }) => (
          <Key key={leaveTypeId} label={label}>
            <AbsenceChip
              mark={markOf({ label, working })}
              color={color}
              working={working}
              style={styles.sample}
            />
          </Key>
        ))}
      {items.some(item => item.part !== 'full') && (
        <Key label="Half day">
          <Text variant="label">½</Text>
        </Key>
      )}
      {holidays.length > 0 && (
        <Key label="Holiday">
          <FeatherIcon name="flag" size={13} tone="warning" />
        </Key>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  legend: { rowGap: 8, paddingHorizontal: 4 },
  key: { flexShrink: 1 },
  sample: { minWidth: 18, paddingHorizontal: 2 },
});
