import { formatCount } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useInviteEveryoneMutation } from '../../services/invites.service';
import { Callout } from '../ui/Callout';

/** `count` members have an address, but no login and no invitation that still works. */
export function InviteEveryone({ count }) {
  const confirm = useConfirm();
  const [send] = useInviteEveryoneMutation();
  const [inviteAll] = useAction(() => send().unwrap(), {
    done: sent => `${formatCount(sent.count, 'invitation')} sent`,
  });
  const question = {
    title: `Invite ${formatCount(count, 'member')}?`,
    message: 'Each gets an e-mail with a link to join.',
    confirmLabel: 'Send invitations',
  };
  return (
    <Callout
      icon="send"
      action={{
        label: 'Invite them',
        onPress: async () => (await confirm(question)) && inviteAll(),
      }}
    >
      {formatCount(count, 'member')} with an e-mail address cannot sign in yet.
    </Callout>
  );
}
