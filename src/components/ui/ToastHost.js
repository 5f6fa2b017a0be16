import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { Button } from './Button';
import { TONE_ICONS } from './Callout';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, resumeToast } from './toast';

// Clears a phone's tab bar and the main button pinned above it.
const ABOVE_BARS = 140;

function Notice({ message, tone, action }) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <View style={styles.words}>
        <Icon name={TONE_ICONS[tone]} tone={tone} />
        <Text variant="strong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action ? <Button variant="quiet" title={action.label} onPress={act} /> : null}
    </View>
  );
}

function LiveRegion({ isVisible, props }) {
  return (
    <View role="status" style={useStyles().region}>
      {isVisible && <Notice {...props} />}
    </View>
  );
}

const config = { notice: toast => <LiveRegion {...toast} /> };

export function ToastHost() {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  useEffect(resumeToast, []);
  return (
    <Toast
      config={config}
      type="notice"
      position="bottom"
      bottomOffset={wide ? 32 : ABOVE_BARS + insets.bottom}
    />
  );
}

// Taps go through everything but the action, so a toast never blocks the screen under it.
const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  region: { maxWidth: 520, marginHorizontal: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadow.high,
    pointerEvents: 'box-none',
  },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
