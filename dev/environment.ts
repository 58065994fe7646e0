import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/device/createDeviceServices';
import type { Services } from '@/services/services';
import type { SqliteConnection } from '@/services/sqlite';

import { type AdjustableClock, createAdjustableClock } from './adjustableClock';
import { BROWSER_STAND_INS } from './browser/standIns';
import { interceptConnection } from './interceptedConnection';
import { createFakeNotifier, type FakeNotifier } from '../test/support/fakeNotifier';

export const STORAGE_FAULTS = ['none', 'slow', 'error'] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

const SLOW_STATEMENT_MS = 1500;
const CLOCK_OFFSET_KEY = 'dev.clockOffsetMs';

export interface DevEnvironment {
  services: Services & { clock: AdjustableClock };
  /** Null on a phone, which delivers its own notifications. */
  browserNotifier: FakeNotifier | null;
  moveClock: (durationMs: number) => void;
  setStorageFault: (fault: StorageFault) => void;
  /** Browser tests set this and the API's address through localStorage. */
  hidesControls: boolean;
}

/** The phone's services with an adjustable clock, and in a browser, stand-ins for what it lacks. */
export function createDevEnvironment(): DevEnvironment {
  const isBrowser = Platform.OS === 'web';
  const storage = isBrowser ? localStorage : null;
  const deviceServices = createDeviceServices();
  const clock = createAdjustableClock(deviceServices.clock);
  const browserNotifier = isBrowser ? createFakeNotifier(clock) : null;
  const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  let storageFault: StorageFault = 'none';
  let connection: SqliteConnection | undefined;

  clock.moveBy(Number(storage?.getItem(CLOCK_OFFSET_KEY) ?? 0));
  if (browserNotifier) browserNotifier.permission = 'granted';

  async function applyStorageFault(sql: string): Promise<void> {
    if (storageFault === 'error' && sql !== 'ROLLBACK') throw new Error('database or disk is full');
    if (storageFault === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
  }

  return {
    services: {
      ...deviceServices,
      ...(browserNotifier && { ...BROWSER_STAND_INS, notifier: browserNotifier }),
      clock,
      openConnection: async () =>
        (connection ??= interceptConnection(
          await deviceServices.openConnection(),
          applyStorageFault,
        )),
      apiBaseUrl:
        storage?.getItem('dev.apiBaseUrl') ??
        `http://${apiHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
    },
    browserNotifier,
    moveClock: (durationMs) => {
      clock.moveBy(durationMs);
      storage?.setItem(CLOCK_OFFSET_KEY, String(clock.getOffsetMs()));
    },
    setStorageFault: (fault) => {
      storageFault = fault;
    },
    hidesControls: storage?.getItem('dev.hidesControls') === 'true',
  };
}
