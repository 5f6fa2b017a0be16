import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useWithdrawWeekMutation } from '../../services/weeks.service';
import { namesOf, whyThem } from '../approvals/reviewerWords';
import { Callout } from '../ui/Callout';
import { ReopenWeekSheet } from './ReopenWeekSheet';

const quoted = comment => (comment ? `“${comment}”\n` : '');

function Waiting({ week }) {
  const { isoWeek, memberId, version, reviewers = [] } = week;
  const why = !week.canDecide && whyThem(reviewers);
  const [withdrawWeek] = useWithdrawWeekMutation();
  const [withdraw] = useAction(() => withdrawWeek({ isoWeek, memberId, version }).unwrap(), {
    done: 'Week withdrawn',
  });
  return (
    <Callout
      tone="warning"
      icon="lock"
      title={`Waiting for ${week.canDecide ? 'approval' : namesOf(reviewers)}`}
      action={week.canEdit && { label: 'Withdraw', onPress: withdraw }}
    >
      {why && `${why} `}The week is locked.{week.canEdit && ' Withdraw it to change an entry.'}
    </Callout>
  );
}

function Approved({ week, reviewer }) {
  const [reopening, setReopening] = useState(false);
  return (
    <>
      <Callout
        tone="success"
        icon="lock"
        title={reviewer ? `Approved by ${reviewer}` : 'Approved'}
        action={week.canReopen && { label: 'Reopen', onPress: () => setReopening(true) }}
      >
        {quoted(week.comment)}The week is locked.{' '}
        {week.canReopen ? 'Reopen it to change an entry.' : 'Your approver can reopen it.'}
      </Callout>
      {reopening && <ReopenWeekSheet week={week} onClose={() => setReopening(false)} />}
    </>
  );
}

/** Where a week stands and what can be done about it. An ordinary draft needs no words. */
export function WeekStanding({ week }) {
  const reviewer = useMe().member.id === week.reviewerId ? 'you' : week.reviewerName;

  if (week.status === 'submitted') return <Waiting week={week} />;
  if (week.status === 'approved') return <Approved week={week} reviewer={reviewer} />;
  if (week.assumed) {
    return (
      <Callout tone="neutral" icon="cloud-off">
        Only what is on this device is shown. The rest of the week will load when you are online.
      </Callout>
    );
  }
  if (!week.comment) return null;

  const rejected = week.status === 'rejected';
  return (
    <Callout
      tone={rejected ? 'danger' : 'info'}
      icon={rejected ? undefined : 'unlock'}
      title={`${rejected ? 'Rejected' : 'Reopened'} by ${reviewer}`}
    >
      {quoted(week.comment)}Make the changes, then submit the week again.
    </Callout>
  );
}
