import { type ReactNode, useEffect, useReducer, useState } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { createReminderReconciler, type ReminderStatus } from '@/sync/reminderReconciler';

import { useActionContext } from './AppContext';
import { defineTreatedAnimalsQuery } from './WithdrawalsProvider';
import { usePreloadedData } from './queryClient';
import { useSaveSettingsMutation, useSettings } from './settings';

interface Reminders {
  status: ReminderStatus;
  /** Shows the system's prompt where it still can, then schedules again. Never rejects. */
  enableReminders: () => Promise<void>;
}

const [RemindersContext, useReminders] = createRequiredContext<Reminders>('RemindersContext');
export { useReminders };

/** Reconciles at launch, on foreground, and after any change to the records or the lead time. */
export function RemindersProvider({ children }: { children: ReactNode }): ReactNode {
  const context = useActionContext();
  const { treatedAnimals } = usePreloadedData(defineTreatedAnimalsQuery(context));
  const { leadTimeHours } = useSettings();
  const saveSettings = useSaveSettingsMutation();
  const [reconcileReminders] = useState(() => createReminderReconciler(context));
  const [status, setStatus] = useState<ReminderStatus>('current');
  const [runCount, requestRun] = useReducer((count: number) => count + 1, 0);

  useEffect(() => context.lifecycle.subscribeToForeground(requestRun), [context]);
  useEffect(() => {
    void reconcileReminders(treatedAnimals, leadTimeHours).then(setStatus);
  }, [reconcileReminders, treatedAnimals, leadTimeHours, runCount]);

  function enableReminders(): Promise<void> {
    return context.notifier
      .requestPermission()
      .then(() => saveSettings({ hasRequestedNotifications: true }))
      .then(requestRun, () => setStatus('failed'));
  }

  return <RemindersContext value={{ status, enableReminders }}>{children}</RemindersContext>;
}
