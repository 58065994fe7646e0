import type { ActionContext } from '@/actions/context';
import { findNextUnsentAttempt, markAttemptFinished } from '@/db/drillAttempts';
import type { DrillAttempt } from '@/domain/drill';

import { createOutbox, type Outbox, type OutboxListeners, type OutboxQueue } from './outbox';

const DEVICE_KEY_NAME = 'deviceKey';

async function getDeviceKey({ secureStore, createUuid }: ActionContext): Promise<string> {
  // After a phone restore, the secure store can return null or throw for a key that it once held.
  const storedKey = await secureStore.getItem(DEVICE_KEY_NAME).catch(() => null);
  if (storedKey !== null) return storedKey;
  const deviceKey = createUuid();
  await secureStore.setItem(DEVICE_KEY_NAME, deviceKey);
  return deviceKey;
}

export function createDrillResultOutbox(
  context: ActionContext,
  listeners: OutboxListeners,
): Outbox {
  const { database, api, clock } = context;
  const queue: OutboxQueue<DrillAttempt> = {
    findNextItem: () => findNextUnsentAttempt(database),
    sendItem: async ({ date, score, durationMs, nickname }) =>
      api.sendDrillResult({
        date,
        score,
        durationMs,
        nickname,
        deviceKey: await getDeviceKey(context),
      }),
    markSent: ({ id }) => markAttemptFinished(database, id),
    // 409 means that the server has the result; after any other 4xx it never will.
    dropItem: ({ id }) => markAttemptFinished(database, id),
  };
  return createOutbox(queue, clock, listeners);
}
