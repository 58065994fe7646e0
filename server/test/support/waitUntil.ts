import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_ATTEMPT_COUNT = 3000;

export async function waitUntil(condition: () => boolean | Promise<boolean>) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (await condition()) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`condition is still false after ${MAX_ATTEMPT_COUNT} attempts`);
}
