import { Button } from '../ui/Button';
import { useSignOut } from './useSignOut';

export function SignOutButton(props) {
  const [signOut] = useSignOut();
  return <Button title="Sign out" icon="log-out" variant="quiet" onPress={signOut} {...props} />;
}
