import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';

// A dialog hangs from a fixed share of the window's height, so that nothing moves under the
// pointer when its content grows.
const DIALOGS = {
  small: { width: 420, drop: 0.12 },
  medium: { width: 540, drop: 0.06 },
  large: { width: 820, drop: 0.04 },
};

/** A sheet covers the offline banner too, which otherwise keeps the screen clear of the notch. */
function useWindowInsets() {
  const insets = useSafeAreaInsets();
  const { y } = useSafeAreaFrame();
  return { ...insets, top: insets.top + y, bottom: useKeyboardShown() ? 0 : insets.bottom };
}

/** An open panel over a dimmed screen: along the bottom of a phone, or a dialog on a desktop. */
export function SheetFrame({ label, size = 'medium', tall, onClose, overlay, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useWindowInsets();
  const { SheetModal } = usePlatform();
  const { height } = useWindowDimensions();
  const { width, drop } = DIALOGS[size];
  const shape = wide
    ? [styles.dialog, { maxWidth: width, marginTop: Math.round(height * drop) }]
    : [styles.sheet, { marginTop: insets.top + 24, paddingBottom: insets.bottom }];
  return (
    <SheetModal label={label} centred={wide} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.fromTop]}>
        <View
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          style={[styles.panel, shape, tall && styles.tall]}
        >
          {children}
        </View>
        {/* After the panel, so that the browser puts the focus on the panel and not on this. */}
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.outside} />
      </KeyboardAvoidingView>
      <SafeAreaInsetsContext value={insets}>{overlay}</SafeAreaInsetsContext>
    </SheetModal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fromTop: { justifyContent: 'flex-start', paddingHorizontal: 24 },
  outside: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    boxShadow: shadow.high,
  },
  sheet: { maxWidth: 640, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  dialog: { marginBottom: 24, borderRadius: radius.xl },
  tall: { height: 620 },
}));
