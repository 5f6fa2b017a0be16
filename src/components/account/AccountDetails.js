import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useGetTwoFactorQuery } from '../../services/twoFactor.service';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';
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
      <Section title="Your details">
        <ListItem
          icon="user"
          title="Name"
          subtitle={account.name}
          onPress={() => setChanging('name')}
        />
        <ListItem
          icon="mail"
          title="E-mail"
          subtitle={account.email}
          onPress={() => setChanging('email')}
        />
        <ListItem icon="lock" title="Change password" onPress={() => setChanging('password')} />
        <ListItem
          icon="shield"
          title="Two-factor sign-in"
          value={twoFactor && (twoFactor.enabled ? 'On' : 'Off')}
          onPress={() => navigation.navigate('Security')}
        />
      </Section>
      {changing === 'name' && <NameSheet account={account} onClose={close} />}
      {changing === 'email' && <EmailSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </>
  );
}
