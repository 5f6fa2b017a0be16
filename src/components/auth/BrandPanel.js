import { StyleSheet, View } from 'react-native';
import { themes } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { WeekPicture } from './WeekPicture';

// The brand's indigo, in the dark theme too.
const { colors, space } = themes.light;

export function BrandPanel() {
  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <Text style={styles.promise}>Every hour counted.{'\n'}Every day off in its place.</Text>
        <Text style={styles.detail}>
          Hours, leave and home days in one book that your whole team shares, on the phone and at
          the desk.
        </Text>
        <WeekPicture />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    margin: space.lg,
    padding: space.xxl,
    borderRadius: 24,
    backgroundColor: colors.accentStrong,
  },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', gap: space.lg },
  promise: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '700',
    letterSpacing: -0.6,
    color: colors.onAccent,
  },
  detail: { fontSize: 16, lineHeight: 24, marginBottom: space.xl, color: colors.accentSoft },
});
