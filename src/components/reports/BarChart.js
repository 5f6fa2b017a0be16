import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const THICKNESS = 12;
const GrowingRect = Animated.createAnimatedComponent(Rect);

function Bar({ share, color }) {
  const { colors, tones } = useTheme();
  const [room, setRoom] = useState(0);
  const length = useSharedValue(0);
  const growing = useAnimatedProps(() => ({ width: length.get() }));

  useEffect(() => {
    // Anything above 0 stays visible beside a much longer bar.
    length.set(withTiming(share > 0 ? Math.max(share * room, 3) : 0));
  }, [length, share, room]);

  return (
    <View aria-hidden onLayout={event => setRoom(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={THICKNESS}>
        <Rect width="100%" height={THICKNESS} rx={3} fill={colors.page} />
        <GrowingRect
          animatedProps={growing}
          height={THICKNESS}
          rx={3}
          fill={color ?? tones.accent.dot}
        />
      </Svg>
    </View>
  );
}

/** Bars of `{ key, label, value, text, color }`. They lie sideways, so that long labels fit. */
export function BarChart({ title, note, bars }) {
  const longest = Math.max(...bars.map(bar => bar.value));
  return (
    <Section padded title={title} note={note}>
      {bars.map(({ key, label, value, text, color }) => (
        <Stack key={key} gap="xs" accessible role="img" aria-label={`${label}: ${text}`}>
          <Stack row gap="md">
            <Text tone="soft" lines={2} style={styles.label}>
              {label}
            </Text>
            <Text variant="heading">{text}</Text>
          </Stack>
          <Bar share={value && value / longest} color={color} />
        </Stack>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
