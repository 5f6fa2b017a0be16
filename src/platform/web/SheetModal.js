import { useEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { createLayers } from '../../utils/createLayers';

const CONTROLS = 'input, textarea, [role=radio], [role=checkbox], form button';

const sheets = createLayers();

/** The modal does this too, but loses track when a field inside it takes the focus first. */
function useFocusReturn() {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => queueMicrotask(() => opener.focus({ preventScroll: true })), [opener]);
}

/** An empty first field is ready for typing, and a plain list of options starts at the chosen one. */
function startOf(panel) {
  const first = panel.querySelector(CONTROLS);
  if (first?.matches('input, textarea')) return first.value ? null : first;
  return panel.querySelector('[role=radio][aria-current]');
}

/** Waits for the modal to focus its panel, since until then a sheet beneath holds on to the focus. */
function useFirstFocus() {
  const started = useRef(false);
  return ({ target }) => {
    if (started.current || target.tabIndex >= 0) return;
    started.current = true;
    // On a touch screen, the keyboard would come up and cover the sheet.
    if (window.matchMedia('(pointer: fine)').matches)
      queueMicrotask(() => startOf(target)?.focus());
  };
}

/**
 * The layer that sheets and confirmations open in. It keeps the focus inside and closes on
 * Escape. The phone's react-native-modal would log an error here each time it opened.
 */
export function SheetModal({ label, centred, clear, onClose, children }) {
  const styles = useStyles();
  const isTop = sheets.useIsTop();
  const moves = !window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  useFocusReturn();
  const onFocus = useFirstFocus();
  return (
    <Modal transparent aria-label={label} aria-hidden={!isTop} onRequestClose={onClose}>
      <View onFocus={onFocus} style={[styles.stage, !clear && styles.scrim]}>
        <View style={[styles.stage, moves && (centred ? styles.settling : styles.rising)]}>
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
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1 },
  rising: entering(160),
  settling: entering(12),
}));
