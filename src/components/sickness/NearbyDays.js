import { addDays } from '@awaybook/rules/dates';
import { useContext } from 'react';
import { useMe } from '../../hooks/useMe';
import { FormContext } from '../form/FormContext';
import { Chips } from '../ui/Chips';

const DAYS_FROM_TODAY = { Yesterday: -1, Today: 0, Tomorrow: 1 };

/** Shortcuts to the usual answers of the date field `name`. `days` before `min` are left out. */
export function NearbyDays({ name, days, min, more = [] }) {
  const { values, setFieldValue } = useContext(FormContext);
  const { today } = useMe();
  const options = days
    .map(label => ({ label, value: addDays(today, DAYS_FROM_TODAY[label]) }))
    .filter(option => !min || option.value >= min);
  if (options.length + more.length === 0) return null;
  return (
    <Chips
      label="Usual answers"
      options={[...options, ...more]}
      value={values[name]}
      onChange={date => setFieldValue(name, date)}
    />
  );
}
