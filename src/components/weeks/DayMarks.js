import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useLineStyles } from './useLineStyles';

const withPart = (name, part) => (part === 'full' ? name : `${name}, ${part}`);

export const hasMarks = day => Boolean(day.holiday) || day.bookings.length > 0;

function Mark({ sign, label }) {
  return (
    <Stack row gap="sm">
      {sign}
      <Text tone="soft" style={useLineStyles().shrinking}>
        {label}
      </Text>
    </Stack>
  );
}

/** The holiday, leave, sickness or home day that falls on a day. */
export function DayMarks({ day: { holiday, bookings } }) {
  return (
    <>
      {holiday ? (
        <Mark sign={<Icon name="flag" size={14} />} label={withPart(holiday.name, holiday.part)} />
      ) : null}
      {bookings.map(({ label, part, color, waiting }) => (
        <Mark
          key={part}
          sign={<Dot color={color} />}
          label={withPart(label, part) + (waiting ? ' (waiting)' : '')}
        />
      ))}
    </>
  );
}
