import type { Clock, Unsubscribe } from '@/services/clock';
import type { NotificationPermission, NotificationText, Notifier } from '@/services/notifier';

const IOS_PENDING_LIMIT = 64;

interface Notification {
  id: string;
  at: number;
  text: NotificationText;
}

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** What the user answers when the system asks. */
  promptAnswer: NotificationPermission;
  promptCount: number;
  launchUrl: string | null;
  /** The id of every call to schedule. */
  scheduledIds: string[];
  deliveredNotifications: Notification[];
  /** Earliest first. */
  listPending: () => Notification[];
  emitTap: (url: string) => void;
}

/** Behaves as iOS does: it rejects a past time and silently drops requests over its limit. */
export function createFakeNotifier(clock: Clock): FakeNotifier {
  const pending = new Map<string, { notification: Notification; cancelTimer: Unsubscribe }>();
  const tapListeners = new Set<(url: string) => void>();

  function removePending(id: string): void {
    pending.get(id)?.cancelTimer();
    pending.delete(id);
  }

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    launchUrl: null,
    scheduledIds: [],
    deliveredNotifications: [],
    listPending: () =>
      Array.from(pending.values(), ({ notification }) => notification).sort(
        (left, right) => left.at - right.at,
      ),
    emitTap: (url) => tapListeners.forEach((listener) => listener(url)),

    schedule: async (id, at, text) => {
      if (at <= clock.getNow()) throw new RangeError(`at must be in the future, received ${at}`);
      notifier.scheduledIds.push(id);
      removePending(id);
      if (pending.size >= IOS_PENDING_LIMIT) return;
      const notification = { id, at, text };
      const cancelTimer = clock.scheduleAt(at, () => {
        removePending(id);
        notifier.deliveredNotifications.push(notification);
      });
      pending.set(id, { notification, cancelTimer });
    },
    cancel: async (id) => removePending(id),
    getPendingIds: async () => [...pending.keys()],
    getPermission: async () => notifier.permission,
    requestPermission: async () => {
      if (notifier.permission === 'undetermined') {
        notifier.promptCount += 1;
        notifier.permission = notifier.promptAnswer;
      }
      return notifier.permission;
    },
    getLaunchUrl: () => notifier.launchUrl,
    subscribeToTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return notifier;
}
