import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from '../../theme/useTheme';

/** The layer that sheets and confirmations open in. It is open while mounted. */
export function SheetModal({ centred, onClose, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      isVisible
      animationIn={centred ? 'fadeIn' : 'slideInUp'}
      animationInTiming={220}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      useNativeDriver
      onBackButtonPress={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
