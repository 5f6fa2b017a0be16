import { LOCATION_NAMES } from '@awaybook/rules/hours/wording';
import { reachFrom } from '@awaybook/rules/limits';
import { useDebounced } from '../../hooks/useDebounced';
import { useMe } from '../../hooks/useMe';
import { optionsNamed } from '../../utils/options';
import { DateField } from '../form/DateField';
import { NumberField } from '../form/NumberField';
import { SegmentedField } from '../form/SegmentedField';
import { InputField } from '../form/InputField';
import { TimeField } from '../form/TimeField';
import { Callout } from '../ui/Callout';
import { Columns } from '../ui/Columns';
import { DayMarks } from '../weeks/DayMarks';
import { EntryFigures } from './EntryFigures';
import { NightFields } from './NightFields';

const TYPING_PAUSE_MS = 400;
const LOCATIONS = optionsNamed(LOCATION_NAMES);

/** Takes what useEntryForm gives. */
export function EntryFields({ form, day, problem, tally, others, offersNextDay, mayKeepRunning }) {
  const { from, to } = reachFrom(useMe().today);
  // A half-typed time is often wrong, so what it brings up waits for a pause in the typing.
  const showsSwitch = useDebounced(offersNextDay, TYPING_PAUSE_MS);
  const speaksForItself = problem?.code === 'end_not_after_start';
  const warning = useDebounced(speaksForItself ? undefined : problem?.message, TYPING_PAUSE_MS);
  return (
    <>
      <EntryFigures day={day} tally={tally} />
      <DateField name="date" label="Date" min={from} max={to} />
      {day ? <DayMarks day={day} /> : null}
      <Columns always>
        <TimeField name="start" label="Start" />
        <TimeField name="end" label="End" clearable={mayKeepRunning} />
      </Columns>
      {showsSwitch && <NightFields form={form} others={others} />}
      <Columns always>
        <NumberField name="breakMinutes" label="Break" unit="min" whole placeholder="0" />
        <SegmentedField name="location" label="Location" options={LOCATIONS} />
      </Columns>
      {/* After a try to save, the problem stands at its field. */}
      {warning && !form.refusal ? <Callout tone="warning">{warning}</Callout> : null}
      <InputField name="note" label="Note" placeholder="Optional" />
    </>
  );
}
