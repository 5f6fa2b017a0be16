import { FoldAway } from '../form/FoldAway';
import { Checkbox } from '../ui/Checkbox';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { holidayWhen } from './holidayWhen';

/** Suggested days, each `ticked` or not. Those `added` already cannot be changed here. */
export function SuggestionList({ days, onTick }) {
  const boxesFor = listed => (
    <Stack gap="xs">
      {listed.map(day => (
        <Checkbox
          key={day.date}
          label={day.name}
          note={holidayWhen(day) + (day.added ? ' · already added' : '')}
          checked={day.added || day.ticked}
          disabled={day.added}
          onChange={ticked => onTick(day.date, ticked)}
        />
      ))}
    </Stack>
  );
  const observances = days.filter(day => day.observance);

  return (
    <Stack gap="sm">
      <Text variant="label">Tick the days that people have off</Text>
      {boxesFor(days.filter(day => !day.observance))}
      {observances.length > 0 && (
        <FoldAway title="Other notable days">{boxesFor(observances)}</FoldAway>
      )}
      <Text variant="caption">
        Check these against an official list: one-off days can be missing. From the date-holidays
        project, CC BY-SA 4.0.
      </Text>
    </Stack>
  );
}
