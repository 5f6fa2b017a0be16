import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from '../ui/FeatherIcon';

const ICONS = { leave: 'sun', sick: 'thermometer', wfh: 'home', draft: 'edit-3' };

/** A record's kind as an icon, tinted with its type's colour or else grey. */
export function KindBadge({ kind, color, size = 18 }) {
  const styles = useStyles();
  const { dark, colors } = useTheme();
  const tint = color && { backgroundColor: color + (dark ? '66' : '1F') };
  const ink = dark ? colors.ink : color;
  return (
    <View style={[styles.badge, { padding: size / 2 }, tint]}>
      <FeatherIcon name={ICONS[kind]} size={size} color={color ? ink : colors.inkSoft} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: { borderRadius: radius.md, backgroundColor: colors.sunken },
}));
