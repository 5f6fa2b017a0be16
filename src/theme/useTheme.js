import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { themes } from './tokens';

function subscribe(onChange) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const currentTheme = () => themes[Appearance.getColorScheme()] ?? themes.light;

/** Follows the system. Not useColorScheme, which on the web subscribes again at every render. */
export const useTheme = () => useSyncExternalStore(subscribe, currentTheme);
