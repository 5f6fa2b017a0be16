import { formatMinutes } from '@awaybook/rules/hours/wording';
import { View } from 'react-native';
import { Figures } from '../ui/Figures';

/** What the entry being typed is worth. In the day's `tally` it is the one with no id. */
export function EntryFigures({ day, tally }) {
  const typed = tally?.entries.find(entry => !entry.id);
  return (
    <View aria-live="polite">
      <Figures
        items={[
          { label: 'Hours', value: typed && formatMinutes(typed.minutes) },
          tally?.entries.length > 1 && {
            label: 'Day total',
            value: formatMinutes(tally.workedMinutes),
          },
          {
            label: 'Overtime',
            value: tally && formatMinutes(tally.overtimeMinutes),
            tone: tally?.overtimeMinutes ? 'accent' : undefined,
            note: day && `above ${formatMinutes(day.dailyMinutes)} a day`,
          },
        ]}
      />
    </View>
  );
}
