import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from './ThemeContext';

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.textPrimary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.warning,
    },
  };
}
