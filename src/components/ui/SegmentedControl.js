import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange, disabled, style }) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, disabled && styles.disabled, style]}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, chosen && styles.chosenFace]}>
              <Text style={[styles.label, chosen && styles.chosenLabel]}>{option.label}</Text>
              <CountBadge count={option.count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ dark, colors, space, radius, shadow }) => ({
  track: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.sunken },
  disabled: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    // As tall as an input with its border.
    minHeight: TARGET + 2,
    padding: 3,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 2,
  },
  chosenFace: { backgroundColor: dark ? colors.outline : colors.surface, boxShadow: shadow.low },
  label: {
    flexShrink: 1,
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '500',
    textAlign: 'center',
    color: colors.inkSoft,
  },
  chosenLabel: { fontWeight: '600', color: colors.ink },
}));
