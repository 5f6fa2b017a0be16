import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { usePlatform } from '../../platform/PlatformContext';
import { makeStyles } from '../../theme/makeStyles';

const WIDTHS = { small: 420, medium: 540, large: 820 };

/** An open panel over a dimmed screen: along the bottom of a phone, in the middle of a desktop. */
export function SheetFrame({ label, size = 'medium', tall, onClose, overlay, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const { SheetModal } = usePlatform();
  const shape = wide
    ? [styles.dialog, { maxWidth: WIDTHS[size] }]
    : [styles.sheet, { marginTop: insets.top + 24, paddingBottom: insets.bottom }];
  return (
    <SheetModal label={label} centred={wide} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, wide && styles.centred]}>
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
      {overlay}
    </SheetModal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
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
  dialog: { maxHeight: '92%', borderRadius: radius.xl },
  tall: { height: 620 },
}));
