import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useContentRefreshQuery } from '@/hooks/reference';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeContext';
import { createNavigationTheme } from '@/theme/navigationTheme';

import { SCREEN_OPTIONS, Stack } from './Stack';
import { TabNavigator } from './TabNavigator';
import { createLinking } from './linking';
import { ROOT_SCREENS } from './rootScreens';
import { SHARED_SCREENS } from './sharedScreens';

export function RootNavigator(): ReactNode {
  const { notifier } = useServices();
  const theme = useTheme();
  useContentRefreshQuery();
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={createLinking(notifier)}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {ROOT_SCREENS}
        {SHARED_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
