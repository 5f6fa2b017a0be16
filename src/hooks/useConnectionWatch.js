import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePlatform } from '../platform/PlatformContext';
import { connectionLost, woke } from '../store/connection';

/** Tells the store when the device leaves or joins a network, and when the app is back in front. */
export function useConnectionWatch() {
  const dispatch = useDispatch();
  const { serverUrl } = usePlatform();

  useEffect(() => {
    // The store asks the server itself, so NetInfo need not poll anyone.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/api/health`,
      reachabilityShouldRun: () => false,
    });

    let wasConnected = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const connected = isConnected !== false;
      if (connected !== wasConnected) dispatch(connected ? woke() : connectionLost());
      wasConnected = connected;
    });
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') dispatch(woke());
    });

    return () => {
      stopWatchingNetwork();
      foreground.remove();
    };
  }, [dispatch, serverUrl]);
}
