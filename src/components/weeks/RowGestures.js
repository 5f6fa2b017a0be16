import { useRef, useState } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { memoByValue } from '../../utils/memoByValue';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';

// Far enough that a wobble while scrolling deletes nothing.
const SWIPE_TO_DELETE = 96;
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function DeleteGround({ translation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fadingIn = useAnimatedStyle(() => ({ opacity: -translation.value / SWIPE_TO_DELETE }));
  return (
    <Animated.View aria-hidden style={[styles.ground, fadingIn]}>
      <FeatherIcon name="trash-2" color={colors.onAccent} />
      <Text variant="label" style={{ color: colors.onAccent }}>
        Delete
      </Text>
    </Animated.View>
  );
}

const renderGround = (_progress, translation) => <DeleteGround translation={translation} />;

/** Opens on a press, and goes on a swipe to the left. `onDelete` resolves to whether it went. */
export const RowGestures = memoByValue(function RowGestures({ label, onOpen, onDelete, children }) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const [hovered, setHovered] = useState(false);

  async function remove() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={Boolean(onDelete)}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={renderGround}
      onSwipeableOpen={remove}
      childrenContainerStyle={styles.surface}
    >
      <Pressable
        // This Pressable is a native button, which takes no aria- props.
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityActions={onDelete && DELETE_ACTION}
        onAccessibilityAction={remove}
        onPress={onOpen}
        onHoverIn={() => setHovered(true)}
        onHoverOut={() => setHovered(false)}
        style={({ pressed }) => [styles.row, hovered && styles.hovered, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors, tones, space }) => ({
  surface: { backgroundColor: colors.surface },
  row: { outlineOffset: -3 },
  hovered: { backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
  ground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    backgroundColor: tones.danger.ink,
  },
}));
