import type { Unsubscribe } from './clock';

/** `undetermined` means that the system can still show its prompt; `denied` means that it cannot. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
  /** The deep link that a tap opens, such as penside://animals/ID. */
  url: string;
}

export interface Notifier {
  /** Replaces a pending notification with the same id. Rejects when `at` is in the past. */
  schedule: (id: string, at: number, text: NotificationText) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  getPendingIds: () => Promise<string[]>;
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** The url of the notification whose tap launched the app. */
  getLaunchUrl: () => string | null;
  subscribeToTaps: (listener: (url: string) => void) => Unsubscribe;
}
