import { useAction } from '../../hooks/useAction';
import { useSignOutOthersMutation } from '../../services/account.service';
import { useSignOut } from '../session/useSignOut';
import { Section } from '../ui/Section';
import { ListItem } from '../ui/ListItem';

const QUESTION = {
  title: 'Sign out all other devices?',
  message: 'You stay signed in here. Your other phones and browsers will ask for your password.',
  confirmLabel: 'Sign them out',
};

export function Devices() {
  const [signOut] = useSignOut();
  const [revoke] = useSignOutOthersMutation();
  const [signOutOthers] = useAction(() => revoke().unwrap(), {
    ask: QUESTION,
    done: 'Other devices signed out',
  });
  return (
    <Section title="Devices">
      <ListItem icon="log-out" title="Sign out here" chevron={false} onPress={signOut} />
      <ListItem
        icon="smartphone"
        title="Sign out all other devices"
        subtitle="For a lost phone or a shared computer"
        chevron={false}
        onPress={signOutOthers}
      />
    </Section>
  );
}
