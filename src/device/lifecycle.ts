import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/services/services';

export function createLifecycle(): Lifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    hideSplash: SplashScreen.hide,
  };
}
