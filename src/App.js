import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { CrashGuard } from './components/shell/CrashGuard';
import { Launch } from './components/shell/Launch';
import { Overlays } from './components/ui/Overlays';
import { useConnectionWatch } from './hooks/useConnectionWatch';
import { Navigation } from './navigation/Navigation';
import { PlatformContext, usePlatform } from './platform/PlatformContext';
import { useGetMeQuery } from './services/session.service';
import { selectAccountId, selectStarted } from './store/session/slice';
import { startStore } from './store/startStore';
import { themes } from './theme/tokens';
import { ThemeContext } from './theme/useTheme';

function StoreProvider({ children }) {
  const platform = usePlatform();
  const [{ store, failure }, setRunning] = useState({});

  useEffect(() => {
    const running = startStore(platform);
    setRunning(running);
    running.started.catch(error => setRunning({ failure: error }));
    return running.stop;
  }, [platform]);

  if (failure) throw failure;
  return store ? <Provider store={store}>{children}</Provider> : <Launch />;
}

/** Keeps `me` fresh. It stands apart so that each fetch does not render the navigation again. */
function FollowMe() {
  useGetMeQuery(undefined, { skip: !useSelector(selectAccountId) });
  return null;
}

function Session() {
  const started = useSelector(selectStarted);
  useConnectionWatch();
  return started ? <Navigation /> : <Launch />;
}

/** The whole app. `platform` is what the phone's or the browser's entry point hands in. */
export function App({ platform }) {
  const theme = themes[useColorScheme()] ?? themes.light;
  return (
    <PlatformContext value={platform}>
      <ThemeContext value={theme}>
        <SafeAreaProvider>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <CrashGuard>
            <StoreProvider>
              <FollowMe />
              <Session />
              <Overlays />
            </StoreProvider>
          </CrashGuard>
        </SafeAreaProvider>
      </ThemeContext>
    </PlatformContext>
  );
}
