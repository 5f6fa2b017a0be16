import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { useMe } from '../../hooks/useMe';
import { useOffline } from '../../hooks/useOffline';
import { useOfflineSupplies } from '../sync/useOfflineSupplies';
import { useRefusalToast } from '../sync/useRefusalToast';
import { OfflineBanner } from './OfflineBanner';
import { SideNavigation } from './SideNavigation';

/** What stays around the screens. `state` is the stack's. */
export function AppFrame({ state, children }) {
  const { sideNavigation } = useLayout();
  const { member } = useMe();
  const offline = useOffline();
  useOfflineSupplies();
  useRefusalToast();

  return (
    <View style={styles.frame}>
      {sideNavigation && member && <SideNavigation state={state} />}
      {/* Screens measure the keyboard from their own top edge, which the banner pushes down. */}
      <KeyboardAvoidingView role="main" behavior="padding" enabled={offline} style={styles.main}>
        <View aria-live="polite">{offline && <OfflineBanner />}</View>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
