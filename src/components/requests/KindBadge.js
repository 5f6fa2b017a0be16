import { View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';

const ICONS = { leave: 'sun', sick: 'thermometer', wfh: 'home', draft: 'edit-3' };

/** A record's kind as an icon, on its type's colour while the record stands and else on grey. */
export function KindBadge({ kind, color }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, color && { backgroundColor: color }]}>
      <Icon name={ICONS[kind]} size={16} color={color ? inkOn(color) : colors.inkSoft} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  badge: { padding: space.sm, borderRadius: radius.md, backgroundColor: colors.sunken },
}));
