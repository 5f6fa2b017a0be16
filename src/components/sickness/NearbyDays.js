import { addDays } from '@awaybook/rules/dates';
import { useMe } from '../../hooks/useMe';
import { Chips } from '../ui/Chips';

const DAYS_FROM_TODAY = { Yesterday: -1, Today: 0, Tomorrow: 1 };

/** Shortcuts to a date field's usual answers. `days` names them; those before `min` are left out. */
export function NearbyDays({ days, min, more = [], ...props }) {
  const { today } = useMe();
  const options = days
    .map(label => ({ label, value: addDays(today, DAYS_FROM_TODAY[label]) }))
    .filter(option => !min || option.value >= min);
  if (options.length + more.length === 0) return null;
  return <Chips {...props} label="Usual answers" options={[...options, ...more]} />;
}
