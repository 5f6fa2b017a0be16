import { formatCount } from '@awaybook/rules/format';
import { useAction } from '../../hooks/useAction';
import { useInviteEveryoneMutation } from '../../services/invites.service';
import { Callout } from '../ui/Callout';

/** `count` members have an address, but no login and no invitation that still works. */
export function InviteEveryone({ count }) {
  const [send] = useInviteEveryoneMutation();
  const [inviteAll] = useAction(() => send().unwrap(), {
    ask: {
      title: `Invite ${formatCount(count, 'member')}?`,
      message: 'Each gets an e-mail with a link to join.',
      confirmLabel: 'Send invitations',
    },
    done: sent => `${formatCount(sent.count, 'invitation')} sent`,
  });
  return (
    <Callout icon="send" action={{ label: 'Invite them', onPress: inviteAll }}>
      {formatCount(count, 'member')} with an e-mail address cannot sign in yet.
    </Callout>
  );
}
