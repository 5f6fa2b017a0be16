import { ActivityIndicator } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { memoByValue } from '../../utils/memoByValue';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = ({ colors, tones: { danger } }) => ({
  primary: { fill: colors.accent, active: colors.accentStrong, ink: colors.onAccent },
  secondary: { fill: colors.surface, active: colors.page, ink: colors.ink, edge: colors.outline },
  quiet: { fill: 'transparent', active: colors.accentSoft, ink: colors.accent },
  danger: { fill: colors.surface, active: danger.fill, ink: danger.ink, edge: colors.outline },
  destructive: { fill: danger.ink, active: colors.dangerStrong, ink: colors.onAccent },
});

export const Button = memoByValue(function Button({
  title,
  variant = 'primary',
  icon,
  busy,
  disabled,
  small,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { fill, active, ink, edge = 'transparent' } = looks(useTheme())[variant];
  return (
    <Touchable
      {...props}
      // A busy button stays enabled, or it would lose the keyboard's focus.
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      activeStyle={{ backgroundColor: active }}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: fill, borderColor: edge },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} size={16} /> : null}
      {icon && !busy ? <FeatherIcon name={icon} size={16} color={ink} /> : null}
      <Text variant={small ? 'label' : 'heading'} style={[styles.title, { color: ink }]}>
        {title}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ space, radius }) => ({
  button: {
    minHeight: TARGET,
    minWidth: 88,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  small: { minWidth: TARGET, paddingHorizontal: space.md, gap: 6 },
  disabled: { opacity: 0.45 },
  title: { flexShrink: 1, textAlign: 'center' },
}));
