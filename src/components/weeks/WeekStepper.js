import { addWeeks, isoWeekOf } from '@awaybook/rules/dates';
import { formatWeek } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { Stepper } from '../ui/Stepper';
import { WEEK_STATUSES } from './WeekStatus';

export function WeekStepper({ isoWeek, week, onChange }) {
  const { today } = useMe();
  const thisWeek = isoWeekOf(today);
  const names = {
    [addWeeks(thisWeek, -1)]: 'Last week',
    [thisWeek]: 'This week',
    [addWeeks(thisWeek, 1)]: 'Next week',
  };
  const name = names[isoWeek] ?? `Week ${Number(isoWeek.slice(6))}`;
  return (
    <Stepper
      unit="week"
      title={formatWeek(isoWeek, today)}
      caption={week && !week.assumed ? `${name} · ${WEEK_STATUSES[week.status].label}` : name}
      onPrevious={() => onChange(addWeeks(isoWeek, -1))}
      onNext={() => onChange(addWeeks(isoWeek, 1))}
      onReset={isoWeek === thisWeek ? undefined : () => onChange(undefined)}
    />
  );
}
