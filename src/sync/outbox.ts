import { Mutex } from 'async-mutex';

import { ApiError, type ApiProblem } from '@/api/apiError';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import type { Clock, Unsubscribe } from '@/services/clock';

const INITIAL_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = HOUR_MS;

/** A stored queue of requests. */
export interface OutboxQueue<Item> {
  findNextItem: () => Promise<Item | null>;
  sendItem: (item: Item) => Promise<void>;
  markSent: (item: Item) => Promise<void>;
  /** Called after a 4xx. */
  dropItem: (item: Item) => Promise<void>;
}

export interface OutboxListeners {
  onChange: () => void;
  /** Receives storage errors. A network failure is not an error: the item waits. */
  onError: (error: unknown) => void;
}

export interface Outbox {
  /** Sends the queue now, unless the server has asked for a pause. */
  flushQueue: () => Promise<void>;
  cancelRetry: () => void;
}

/** Sends queue one request at a time, and retries with exponential backoff. */
export function createOutbox<Item>(
  queue: OutboxQueue<Item>,
  clock: Clock,
  { onChange, onError }: OutboxListeners,
): Outbox {
  const mutex = new Mutex();
  let failureCount = 0;
  let pausedUntil = 0;
  let cancelTimer: Unsubscribe | undefined;

  async function attemptSend(item: Item): Promise<ApiProblem | null> {
    try {
      await queue.sendItem(item);
      return null;
    } catch (error) {
      if (error instanceof ApiError) return error.problem;
      throw error;
    }
  }

  function scheduleRetry(problem: ApiProblem): void {
    const now = clock.getNow();
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
    failureCount += 1;
    pausedUntil = problem.kind === 'unavailable' ? now + problem.retryAfterMs : 0;
    cancelTimer = clock.scheduleAt(Math.max(pausedUntil, now + backoffMs), () => void flushQueue());
  }

  async function sendItems(): Promise<void> {
    if (clock.getNow() < pausedUntil) return;
    cancelTimer?.();
    // Each item is read just before it is sent, so one that was removed meanwhile never is.
    for (let item = await queue.findNextItem(); item; item = await queue.findNextItem()) {
      const problem = await attemptSend(item);
      if (problem && problem.kind !== 'rejected') return scheduleRetry(problem);
      await (problem ? queue.dropItem(item) : queue.markSent(item));
      failureCount = 0;
      onChange();
    }
  }

  function flushQueue(): Promise<void> {
    return mutex.runExclusive(sendItems).catch(onError);
  }

  return { flushQueue, cancelRetry: () => cancelTimer?.() };
}
