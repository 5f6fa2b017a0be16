import { View } from 'react-native';
import { Spinner } from '../components/ui/Spinner';
import { useLayout } from '../hooks/useLayout';
import { makeStyles } from '../theme/makeStyles';
import { lazyComponent } from '../utils/lazyComponent';

// On a wide screen this may be a dialog, which leaves the screen beneath it in view.
function Loading() {
  const styles = useStyles();
  return (
    <View style={[styles.loading, !useLayout().wide && styles.opaque]}>
      <Spinner />
    </View>
  );
}

export const lazyScreen = load => lazyComponent(load, { fallback: <Loading /> });

const useStyles = makeStyles(({ colors }) => ({
  loading: { flex: 1, justifyContent: 'center' },
  opaque: { backgroundColor: colors.page },
}));
