import { useState } from 'react';
import { InvitationSheet } from '../invites/InvitationSheet';
import { InviteMemberSheet } from '../invites/InviteMemberSheet';
import { TurnOffTwoFactorButton } from '../security/TurnOffTwoFactorButton';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { LeavingSheet } from './LeavingSheet';
import { useMembershipActions } from './useMembershipActions';

const IN_GRID = { small: true, style: { flexGrow: 1, flexBasis: '45%' } };

const Action = props => <Button {...IN_GRID} variant="secondary" {...props} />;

/** What an admin can do about a member's access. */
export function MembershipActions({ member }) {
  const [sheet, setSheet] = useState(null);
  const [invitedAddress, setInvitedAddress] = useState(null);
  const { deactivate, reactivate, remove } = useMembershipActions(member);
  const { current, login, joinedOn } = member;
  const close = () => setSheet(null);

  function showInvitation({ email }) {
    setInvitedAddress(email);
    setSheet('invitation');
  }

  return (
    <Stack row wrap gap="sm">
      {current && login === 'no' && (
        <Action icon="send" title="Invite" onPress={() => setSheet('invite')} />
      )}
      {current && ['invited', 'expired'].includes(login) && (
        <Action icon="mail" title="Invitation" onPress={() => showInvitation(member)} />
      )}
      {!current && <Action icon="rotate-ccw" title="Reactivate" onPress={reactivate} />}
      <Action icon="calendar" title="Leaving date" onPress={() => setSheet('leaving')} />
      {current && login === 'yes' && <TurnOffTwoFactorButton {...IN_GRID} member={member} />}
      {current && <Action variant="danger" title="Deactivate" onPress={deactivate} />}
      {login !== 'yes' && !joinedOn && <Action variant="danger" title="Remove" onPress={remove} />}

      {sheet === 'invite' && (
        <InviteMemberSheet member={member} onSent={showInvitation} onClose={close} />
      )}
      {sheet === 'invitation' && <InvitationSheet email={invitedAddress} onClose={close} />}
      {sheet === 'leaving' && <LeavingSheet member={member} onClose={close} />}
    </Stack>
  );
}
