import { ScrollView } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';

/** One line of chips. Those that do not fit slide under the screen's edge, not the page's margin. */
export function ChipStrip({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
