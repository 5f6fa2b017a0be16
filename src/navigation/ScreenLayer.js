import { useContext, useState } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, StyleSheet, View } from 'react-native';
import { useDebounced } from '../hooks/useDebounced';
import { InFront, StepAside } from './layerContexts';

const DOUBLE_TAP_MS = 300;

/** A screen's place in the pile. One `underForm` is still drawn, so it must not take the focus. */
export function ScreenLayer({ hidden, underForm, children }) {
  const inFront = useContext(InFront) && !hidden;
  const [aside, setAside] = useState(false);
  // The second half of a double tap on a form's button must not land on what was beneath it.
  const shielded = useDebounced(underForm, DOUBLE_TAP_MS);
  return (
    <View inert={underForm} style={[StyleSheet.absoluteFill, styles.contained]}>
      <InFront value={inFront}>
        <StepAside value={setAside}>
          <Freeze freeze={aside}>{children}</Freeze>
        </StepAside>
      </InFront>
      {shielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A change inside a screen then costs a browser no layout of the many boxes around it.
  contained: Platform.select({ web: { contain: 'strict' }, default: {} }),
});
