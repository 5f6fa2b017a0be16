import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../components/ui/Spinner';

/** Like React.lazy, whose spinner would stay for 300 ms even when the screen arrives in 10. */
export function lazyScreen(load) {
  let loaded;

  return function LazyScreen(props) {
    const [{ default: Screen, failure }, setOutcome] = useState(loaded ?? {});
    useEffect(() => {
      load().then(
        module => setOutcome((loaded = module)),
        error => setOutcome({ failure: Object.assign(error, { notLoaded: true }) }),
      );
    }, []);

    if (failure) throw failure;
    if (Screen) return <Screen {...props} />;
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  };
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: 'center' } });
