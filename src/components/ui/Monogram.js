import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';
import { initials } from '../../utils/initials';
import { Text } from './Text';

const TONES = ['accent', 'success', 'warning', 'info', 'neutral'];

const toneOf = name =>
  TONES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];

export function Monogram({ name = '', size = 36 }) {
  const styles = useStyles();
  const { fill, ink } = useTheme().tones[toneOf(name)];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color: ink, fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
