import { Platform, StyleSheet } from 'react-native';
import { Text } from './Text';

/** A code that someone may have to copy out by hand. */
export function CodeText(props) {
  return <Text selectable variant="strong" style={styles.code} {...props} />;
}

const styles = StyleSheet.create({
  code: {
    fontFamily: Platform.select({
      ios: 'Menlo',
      android: 'monospace',
      default: 'ui-monospace, Menlo, Consolas, monospace',
    }),
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: 0.5,
  },
});
