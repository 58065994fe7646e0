import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Clock } from './clock';

const MAX_ENTRY_COUNT = 200;
// A hit in this last part of an entry's lifetime reloads it in the background, so that requests on a
// busy route never wait for the query.
const REFRESH_AHEAD_FRACTION = 0.25;

export interface CacheOptions {
  clock: Clock;
  /** Counted from the start of the query. With 0, only concurrent requests share a response. */
  cacheTtlMs: number;
}

type LoadValue = () => Promise<object>;

interface CacheEntry {
  body: Promise<Buffer>;
  isRefreshing: boolean;
}

interface ResponseCache {
  /** Sends the JSON cached under key. Concurrent misses share one call of loadValue. */
  sendJson(reply: FastifyReply, key: string, loadValue: LoadValue): Promise<void>;
}

function createEntry(loadValue: LoadValue): CacheEntry {
  const body = loadValue().then((value) => Buffer.from(JSON.stringify(value)));
  return { body, isRefreshing: false };
}

export function createResponseCache({ clock, cacheTtlMs }: CacheOptions): ResponseCache {
  const entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    ttl: cacheTtlMs,
    ttlResolution: 0,
    perf: { now: () => clock.getNow() },
  });

  function loadEntry(key: string, loadValue: LoadValue): CacheEntry {
    const entry = createEntry(loadValue);
    const evictEntry = (): boolean => entries.delete(key);
    entries.set(key, entry);
    entry.body.then(cacheTtlMs === 0 ? evictEntry : null, evictEntry);
    return entry;
  }

  function refreshEntry(key: string, loadValue: LoadValue): void {
    const start = clock.getNow();
    const entry = createEntry(loadValue);
    entry.body.then(
      () => entries.set(key, entry, { start }),
      // The next request repeats the query and reports its error.
      () => entries.delete(key),
    );
  }

  function getEntry(key: string, loadValue: LoadValue): CacheEntry {
    const entry = entries.get(key);
    if (!entry) return loadEntry(key, loadValue);
    if (!entry.isRefreshing && entries.getRemainingTTL(key) < cacheTtlMs * REFRESH_AHEAD_FRACTION) {
      entry.isRefreshing = true;
      refreshEntry(key, loadValue);
    }
    return entry;
  }

  return {
    async sendJson(reply, key, loadValue) {
      const body = await getEntry(key, loadValue).body;
      return reply.type('application/json; charset=utf-8').send(body);
    },
  };
}
