import { contentUpdateSchema } from '@penside/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createResponseCache } from '../responseCache';
import { READ_ERROR_RESPONSES, type RouteOptions } from './routeOptions';

const versionParameterSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a non-negative integer')
  .default('0')
  .transform(Number);

export const contentRoutes: FastifyPluginCallbackZod<RouteOptions> = (server, options, done) => {
  const { stores } = options;
  const updateCache = createResponseCache(options);

  server.get(
    '/content',
    {
      schema: {
        summary: 'Get the reference content that changed after a version',
        querystring: z.strictObject({ since: versionParameterSchema }),
        response: { 200: contentUpdateSchema.describe('The changes.'), ...READ_ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const { since } = request.query;
      // Read on every request: a phone takes a version below its own for a rebuilt database.
      const version = await stores.content.getVersion();
      return updateCache.sendJson(reply, `${since}:${version}`, () =>
        stores.content.getUpdate(since),
      );
    },
  );

  done();
};
