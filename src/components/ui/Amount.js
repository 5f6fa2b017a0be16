import { StyleSheet, Text as NativeText } from 'react-native';

const UNIT = /( (?:h|min|days?)\b)/;

/** "8 h 20 min" inside a large Text, with each unit set smaller and kept beside its number. */
export function Amount({ children }) {
  return String(children)
    .split(UNIT)
    .map((part, index) =>
      UNIT.test(part) ? (
        <NativeText key={index} style={styles.unit}>
          {part.replace(' ', '\u00a0')}
        </NativeText>
      ) : (
        part
      ),
    );
}

const styles = StyleSheet.create({ unit: { fontSize: 14 } });
