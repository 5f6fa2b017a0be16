import { useState } from 'react';
import { IconAction } from '../ui/IconAction';
import { InputField } from './InputField';

export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <InputField
      kind="password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <IconAction
          icon={shown ? 'eye-off' : 'eye'}
          size={18}
          label={shown ? 'Hide what you typed' : 'Show what you typed'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
