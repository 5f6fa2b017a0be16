import { addWeeks, isoWeekOf } from '@awaybook/rules/dates';
import { formatWeek } from '@awaybook/rules/format';
import { useMe } from '../../hooks/useMe';
import { memoByValue } from '../../utils/memoByValue';
import { Stepper } from '../ui/Stepper';
import { WEEK_STATUSES } from './WeekStatus';

export const WeekStepper = memoByValue(function WeekStepper({ isoWeek, status, onChange }) {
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
      caption={status ? `${name} · ${WEEK_STATUSES[status].label}` : name}
      onPrevious={() => onChange(addWeeks(isoWeek, -1))}
      onNext={() => onChange(addWeeks(isoWeek, 1))}
      onReset={isoWeek === thisWeek ? undefined : () => onChange(undefined)}
    />
  );
});
