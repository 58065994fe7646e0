import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from '@/device/encodePhoto';
import type { Services } from '@/services/services';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserPrinter } from './files';
import { browserPhotoStore } from './photoStore';

/** For the services whose Expo implementation has no web build. */
export const BROWSER_STAND_INS = {
  photoPicker: {
    pickPhoto: async () => {
      const uri = (await launchImageLibraryAsync()).assets?.[0]?.uri;
      return uri ? { status: 'picked', uri: await encodePhoto(uri) } : { status: 'cancelled' };
    },
    getPendingPhotoUri: () => Promise.resolve(null),
  },
  photoStore: browserPhotoStore,
  files: browserFiles,
  printer: browserPrinter,
  DatePicker: BrowserDatePicker,
  secureStore: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  },
  haptics: { playFeedback: () => undefined },
  systemSettings: {
    openAppSettings: () => Promise.resolve(window.alert('A phone opens its settings here.')),
    openExactAlarmSettings: null,
  },
} satisfies Partial<Services>;
