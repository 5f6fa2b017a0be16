import { useLayoutEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../theme/useTheme';

let openSheets = 0;

/**
 * iOS can't be given two native modals: it drops one that opens as another closes, and one that
 * closes under another stays on as an empty layer that takes every touch. So a sheet over a sheet
 * lies in the window instead. So does a tablet's dialog, whose screen may itself be a modal.
 */
function useWindowOverlay(centred) {
  const [overlays] = useState(Platform.OS === 'ios' && (openSheets > 0 || Boolean(centred)));
  useLayoutEffect(() => {
    openSheets += 1;
    return () => {
      openSheets -= 1;
    };
  }, []);
  return overlays;
}

/** The layer that sheets and confirmations open in. It is open while mounted. */
export function SheetModal({ centred, onClose, children }) {
  const { colors } = useTheme();
  const overlays = useWindowOverlay(centred);
  // A sheet makes room only for a keyboard that opens after it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const modal = (
    <Modal
      isVisible
      coverScreen={!overlays}
      animationIn={centred ? 'fadeIn' : 'slideInUp'}
      animationInTiming={220}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver
      onBackButtonPress={() => onClose()}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      {children}
    </Modal>
  );
  return overlays ? <FullWindowOverlay>{modal}</FullWindowOverlay> : modal;
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
