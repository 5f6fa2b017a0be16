import { formatEntry, formatMinutes } from '@awaybook/rules/hours/wording';
import { useRef, useState } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { memoByValue } from '../../utils/memoByValue';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';
import { EntryLine, remarksOn, tagsOf } from './EntryLine';

// Far enough that a wobble while scrolling deletes nothing.
const SWIPE_TO_DELETE = 96;
const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

const spoken = entry =>
  [
    formatEntry(entry, entry.date),
    formatMinutes(entry.minutes),
    ...tagsOf(entry).map(tag => tag.label),
    ...remarksOn(entry),
  ].join(', ');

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

/** An entry that opens on a press and, with `onDelete`, goes on a swipe to the left. */
export const SwipeableEntry = memoByValue(function SwipeableEntry({
  entry,
  targetMinutes,
  onOpen,
  onDelete,
}) {
  const styles = useStyles();
  const swipeable = useRef(null);
  const [hovered, setHovered] = useState(false);

  async function remove() {
    if (!(await onDelete(entry))) swipeable.current?.close();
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
        accessibilityLabel={spoken(entry)}
        accessibilityActions={onDelete && DELETE_ACTION}
        onAccessibilityAction={remove}
        onPress={() => onOpen(entry)}
        onHoverIn={() => setHovered(true)}
        onHoverOut={() => setHovered(false)}
        style={({ pressed }) => [
          styles.entry,
          hovered && styles.hovered,
          pressed && styles.pressed,
        ]}
      >
        <EntryLine entry={entry} targetMinutes={targetMinutes} noteLines={2} />
      </Pressable>
    </Swipeable>
  );
});

const useStyles = makeStyles(({ colors, tones, space }) => ({
  surface: { backgroundColor: colors.surface },
  entry: { outlineOffset: -3 },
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
