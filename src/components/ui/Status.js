import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Dot } from './Dot';
import { Stack } from './Stack';
import { Text } from './Text';

export function Status({ label, tone = 'neutral' }) {
  const { tones } = useTheme();
  return (
    <Stack row gap={6}>
      <Dot color={tones[tone].dot} size={8} />
      <Text variant="small" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { fontWeight: '500', flexShrink: 1 } });
