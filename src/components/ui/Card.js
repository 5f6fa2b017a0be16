import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { BareGround } from './BareGround';

/** The white ground under sections, tables and figures. */
export function Card({ padded, style, ...props }) {
  const styles = useStyles();
  return (
    <BareGround value={false}>
      <View {...props} style={[styles.card, padded && styles.padded, style]} />
    </BareGround>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  padded: { padding: space.lg, gap: space.md },
}));
