import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

/** What is left, then what is waiting, out of the whole. The figures always stand beside it. */
export function BalanceBar({ balance: { remaining, pending, used, color } }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flexGrow: Math.max(remaining, 0) * 100, backgroundColor: color }} />
      <View style={[styles.waiting, { flexGrow: pending * 100, backgroundColor: color }]} />
      <View style={{ flexGrow: used * 100 }} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    overflow: 'hidden',
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  waiting: { opacity: 0.35 },
}));
