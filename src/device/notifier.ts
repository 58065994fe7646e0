import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/services/clock';
import type { NotificationPermission, NotificationText, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'reminders';

/** Idempotent. Android 13 and later show the permission prompt only after a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(id: string, at: number, text: NotificationText): Promise<void> {
  // iOS rejects a past date, but Android drops it silently.
  if (at <= Date.now()) throw new RangeError(`at must be in the future, received ${at}`);

  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: text.title, body: text.body, data: { url: text.url }, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would deliver early.
      date: Math.ceil(at / SECOND_MS) * SECOND_MS,
      channelId: CHANNEL_ID,
    },
  });
}

async function getPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

/** Ignores response.status, which Android reports as `denied` before the first prompt. */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Clears the library's stored response, so that a remounted navigator does not open it again. */
function consumeUrl(response: Notifications.NotificationResponse): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

function getLaunchUrl(): string | null {
  const response = Notifications.getLastNotificationResponse();
  return response ? consumeUrl(response) : null;
}

function subscribeToTaps(listener: (url: string) => void): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const url = consumeUrl(response);
    if (url !== null) listener(url);
  });
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, the library discards a notification that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    getPendingIds,
    getPermission,
    requestPermission,
    getLaunchUrl,
    subscribeToTaps,
  };
}
