import { StyleSheet } from 'react-native';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, noteId, children }) {
  return (
    <Stack gap={6}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Stack row gap={6} align="flex-start" role="alert" aria-live="polite">
          <FeatherIcon name="alert-circle" size={14} tone="danger" style={styles.icon} />
          <Text id={noteId} variant="small" tone="danger" style={styles.error}>
            {error}
          </Text>
        </Stack>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="faint">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 2 }, error: { flex: 1 } });
