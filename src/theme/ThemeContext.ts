import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
export const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
