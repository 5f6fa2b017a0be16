import { formatChange } from '@awaybook/rules/format';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { Figures } from '../ui/Figures';
import { useBankChange } from './useBankChange';

export function WeekFigures({ week, withBank = true }) {
  const bankChange = useBankChange(week);
  return (
    <Figures
      items={[
        { label: 'Worked', value: formatMinutes(week.workedMinutes) },
        { label: 'Target', value: week.assumed ? null : formatMinutes(week.targetMinutes) },
        { label: 'Overtime', value: formatMinutes(week.overtimeMinutes) },
        withBank &&
          bankChange !== null && { label: 'Time bank', value: formatChange(bankChange, 'hours') },
      ]}
    />
  );
}
