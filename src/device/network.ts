import { addNetworkStateListener } from 'expo-network';

import type { Network } from '@/services/services';

export const network: Network = {
  subscribeToReconnect: (listener) => {
    // Android repeats the state whenever a capability such as signal strength changes.
    let wasReachable = false;
    const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
      if (isInternetReachable && !wasReachable) listener();
      wasReachable = isInternetReachable;
    });
    return () => subscription.remove();
  },
};
