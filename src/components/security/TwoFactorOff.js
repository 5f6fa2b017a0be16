import { useState } from 'react';
import { useBeginTwoFactorMutation } from '../../services/twoFactor.service';
import { ConfirmPasswordSheet } from '../account/ConfirmPasswordSheet';
import { Button } from '../ui/Button';
import { BlankSlate } from '../ui/BlankSlate';

export function TwoFactorOff({ onSetup }) {
  const [asking, setAsking] = useState(false);
  const [begin] = useBeginTwoFactorMutation();
  return (
    <>
      <BlankSlate
        icon="shield"
        title="Two-factor sign-in is off"
        message="With it on, signing in takes your password and a code from your phone, so a stolen password is not enough."
      >
        <Button title="Turn on two-factor" onPress={() => setAsking(true)} />
      </BlankSlate>
      {asking && (
        <ConfirmPasswordSheet
          title="Turn on two-factor"
          message="First, show that it is you."
          submitLabel="Continue"
          onConfirm={input => begin(input).unwrap().then(onSetup)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
