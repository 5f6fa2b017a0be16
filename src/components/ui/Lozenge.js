import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from './FeatherIcon';
import { Text } from './Text';

export function Lozenge({ label, tone = 'neutral', icon }) {
  const styles = useStyles();
  const { fill, ink } = useTheme().tones[tone];
  return (
    <View style={styles.line}>
      <View style={[styles.tag, { backgroundColor: fill }]}>
        {icon ? <FeatherIcon name={icon} size={12} color={ink} /> : null}
        <Text variant="caption" lines={1} style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  line: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { fontWeight: '500', flexShrink: 1 },
}));
