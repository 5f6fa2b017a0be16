import { formatHours, formatWeek } from '@awaybook/rules/format';
import { isRunning } from '@awaybook/rules/hours/entries';
import { formatMinutes } from '@awaybook/rules/hours/wording';
import { useDispatch } from 'react-redux';
import { useMe } from '../../hooks/useMe';
import { useGetTimeBankQuery } from '../../services/balances.service';
import { OFFLINE_ERROR } from '../../services/http';
import { useApproveWeekMutation, useSubmitWeekMutation } from '../../services/weeks.service';
import { sendEntriesNow } from '../../store/queue/actions';
import { CheckboxField } from '../form/CheckboxField';
import { FormSheet } from '../form/FormSheet';
import { useForm } from '../form/useForm';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';
import { showToast } from '../ui/toast';
import { useBankChange } from './useBankChange';
import { WeekFigures } from './WeekFigures';

const ENTRY_REFUSED = 'An entry could not be saved. Sort it out first, then submit the week.';

function ShortWeekWarning({ week, memberId }) {
  const change = useBankChange(week);
  const { currentData: bank } = useGetTimeBankQuery({ memberId }, { skip: change === null });
  const leaves = bank ? `, which leaves ${formatHours(bank.hours + change)}` : '';
  return (
    <Callout
      tone="warning"
      title={`${formatMinutes(week.targetMinutes - week.workedMinutes)} short of the target`}
    >
      {change !== null && `These hours come out of the time bank${leaves}. `}
      Check that no hours, leave or sickness are missing.
    </Callout>
  );
}

export function SubmitWeekSheet({ week, memberId, onClose }) {
  const { today, needsReviewer } = useMe();
  const dispatch = useDispatch();
  const [submitWeek] = useSubmitWeekMutation();
  const [approveWeek] = useApproveWeekMutation();
  const clockRuns = week.entries.some(isRunning);

  const form = useForm({
    // Whoever submits for somebody else can decide on the week, and would only send it to themselves.
    initialValues: { approves: Boolean(memberId) },
    async onSubmit({ approves }) {
      const { unsent, refused } = await dispatch(sendEntriesNow());
      if (unsent > 0) throw OFFLINE_ERROR;
      if (refused > 0) throw new Error(ENTRY_REFUSED);
      const { isoWeek } = week;
      const sent = await submitWeek({ isoWeek, memberId }).unwrap();
      // Hours that arrived unseen in the meantime are left for the queue.
      const { status } =
        approves && sent.workedMinutes === week.workedMinutes
          ? await approveWeek({ isoWeek, memberId, version: sent.version }).unwrap()
          : sent;
      onClose();
      showToast(`Week ${status}`);
    },
  });

  return (
    <FormSheet
      title="Submit this week?"
      subtitle={formatWeek(week.isoWeek, today)}
      form={form}
      submitLabel={form.values.approves ? 'Submit and approve' : 'Submit'}
      submitDisabled={clockRuns}
      onClose={onClose}
    >
      <WeekFigures week={week} />
      {clockRuns && (
        <Callout tone="danger" title="The clock is still running">
          Clock out, or give that entry an end. Then you can submit the week.
        </Callout>
      )}
      {!clockRuns && week.workedMinutes < week.targetMinutes && (
        <ShortWeekWarning week={week} memberId={memberId} />
      )}
      {memberId ? (
        <CheckboxField
          name="approves"
          label="Approve it too"
          hint="Otherwise it waits, locked, under Approvals."
        />
      ) : (
        <Text tone="soft">
          {needsReviewer
            ? 'This locks the week and sends it for approval. You can withdraw it until it is decided.'
            : 'Nobody else can review it, so it is approved and locked at once. You can reopen it.'}
        </Text>
      )}
    </FormSheet>
  );
}
