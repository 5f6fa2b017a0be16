import { makeStyles } from '../../theme/makeStyles';
import { TARGET } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { FeatherIcon } from './FeatherIcon';
import { Touchable } from './Touchable';

export function IconAction({ icon, count, size = 20, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      style={[styles.button, props.disabled && styles.disabled, style]}
    >
      <FeatherIcon name={icon} size={size} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.35 },
  count: { position: 'absolute', top: 0, left: TARGET / 2 + 2 },
}));
