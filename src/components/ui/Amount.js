import { StyleSheet, Text as NativeText } from 'react-native';

const UNIT = /( (?:h|min|days?)\b)/;

/** "8 h 20 min" inside a large Text, with the units set smaller than the numbers. */
export function Amount({ children }) {
  return String(children)
    .split(UNIT)
    .map((part, index) =>
      UNIT.test(part) ? (
        <NativeText key={index} style={styles.unit}>
          {part}
        </NativeText>
      ) : (
        part
      ),
    );
}

const styles = StyleSheet.create({ unit: { fontSize: 14 } });
