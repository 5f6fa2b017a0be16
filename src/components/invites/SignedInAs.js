import { StyleSheet } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { SignOutButton } from '../session/SignOutButton';
import { Link } from '../ui/Link';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The ways out for someone who has no navigation yet. */
export function SignedInAs() {
  return (
    <Stack gap={0} align="center" style={styles.full}>
      <Text variant="small" align="center">
        Signed in as {useMe().user.email}
      </Text>
      <Stack row gap="sm">
        <Link title="Account" screen="Account" />
        <SignOutButton icon={null} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ full: { width: '100%' } });
