import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '@/services/services';

export const secureStore: SecureStore = { getItem: getItemAsync, setItem: setItemAsync };
