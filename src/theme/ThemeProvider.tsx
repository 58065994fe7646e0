import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Settings } from '@/domain/settings';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from './ThemeContext';
import { createPaperTheme } from './paperTheme';

interface Props {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={createPaperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
