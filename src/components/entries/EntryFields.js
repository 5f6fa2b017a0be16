import { LOCATION_NAMES } from '@awaybook/rules/hours/words';
import { reachFrom } from '@awaybook/rules/limits';
import { useMe } from '../../hooks/useMe';
import { DateField } from '../form/DateField';
import { NumberField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { TimeField } from '../form/TimeField';
import { Callout } from '../ui/Callout';
import { Columns } from '../ui/Columns';
import { DayMarks } from '../weeks/DayMarks';
import { EntryFigures } from './EntryFigures';

const LOCATIONS = Object.entries(LOCATION_NAMES).map(([value, label]) => ({ value, label }));

/** Takes what useEntryForm gives. */
export function EntryFields({ form, day, problem, tally, offersNextDay, mayKeepRunning }) {
  const { from, to } = reachFrom(useMe().today);
  // After a try to save, a problem stands at its field. The switch speaks for itself.
  const warns = problem && !form.refusal && problem.code !== 'end_not_after_start';
  return (
    <>
      <EntryFigures day={day} tally={tally} />
      <DateField name="date" label="Date" min={from} max={to} />
      {day ? <DayMarks day={day} /> : null}
      <Columns always>
        <TimeField name="start" label="Start" />
        <TimeField name="end" label="End" clearable={mayKeepRunning} />
      </Columns>
      {offersNextDay && (
        <SwitchField
          name="endsNextDay"
          label="Ends the next day"
          hint="For a shift past midnight. It counts for the day it starts."
        />
      )}
      <Columns always>
        <NumberField name="breakMinutes" label="Break" unit="min" whole placeholder="0" />
        <SegmentedField name="location" label="Location" options={LOCATIONS} />
      </Columns>
      {warns ? <Callout tone="warning">{problem.message}</Callout> : null}
      <TextField name="note" label="Note" placeholder="Optional" />
    </>
  );
}
