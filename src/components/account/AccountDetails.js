import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGetTwoFactorQuery } from '../../services/twoFactor.service';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';
import { EmailSheet } from './EmailSheet';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';

export function AccountDetails({ account }) {
  const navigation = useNavigation();
  const twoFactor = useGetTwoFactorQuery().data;
  const [changing, setChanging] = useState(null);
  const close = () => setChanging(null);
  return (
    <>
      <Group title="Your details">
        <Row icon="user" title="Name" subtitle={account.name} onPress={() => setChanging('name')} />
        <Row
          icon="mail"
          title="E-mail"
          subtitle={account.email}
          onPress={() => setChanging('email')}
        />
        <Row icon="lock" title="Change password" onPress={() => setChanging('password')} />
        <Row
          icon="shield"
          title="Two-factor sign-in"
          value={twoFactor && (twoFactor.enabled ? 'On' : 'Off')}
          onPress={() => navigation.navigate('Security')}
        />
      </Group>
      {changing === 'name' && <NameSheet account={account} onClose={close} />}
      {changing === 'email' && <EmailSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </>
  );
}
