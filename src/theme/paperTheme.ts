import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './ThemeContext';
import { FONT_FAMILIES } from './typography';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({
  colors,
  isDark,
}: Theme): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const baseColors = (isDark ? MD3DarkTheme : MD3LightTheme).colors;
  return {
    dark: isDark,
    fonts,
    colors: {
      ...baseColors,
      primary: colors.textPrimary,
      onPrimary: colors.background,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface: colors.background,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textPrimary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.textSecondary,
      inverseSurface: colors.textPrimary,
      inverseOnSurface: colors.background,
      outline: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}
