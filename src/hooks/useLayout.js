import { useWindowDimensions } from 'react-native';

// A tablet keeps the tabs, which leaves its screens as much room as those of a small desktop.
const WIDE_FROM = 720;
const SIDE_NAVIGATION_FROM = 900;

export function useLayout() {
  const { width } = useWindowDimensions();
  return { width, wide: width >= WIDE_FROM, sideNavigation: width >= SIDE_NAVIGATION_FROM };
}
