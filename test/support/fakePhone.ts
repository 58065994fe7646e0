import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { useEffect, useEffectEvent } from 'react';

import { createActionContext } from '@/actions/context';
import { saveSettings } from '@/db/settings';
import type { Settings } from '@/domain/settings';
import type { Clock } from '@/services/clock';
import type { DatePickerProps } from '@/services/datePicker';
import type { PhotoPickResult } from '@/services/photos';
import type { Services } from '@/services/services';

import { NOW } from './builders';
import { createFakeFiles, createFakePhotoStore } from './fakeFiles';
import { createFakeNotifier } from './fakeNotifier';
import { createRecordWriter } from './recordWriter';
import { createSqlJsConnection } from './sqlJsConnection';
import { createAdjustableClock } from '../../dev/adjustableClock';
import { interceptConnection, type StatementInterceptor } from '../../dev/interceptedConnection';

const FROZEN_CLOCK: Clock = {
  getNow: () => NOW,
  scheduleAt: (instant, callback) => {
    const timer = instant <= NOW ? setTimeout(callback) : undefined;
    return () => clearTimeout(timer);
  },
};

/** What the fakes answer, and what they have recorded. A test changes and reads it directly. */
function createPhoneState() {
  return {
    regionCode: 'US',
    uses24HourClock: true,
    pickedInstant: NOW,
    photoResult: { status: 'picked', uri: 'file:///cache/picked.jpg' } as
      PhotoPickResult | Promise<PhotoPickResult>,
    pendingPhotoUri: null as string | null,
    interceptStatement: (() => undefined) as StatementInterceptor,
    secureItems: new Map<string, string>(),
    hapticKinds: [] as string[],
    settingsOpenCount: 0,
    isSplashVisible: true,
  };
}

/** Fake services over real SQLite, with a clock that stands at NOW until a test moves it. */
export async function createFakePhone(databaseBytes?: Uint8Array) {
  const connection = await createSqlJsConnection(databaseBytes);
  const state = createPhoneState();
  const events = new EventEmitter();
  const clock = createAdjustableClock(FROZEN_CLOCK);
  const notifier = createFakeNotifier(clock);
  const files = createFakeFiles();

  function subscribeTo(eventName: 'foreground' | 'reconnect', listener: () => void) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  function DatePicker({ onConfirm }: DatePickerProps) {
    const confirmPick = useEffectEvent(() => onConfirm(state.pickedInstant));
    useEffect(() => confirmPick(), []);
    return null;
  }

  const services: Services = {
    openConnection: async () =>
      interceptConnection(connection, (sql) => state.interceptStatement(sql)),
    clock,
    createUuid: randomUUID,
    notifier,
    photoPicker: {
      pickPhoto: async () => state.photoResult,
      getPendingPhotoUri: async () => state.pendingPhotoUri,
    },
    photoStore: createFakePhotoStore(),
    files,
    printer: files,
    secureStore: {
      getItem: async (key) => state.secureItems.get(key) ?? null,
      setItem: async (key, value) => void state.secureItems.set(key, value),
    },
    haptics: { playFeedback: (kind) => state.hapticKinds.push(kind) },
    network: { subscribeToReconnect: (listener) => subscribeTo('reconnect', listener) },
    lifecycle: {
      subscribeToForeground: (listener) => subscribeTo('foreground', listener),
      hideSplash: () => (state.isSplashVisible = false),
    },
    locale: { getRegionCode: () => state.regionCode, uses24HourClock: () => state.uses24HourClock },
    systemSettings: {
      openAppSettings: async () => void (state.settingsOpenCount += 1),
      openExactAlarmSettings: null,
    },
    DatePicker,
    apiBaseUrl: null,
    appVersion: '1.0.0',
  };
  const context = await createActionContext(services);

  return {
    ...createRecordWriter(context),
    saveSettings: (changes: Partial<Settings>) => saveSettings(context.database, changes),
    selectRows: connection.selectRows,
    connection,
    services,
    context,
    state,
    events,
    clock,
    notifier,
    files,
  };
}

export type FakePhone = Awaited<ReturnType<typeof createFakePhone>>;
