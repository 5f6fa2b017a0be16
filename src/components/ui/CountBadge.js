import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { Text } from './Text';

export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  count: { color: colors.onAccent, fontWeight: '600' },
}));
