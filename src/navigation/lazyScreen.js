import { StyleSheet, View } from 'react-native';
import { Spinner } from '../components/ui/Spinner';
import { lazyComponent } from '../utils/lazyComponent';

const Loading = () => (
  <View style={styles.loading}>
    <Spinner />
  </View>
);

export const lazyScreen = load => lazyComponent(load, { fallback: <Loading /> });

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: 'center' } });
