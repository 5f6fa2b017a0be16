import { BACKUP_CODE_COUNT } from '@awaybook/rules/twoFactor';
import { useState } from 'react';
import {
  useRenewBackupCodesMutation,
  useTurnOffTwoFactorMutation,
} from '../../services/twoFactor.service';
import { ConfirmPasswordSheet } from '../account/ConfirmPasswordSheet';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
import { Status } from '../ui/Status';

const FEW_CODES = 2;

export function TwoFactorOn({ usedCount, onNewCodes }) {
  const [asking, setAsking] = useState(null);
  const [renew] = useRenewBackupCodesMutation();
  const [turnOff] = useTurnOffTwoFactorMutation();
  const close = () => setAsking(null);
  const codesLeft = BACKUP_CODE_COUNT - usedCount;

  return (
    <>
      {codesLeft <= FEW_CODES && (
        <Callout tone="warning">Your backup codes are running out. Make new ones now.</Callout>
      )}
      <Section>
        <ListItem
          icon="shield"
          title="Two-factor sign-in"
          subtitle="Your password, then a code"
          right={<Status tone="success" label="On" />}
        />
        <ListItem
          icon="key"
          title="Make new backup codes"
          subtitle={`${codesLeft} of ${BACKUP_CODE_COUNT} left`}
          onPress={() => setAsking('renew')}
        />
      </Section>
      <Section>
        <ListItem
          danger
          icon="shield-off"
          title="Turn off two-factor"
          onPress={() => setAsking('turnOff')}
        />
      </Section>
      {asking === 'renew' && (
        <ConfirmPasswordSheet
          title="Make new backup codes?"
          message="The codes that you have now will stop working."
          submitLabel="Make new codes"
          onConfirm={async input => onNewCodes((await renew(input).unwrap()).backupCodes)}
          onClose={close}
        />
      )}
      {asking === 'turnOff' && (
        <ConfirmPasswordSheet
          danger
          title="Turn off two-factor?"
          message="Your password alone will sign you in."
          submitLabel="Turn off"
          onConfirm={input => turnOff(input).unwrap().then(close)}
          onClose={close}
        />
      )}
    </>
  );
}
