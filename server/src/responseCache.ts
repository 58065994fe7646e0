import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Clock } from './clock';

const MAX_ENTRY_COUNT = 200;

export interface CacheOptions {
  clock: Clock;
  /** 0 disables caching. */
  cacheTtlMs: number;
}

interface ResponseCache {
  /** Sends the JSON cached under key. Concurrent misses share one call of loadValue. */
  sendJson(reply: FastifyReply, key: string, loadValue: () => Promise<object>): Promise<void>;
}

async function serializeValue(value: Promise<object>): Promise<Buffer> {
  return Buffer.from(JSON.stringify(await value));
}

export function createResponseCache({ clock, cacheTtlMs }: CacheOptions): ResponseCache {
  // Entries are promises, so their age counts from the start of the query and not from its end.
  const bodies = new LRUCache<string, Promise<Buffer>>({
    max: MAX_ENTRY_COUNT,
    ttl: cacheTtlMs,
    ttlResolution: 0,
    perf: { now: () => clock.getNow() },
  });

  function loadBody(key: string, loadValue: () => Promise<object>): Promise<Buffer> {
    const body = serializeValue(loadValue());
    if (cacheTtlMs > 0) {
      bodies.set(key, body);
      body.catch(() => bodies.delete(key));
    }
    return body;
  }

  return {
    async sendJson(reply, key, loadValue) {
      const body = await (bodies.get(key) ?? loadBody(key, loadValue));
      return reply.type('application/json; charset=utf-8').send(body);
    },
  };
}
