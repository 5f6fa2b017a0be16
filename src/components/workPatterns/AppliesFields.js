import { countDates } from '@awaybook/rules/dates';
import { DateField } from '../form/DateField';
import { SegmentedField } from '../form/SegmentedField';

const SETTING_UP_DAYS = 30;

const STARTS = [
  { value: true, label: 'All along' },
  { value: false, label: 'From a date' },
];

/** Soon after something was added, other working days are more likely a correction than a change. */
export const isBeingSetUp = (addedOn, today) => countDates(addedOn, today) <= SETTING_UP_DAYS;

/** From when working days apply: the form's `from` or, where that is offered, `allAlong`. */
export function AppliesFields({ form, offersAllAlong, allAlongHint }) {
  const { allAlong } = form.values;
  return (
    <>
      {offersAllAlong && (
        <SegmentedField
          name="allAlong"
          label="Applies"
          options={STARTS}
          hint={allAlong && allAlongHint}
        />
      )}
      {!allAlong && (
        <DateField name="from" label="From" hint="Earlier days stay as they were counted." />
      )}
    </>
  );
}
