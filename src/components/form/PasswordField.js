import { useState } from 'react';
import { IconButton } from '../ui/IconButton';
import { TextField } from './TextField';

export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      kind="password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      after={
        <IconButton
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
