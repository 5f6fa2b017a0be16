import { StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

/** Turns `theme => styles` into a hook that builds the style sheet once for each theme. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
