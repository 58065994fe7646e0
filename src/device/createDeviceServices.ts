import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { createLifecycle } from './lifecycle';
import { locale } from './locale';
import { network } from './network';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { createConnectionOpener } from './sqlite';
import { systemClock } from './systemClock';
import { createSystemSettings } from './systemSettings';

/** Call once, before the first render: it keeps the splash screen visible. */
export function createDeviceServices(): Services {
  return {
    openConnection: createConnectionOpener(),
    clock: systemClock,
    createUuid: randomUUID,
    notifier: createNotifier(),
    photoPicker,
    photoStore,
    files,
    printer,
    secureStore,
    haptics,
    network,
    lifecycle: createLifecycle(),
    locale,
    systemSettings: createSystemSettings(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? null,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
