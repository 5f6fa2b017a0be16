import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';

export function ProgressBar({ value, max, label, tone = 'accent', color }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? tones[tone].dot }]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { marginVertical: 2, borderRadius: radius.pill, backgroundColor: colors.sunken },
  fill: { height: 6, borderRadius: radius.pill },
}));
