import { useWindowDimensions } from 'react-native';

export const SIDE_NAVIGATION_WIDTH = 236;

// A tablet keeps the tabs, which leaves its screens as much room as those of a small desktop.
const WIDE_FROM = 720;
const SIDE_NAVIGATION_FROM = 900;
const ROOM_FOR_TABLES = 828;

/** `wide` brings columns and dialogs. A table of many columns waits for `roomForTables`. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const sideNavigation = width >= SIDE_NAVIGATION_FROM;
  const room = width - (sideNavigation ? SIDE_NAVIGATION_WIDTH : 0);
  return {
    width,
    wide: width >= WIDE_FROM,
    sideNavigation,
    roomForTables: room >= ROOM_FOR_TABLES,
  };
}
