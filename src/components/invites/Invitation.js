import { formatInviteCode, invitationText } from '@awaybook/rules/invites';
import { ROLE_NAMES } from '@awaybook/rules/roles';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { useResendInviteMutation, useRevokeInviteMutation } from '../../services/invites.service';
import { Button } from '../ui/Button';
import { CodeText } from '../ui/CodeText';
import { Columns } from '../ui/Columns';
import { CopyButton } from '../ui/CopyButton';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { InviteStatus } from './InviteStatus';

const REVOKE_QUESTION = {
  title: 'Revoke this invitation?',
  message: 'Its link and code stop working. You can invite them again later.',
  confirmLabel: 'Revoke invitation',
  danger: true,
};

function explain({ expired, code }) {
  if (expired)
    return 'This invitation was not used in time. Send it again to give them a new code.';
  if (!code) return 'It has been sent by e-mail. Send it again to get a code that you can copy.';
  return 'It has been sent by e-mail. You can also copy it into a message of your own. It works once, and only for this address.';
}

export function Invitation({ invite, onRevoked }) {
  const { member, organization } = useMe();
  const [sendAgain] = useResendInviteMutation();
  const [sendRevoke] = useRevokeInviteMutation();
  const [resend, resending] = useAction(() => sendAgain(invite).unwrap(), {
    done: 'Sent again, with a new code',
  });
  const [revoke, revoking] = useAction(() => sendRevoke(invite).unwrap().then(onRevoked), {
    ask: REVOKE_QUESTION,
    done: 'Invitation revoked',
  });
  const canBeCopied = !invite.expired && invite.code !== null;
  const names = { senderName: member.name, organizationName: organization.name };

  return (
    <>
      <Text tone="soft">{explain(invite)}</Text>
      <Section>
        <Facts
          items={[
            { label: 'E-mail', value: invite.email },
            { label: 'Role', value: ROLE_NAMES[invite.role] },
            canBeCopied && {
              label: 'Code',
              value: <CodeText>{formatInviteCode(invite.code)}</CodeText>,
            },
            { label: 'Status', value: <InviteStatus invite={invite} /> },
          ]}
        />
      </Section>
      <Stack gap="md">
        {canBeCopied && (
          <CopyButton
            title="Copy invitation"
            text={invitationText(invite, names)}
            done="Invitation copied"
          />
        )}
        <Columns always>
          <Button variant="secondary" title="Send again" busy={resending} onPress={resend} />
          <Button variant="danger" title="Revoke" busy={revoking} onPress={revoke} />
        </Columns>
      </Stack>
    </>
  );
}
