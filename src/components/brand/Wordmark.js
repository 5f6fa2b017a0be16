import { StyleSheet } from 'react-native';
import { Mark } from './Mark';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function Wordmark({ caption }) {
  return (
    <Stack row gap={10}>
      <Mark size={36} />
      <Stack gap={0} style={styles.words}>
        <Text variant="title" style={[styles.name, caption && styles.overCaption]}>
          Awaybook
        </Text>
        {caption ? (
          <Text variant="caption" lines={1}>
            {caption}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  name: { fontWeight: '700', letterSpacing: -0.3 },
  overCaption: { fontSize: 16, lineHeight: 20 },
});
