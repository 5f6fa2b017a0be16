import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET, themes } from '../../theme/tokens';
import { TONE_ICONS } from './Callout';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';
import { hideToast, resumeToast } from './toast';
import { Touchable } from './Touchable';

// Toasts are dark in both themes, to stand out from the white cards under them.
const { colors, tones } = themes.dark;

// Clears a phone's tab bar and the main button pinned above it.
const ABOVE_BARS = 140;

function ToastCard({ message, tone, action }) {
  const styles = useStyles();
  useAnnouncement(message);

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <View style={styles.words}>
        <FeatherIcon name={TONE_ICONS[tone]} color={tones[tone].ink} />
        <Text variant="strong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action ? (
        <Touchable onPress={act} style={styles.action} activeStyle={styles.activeAction}>
          <Text variant="heading" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

function LiveRegion({ isVisible, props }) {
  return (
    <View role="status" style={useStyles().region}>
      {isVisible && <ToastCard {...props} />}
    </View>
  );
}

const config = { notice: toast => <LiveRegion {...toast} /> };

export function ToastHost({ position }) {
  const { sideNavigation } = useLayout();
  const insets = useSafeAreaInsets();
  useEffect(resumeToast, []);
  return (
    <Toast
      config={config}
      type="notice"
      position={position}
      topOffset={insets.top + 8}
      bottomOffset={sideNavigation ? 32 : ABOVE_BARS + insets.bottom}
    />
  );
}

// Taps go through everything but the action, so a toast never blocks the screen under it.
const useStyles = makeStyles(({ space, radius, shadow }) => ({
  region: { maxWidth: '100%', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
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
  message: { flexShrink: 1, color: colors.ink },
  action: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  activeAction: { backgroundColor: colors.pressed },
  actionLabel: { color: colors.accent },
}));
