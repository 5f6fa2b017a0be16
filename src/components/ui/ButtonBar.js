import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme/makeStyles';

/** The buttons under a sheet or a page, the main one last. `notice` stands above them. */
export function ButtonBar({ notice, style, children }) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <View style={[styles.bar, wide && styles.roomy, style]}>
      {notice}
      <View style={[styles.buttons, wide && styles.inLine]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  roomy: { paddingHorizontal: space.xl, paddingVertical: space.lg },
  buttons: { gap: space.sm },
  inLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
}));
