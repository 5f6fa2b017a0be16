import { useEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { createLayers } from '../../utils/createLayers';

const sheets = createLayers();

/** The modal does this too, but loses track when a field inside it takes the focus first. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => queueMicrotask(() => opener.focus({ preventScroll: true })), [opener]);
}

/** A dialog that opens on an empty text field is ready for typing. A sheet leaves the keyboard down. */
function useTypingStart(wanted) {
  const stage = useRef();
  useEffect(() => {
    const first = stage.current.querySelector('form :is(input, textarea, [tabindex="0"])');
    if (wanted && first?.matches('input, textarea') && !first.value) first.focus();
  }, [wanted]);
  return stage;
}

/**
 * The layer that sheets and confirmations open in. It keeps the focus inside and closes on
 * Escape. The phone's react-native-modal would log an error here each time it opened.
 */
export function SheetModal({ label, centred, onClose, children }) {
  const styles = useStyles();
  const isTop = sheets.useIsTop();
  const moves = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  useFocusReturn();
  const stage = useTypingStart(centred);
  return (
    <Modal transparent aria-label={label} aria-hidden={!isTop} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <View
          ref={stage}
          style={[styles.stage, moves && (centred ? styles.settling : styles.rising)]}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}

const entering = distance => ({
  animationKeyframes: { from: { transform: `translateY(${distance}px)` } },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
});

const useStyles = makeStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1 },
  rising: entering(160),
  settling: entering(12),
}));
