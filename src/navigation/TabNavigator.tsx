import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useHerdPreload } from '@/hooks/herd';
import { useAnimalDraftRecovery } from '@/screens/animal/useAnimalDraftRecovery';
import { HerdScreen } from '@/screens/herd/HerdScreen';
import { ReferenceScreen } from '@/screens/reference/ReferenceScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { TasksScreen } from '@/screens/tasks/TasksScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { SCREEN_OPTIONS, Stack } from './Stack';
import { TabBar } from './TabBar';
import { SHARED_SCREENS } from './sharedScreens';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function ReferenceStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="ReferenceHome" component={ReferenceScreen} />
      {SHARED_SCREENS}
    </Stack.Navigator>
  );
}

function MoreStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="MoreHome" component={MoreScreen} />
      {SHARED_SCREENS}
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  useAnimalDraftRecovery();
  useHerdPreload();
  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Herd" component={HerdScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Reference" component={ReferenceStack} />
      <Tab.Screen name="More" component={MoreStack} />
    </Tab.Navigator>
  );
}
