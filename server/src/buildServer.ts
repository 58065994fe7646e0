import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { type Clock, systemClock } from './clock';
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from './config';
import { ApiError, sendError } from './errors';
import { getLoggingOptions, type LogStream } from './logging';
import { contentRoutes } from './routes/contentRoutes';
import { drillRoutes } from './routes/drillRoutes';
import { healthRoutes } from './routes/healthRoutes';
import { signalRoutes } from './routes/signalRoutes';
import type { Stores } from './stores';

const MAX_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 30_000;
// The API promises that a write shows within 5 seconds.
const DEFAULT_CACHE_TTL_MS = 4500;

export interface ServerOptions {
  stores: Stores;
  clock?: Clock;
  /** Writes per client address, over all write routes together. */
  rateLimitPerMinute?: number;
  trustProxy?: boolean | string[];
  /** The maximum age of a board or leaderboard. */
  cacheTtlMs?: number;
  /** Receives JSON log lines. Nothing is logged without it. */
  logStream?: LogStream;
}

export function buildServer({
  stores,
  clock = systemClock,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  trustProxy = false,
  cacheTtlMs = DEFAULT_CACHE_TTL_MS,
  logStream,
}: ServerOptions): FastifyInstance {
  const server = fastify({
    ...getLoggingOptions(logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    frameworkErrors: sendError,
    // The stores stay open until the last connection ends, so late requests can be served.
    return503OnClosing: false,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    // The app keeps its own copies. An HTTP cache would only add staleness.
    reply.header('cache-control', 'no-store');
    done();
  });

  server.register(helmet);
  // Any origin may call, since the API has no cookies or credentials.
  server.register(cors, { origin: '*', exposedHeaders: 'Retry-After' });
  server.register(rateLimit, {
    global: false,
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `the limit of ${max} writes per minute is exceeded`),
  });
  server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Penside API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });

  for (const routes of [signalRoutes, contentRoutes, drillRoutes, healthRoutes]) {
    server.register(routes, { stores, clock, cacheTtlMs });
  }
  return server;
}
