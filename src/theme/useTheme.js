import { createContext, useContext } from 'react';
import { themes } from './tokens';

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);
