import { formatDate } from '@awaybook/rules/format';
import { wasLeftRunning } from '@awaybook/rules/hours/clock';
import { isRunning } from '@awaybook/rules/hours/entries';
import { useEffect, useState } from 'react';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { deviceNow } from '../../utils/deviceNow';
import { FormPage } from '../form/FormPage';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EntryFields } from './EntryFields';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';

/** `end` is one to propose, as after a clock-out that could not be saved as it stood. */
export function EditEntryForm({ entry, end = entry.end, memberId, subtitle }) {
  const { today } = useMe();
  const { wide } = useLayout();
  const goBack = useGoBack();
  const remove = useDeleteEntry();
  const leftRunning = isRunning(entry) && wasLeftRunning(entry, deviceNow());
  const mayKeepRunning = isRunning(entry) && !leftRunning;
  const initialValues = { ...entry, end };
  const state = useEntryForm({ initialValues, entry, memberId, mayKeepRunning });

  // Leaving waits for a render in which the form no longer guards what was typed.
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted) goBack();
  }, [deleted, goBack]);

  const deleteButton = (
    <Button
      variant="danger"
      icon="trash-2"
      title="Delete entry"
      onPress={async () => setDeleted(await remove(entry))}
    />
  );

  return (
    <FormPage
      title={leftRunning ? 'When did the shift end?' : 'Edit entry'}
      subtitle={subtitle}
      form={state.form}
      submitLabel={state.submitLabel}
      keepsDraft={deleted}
      footer={wide && deleteButton}
    >
      {leftRunning && (
        <Callout tone="warning" icon="clock">
          The clock has been running since {entry.start} on {formatDate(entry.date, today)}. Enter
          the real end, and any break.
        </Callout>
      )}
      {mayKeepRunning && (
        <Callout icon="clock">The clock is running. Leave the end empty to keep it going.</Callout>
      )}
      <EntryFields {...state} mayKeepRunning={mayKeepRunning} />
      {!wide && deleteButton}
    </FormPage>
  );
}
