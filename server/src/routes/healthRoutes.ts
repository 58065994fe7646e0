import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { READ_ERROR_RESPONSES, type RouteOptions } from './routeOptions';

export const healthRoutes: FastifyPluginCallbackZod<RouteOptions> = (server, { stores }, done) => {
  server.get(
    '/health',
    {
      schema: {
        summary: 'Check that the database answers',
        response: {
          200: z.object({ status: z.literal('ok') }).describe('The database answers.'),
          503: READ_ERROR_RESPONSES[503],
        },
      },
    },
    async () => {
      await stores.checkHealth();
      return { status: 'ok' as const };
    },
  );

  done();
};
