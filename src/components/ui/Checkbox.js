import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Checkbox({ label, note, checked, onChange, hideLabel, disabled }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={Boolean(checked)}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, hideLabel ? styles.alone : styles.labelled, disabled && styles.disabled]}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked ? <FeatherIcon name="check" size={15} color={colors.onAccent} /> : null}
      </View>
      {!hideLabel && (
        <View style={styles.words}>
          <Text>{label}</Text>
          {note ? <Text variant="small">{note}</Text> : null}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  alone: { width: TARGET, justifyContent: 'center' },
  labelled: { marginHorizontal: -space.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
  disabled: { opacity: 0.5 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  words: { flexShrink: 1 },
}));
