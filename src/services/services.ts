import type { Clock, Unsubscribe } from './clock';
import type { DatePicker } from './datePicker';
import type { Files, Printer } from './files';
import type { Notifier } from './notifier';
import type { PhotoPicker, PhotoStore } from './photos';
import type { SqliteConnection } from './sqlite';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Haptics {
  playFeedback: (kind: 'selection' | 'success' | 'warning') => void;
}

export interface Network {
  subscribeToReconnect: (listener: () => void) => Unsubscribe;
}

export interface Lifecycle {
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  hideSplash: () => void;
}

export interface Locale {
  /** ISO 3166-1 alpha-2, such as "US". */
  getRegionCode: () => string | null;
  uses24HourClock: () => boolean;
}

export interface SystemSettings {
  openAppSettings: () => Promise<void>;
  /** Null on systems that deliver reminders on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

/** Everything that the app needs from the phone. An entry point passes it to App. */
export interface Services {
  /** Resolves to the same connection on every call after the first success. */
  openConnection: () => Promise<SqliteConnection>;
  clock: Clock;
  createUuid: () => string;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  files: Files;
  printer: Printer;
  secureStore: SecureStore;
  haptics: Haptics;
  network: Network;
  lifecycle: Lifecycle;
  locale: Locale;
  systemSettings: SystemSettings;
  DatePicker: DatePicker;
  /** Null in a build with no server; every request then fails as unreachable. */
  apiBaseUrl: string | null;
  appVersion: string;
}
