import { View } from 'react-native';
import { inkOn } from '../../theme/contrast';
import { makeStyles } from '../../theme/makeStyles';
import { FeatherIcon } from '../ui/FeatherIcon';
import { Text } from '../ui/Text';

/** An absence is filled with its type's colour. A home day is work, so it is only outlined. */
export function AbsenceChip({ text, mark, color, working, half, style }) {
  const styles = useStyles();
  const ink = !working && { color: inkOn(color) };
  const lettering = { variant: 'caption', lines: 1, maxFontSizeMultiplier: 1.15 };
  return (
    <View
      style={[styles.chip, { borderColor: color }, !working && { backgroundColor: color }, style]}
    >
      {working && <FeatherIcon name="home" size={10} />}
      {text ? (
        <Text {...lettering} style={[styles.letters, styles.name, ink]}>
          {text}
        </Text>
      ) : null}
      {half && (
        <Text {...lettering} style={[styles.letters, ink]}>
          ½
        </Text>
      )}
      {mark ? (
        <Text {...lettering} style={[styles.letters, text && styles.mark, ink]}>
          {mark}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 2,
    borderRadius: 4,
    borderWidth: 1,
  },
  letters: { flexShrink: 0, fontSize: 11, fontWeight: '600', color: colors.inkSoft },
  mark: { marginLeft: 'auto', fontSize: 10, fontWeight: '400' },
  name: { flexShrink: 1 },
}));
