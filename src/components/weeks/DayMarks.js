import { formatWithPart } from '@awaybook/rules/format';
import { Dot } from '../ui/Dot';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useLineStyles } from './useLineStyles';

export const marksOf = ({ holiday, bookings }) => [
  ...(holiday ? [{ label: formatWithPart(holiday.name, holiday.part) }] : []),
  ...bookings.map(({ label, part, color, waiting }) => ({
    label: formatWithPart(label, part) + (waiting ? ' (waiting)' : ''),
    color,
  })),
];

export const hasMarks = day => marksOf(day).length > 0;

/** The holiday, leave, sickness or home day that falls on a day. */
export function DayMarks({ day }) {
  const styles = useLineStyles();
  return marksOf(day).map(({ label, color }) => (
    <Stack key={label} row gap="sm">
      {color ? <Dot color={color} /> : <FeatherIcon name="flag" size={14} />}
      <Text tone="soft" style={styles.shrinking}>
        {label}
      </Text>
    </Stack>
  ));
}
