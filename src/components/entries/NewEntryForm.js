import { isRunning } from '@awaybook/rules/hours/entries';
import { suggestEntry } from '@awaybook/rules/hours/usualDay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { useDrafts } from '../../hooks/useDrafts';
import { DraftKeeper } from '../form/DraftKeeper';
import { FormPage } from '../form/FormPage';
import { Callout } from '../ui/Callout';
import { EntryFields } from './EntryFields';
import { useEntryForm } from './useEntryForm';

function DraftedForm({ date, memberId, week, known, subtitle, draftId, onStartAfresh }) {
  const navigation = useNavigation();
  const draft = useDraft('entry', draftId);
  const [initialValues] = useState(
    () => draft.values ?? { ...suggestEntry(date, week.days, known), memberId },
  );
  const state = useEntryForm({ initialValues, memberId, draft });

  const clock = known.find(entry => isRunning(entry) && entry.date === state.form.values.date);
  const finishClock = () => navigation.setParams({ id: clock.id, date: clock.date });

  function startAfresh() {
    draft.discard();
    onStartAfresh();
  }

  return (
    <FormPage
      title="Log hours"
      subtitle={subtitle}
      form={state.form}
      submitLabel={state.submitLabel}
      keepsDraft
    >
      <DraftKeeper draft={draft} />
      {draft.values ? (
        <Callout icon="edit-3" action={{ label: 'Start afresh', onPress: startAfresh }}>
          You began this entry earlier and did not save it.
        </Callout>
      ) : null}
      {clock ? (
        <Callout icon="clock" action={{ label: 'Finish that entry', onPress: finishClock }}>
          The clock has been running since {clock.start} on this day.
        </Callout>
      ) : null}
      <EntryFields {...state} />
    </FormPage>
  );
}

/** A new entry: the draft named, else one that was begun for that date, else the usual day. */
export function NewEntryForm({ draftId: namedId, ...props }) {
  const begun = useDrafts('entry').find(
    ({ values }) => values.date === props.date && values.memberId === props.memberId,
  );
  const [draftId, setDraftId] = useState(namedId ?? begun?.id);
  return (
    <DraftedForm
      key={draftId}
      {...props}
      draftId={draftId}
      onStartAfresh={() => setDraftId(undefined)}
    />
  );
}
