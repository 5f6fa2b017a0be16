import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { Dot } from './Dot';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, selected, color, trailingIcon, ...props }) {
  const styles = useStyles();
  const tone = selected ? 'accent' : undefined;
  return (
    <Touchable
      {...props}
      style={[styles.chip, selected && styles.selected, props.disabled && styles.disabled]}
      activeStyle={selected ? styles.selected : undefined}
    >
      {color ? <Dot color={color} /> : null}
      <Text variant={selected ? 'heading' : 'strong'} tone={tone} lines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon ? <FeatherIcon name={trailingIcon} size={16} tone={tone} /> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1, fontSize: 14 },
}));
