import { Platform, Pressable } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

// The browser presses only buttons with the space bar; people expect it of these too.
const TICKABLE = ['checkbox', 'radio', 'switch'];

/** Anything pressable. `activeStyle` replaces the grey shown under the pointer or the finger. */
export function Touchable({ role = 'button', label, style, activeStyle, ...props }) {
  const styles = useStyles();

  function pressOnSpace(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(Platform.OS === 'web' && TICKABLE.includes(role) && { onKeyDown: pressOnSpace })}
      {...props}
      style={({ hovered, pressed }) => [
        style,
        hovered && !props.disabled && (activeStyle ?? styles.hovered),
        pressed && (activeStyle ? [activeStyle, styles.dimmed] : styles.pressed),
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
  dimmed: { opacity: 0.85 },
}));
