import { Mutex } from 'async-mutex';

import { planReminders, type Reminder } from '@/domain/reminders';
import type { TreatedAnimal } from '@/domain/withdrawal';
import type { Services } from '@/services/services';

/** Anything but `current` means that a planned reminder will not be delivered. */
export type ReminderStatus = 'current' | 'undetermined' | 'denied' | 'failed';

type ReminderReconciler = (
  treatedAnimals: readonly TreatedAnimal[],
  leadTimeHours: number,
) => Promise<ReminderStatus>;

/** Creates the job that makes the notifier's pending reminders equal to the plan. */
export function createReminderReconciler({
  notifier,
  clock,
  locale,
}: Services): ReminderReconciler {
  const mutex = new Mutex();
  // Empty at launch, so everything is scheduled again: Android can list alarms that it has lost.
  const scheduledTexts = new Map<string, string>();

  async function applyPlan(reminders: readonly Reminder[]): Promise<void> {
    const plannedIds = new Set(reminders.map(({ id }) => id));
    const pendingIds = await notifier.getPendingIds();
    const isCurrent = ({ id, text }: Reminder): boolean =>
      pendingIds.includes(id) && scheduledTexts.get(id) === JSON.stringify(text);
    const outdatedReminders = reminders.filter((reminder) => !isCurrent(reminder));
    const outdatedIds = new Set(outdatedReminders.map(({ id }) => id));

    // An outdated text could say "safe" too early, so it goes even if nothing can replace it.
    for (const id of pendingIds) {
      if (plannedIds.has(id) && !outdatedIds.has(id)) continue;
      scheduledTexts.delete(id);
      await notifier.cancel(id);
    }
    if ((await notifier.getPermission()) !== 'granted') return;
    for (const { id, at, text } of outdatedReminders) {
      if (at <= clock.getNow()) continue;
      await notifier.schedule(id, at, text);
      scheduledTexts.set(id, JSON.stringify(text));
    }
  }

  const reconcileReminders: ReminderReconciler = async (treatedAnimals, leadTimeHours) => {
    const format = { now: clock.getNow(), uses24HourClock: locale.uses24HourClock() };
    const reminders = planReminders(treatedAnimals, leadTimeHours, format);
    await applyPlan(reminders);
    const permission = await notifier.getPermission();
    return permission === 'granted' || reminders.length === 0 ? 'current' : permission;
  };

  return (treatedAnimals, leadTimeHours) =>
    mutex
      .runExclusive(() => reconcileReminders(treatedAnimals, leadTimeHours))
      .catch(() => 'failed');
}
