import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { FeatherIcon } from './FeatherIcon';

/** An icon on a tinted disc, which stands where a row about a person has their monogram. */
export function IconDisc({ icon, tone = 'neutral', size = 36 }) {
  const styles = useStyles();
  const { fill } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <FeatherIcon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
