import { formatCount } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useMoveMembersMutation } from '../../services/members.service';
import { Callout } from '../ui/Callout';

/** An approver of one's own comes before the lead, so a new lead may find that nothing reaches them. */
export function OtherApprovers({ team: { leadId, leadName, leadApproves }, members }) {
  const memberIds = members
    .filter(({ id, approverId }) => approverId && approverId !== leadId && id !== leadId)
    .map(member => member.id);
  const [move] = useMoveMembersMutation();
  const [handOver] = useAction(() => move({ memberIds, approverId: null }).unwrap(), {
    ask: {
      title: `Hand ${formatCount(memberIds.length, 'member')} over?`,
      message: `${leadName} becomes their approver, and gets whatever of theirs is waiting.`,
      confirmLabel: 'Hand over',
    },
    done: `${leadName} approves them now`,
  });
  if (!leadApproves || memberIds.length === 0) return null;

  return (
    <Callout tone="neutral" action={{ label: 'Hand over to the lead', onPress: handOver }}>
      {formatCount(memberIds.length, 'member has', 'members have')} another approver.
    </Callout>
  );
}
