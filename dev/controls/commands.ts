import { type ActionContext, createActionContext } from '@/actions/context';
import { runPhotoWrite } from '@/actions/photos';
import { getValues } from '@/db/database';
import type { NotificationPermission } from '@/services/notifier';

import type { Fault } from '../api/faults';
import { insertDemoHerd } from '../demo/demoHerd';
import { type HerdShape, insertGeneratedHerd } from '../demo/generatedHerd';
import type { DevEnvironment } from '../environment';

/** What the preview's controls do. Browser tests reach the same through `window.devCommands`. */
export interface DevCommands extends Pick<DevEnvironment, 'moveClock' | 'setStorageFault'> {
  restartApp: () => Promise<void>;
  resetApp: () => Promise<void>;
  loadDemoHerd: () => Promise<void>;
  loadGeneratedHerd: (shape: HerdShape) => Promise<void>;
  setApiFault: (fault: Fault) => Promise<void>;
  setNotificationPermission: (permission: NotificationPermission) => Promise<void>;
}

function deleteAllData(context: ActionContext): Promise<void> {
  return runPhotoWrite(context, () =>
    context.database.runTransaction(async (transaction) => {
      const tableNames = await getValues<string>(
        transaction,
        "SELECT name AS value FROM sqlite_schema WHERE type = 'table'",
      );
      for (const tableName of tableNames.reverse())
        await transaction.run(`DELETE FROM ${tableName}`);
    }),
  );
}

/** runStopped unmounts the app, runs its job, and mounts the app again. */
export function createDevCommands(
  environment: DevEnvironment,
  runStopped: (job?: () => Promise<void>) => Promise<void>,
): DevCommands {
  const { services, browserNotifier, moveClock, setStorageFault } = environment;

  function replaceData(insertData?: (context: ActionContext) => Promise<void>): Promise<void> {
    return runStopped(async () => {
      const context = await createActionContext(services);
      await deleteAllData(context);
      await insertData?.(context);
    });
  }

  return {
    moveClock,
    setStorageFault,
    restartApp: () => runStopped(),
    resetApp: () => {
      moveClock(-services.clock.getOffsetMs());
      return replaceData();
    },
    loadDemoHerd: () => replaceData(insertDemoHerd),
    loadGeneratedHerd: (shape) => replaceData((context) => insertGeneratedHerd(context, shape)),
    setApiFault: async (fault) => {
      const response = await fetch(`${services.apiBaseUrl}/dev/fault`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ fault }),
      });
      if (!response.ok)
        throw new Error(`PUT /dev/fault returned ${response.status}; only the fake API has faults`);
    },
    setNotificationPermission: (permission) => {
      if (browserNotifier) browserNotifier.permission = permission;
      return runStopped();
    },
  };
}
