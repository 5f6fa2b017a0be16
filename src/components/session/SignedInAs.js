import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { useSignOut } from './useSignOut';
import { Link } from '../ui/Link';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The ways out for someone who has no navigation yet. */
export function SignedInAs() {
  const [signOut] = useSignOut();
  return (
    <Stack gap={0} align="center" style={styles.full}>
      <Text variant="small" align="center" style={styles.full}>
        Signed in as {useMe().user.email}
      </Text>
      <Stack row gap="xl">
        <Link title="Account" screen="Account" />
        <Link title="Sign out" onPress={signOut} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ full: { width: '100%' } });
