import { Platform, Switch, View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The whole line is the switch. Phones show their own; browsers have none, so it is drawn. */
export function Toggle({ label, note, value, onChange, disabled }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const on = Boolean(value);
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={note}
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </View>
      <View aria-hidden style={styles.picture}>
        {Platform.OS === 'web' ? (
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        ) : (
          <Switch
            value={on}
            thumbColor="white"
            trackColor={{ false: colors.control, true: tones.accent.dot }}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.5 },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
  track: { width: 44, padding: 3, borderRadius: radius.pill, backgroundColor: colors.control },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
