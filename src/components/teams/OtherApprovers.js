import { formatCount } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useMoveMembersMutation } from '../../services/members.service';
import { Callout } from '../ui/Callout';

/** An approver of one's own comes before the lead, so a new lead may find that nothing reaches them. */
export function OtherApprovers({ team: { leadId, leadName, leadApproves }, members }) {
  const confirm = useConfirm();
  const memberIds = members
    .filter(({ id, approverId }) => approverId && approverId !== leadId && id !== leadId)
    .map(member => member.id);
  const [move] = useMoveMembersMutation();
  const [handOver] = useAction(() => move({ memberIds, approverId: null }).unwrap(), {
    done: `${leadName} approves them now`,
  });
  if (!leadApproves || memberIds.length === 0) return null;

  const question = {
    title: `Hand ${formatCount(memberIds.length, 'member')} over?`,
    message: `${leadName} becomes their approver, and gets whatever of theirs is waiting.`,
    confirmLabel: 'Hand over',
  };
  return (
    <Callout
      tone="neutral"
      action={{
        label: 'Hand over to the lead',
        onPress: async () => (await confirm(question)) && handOver(),
      }}
    >
      {formatCount(memberIds.length, 'member has', 'members have')} another approver.
    </Callout>
  );
}
