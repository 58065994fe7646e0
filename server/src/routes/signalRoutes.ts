import {
  boardSchema,
  districtSchema,
  getDistrictKey,
  getIsoWeek,
  signalReportSchema,
} from '@penside/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { loadBoard } from '../board';
import { WEEK_MS } from '../clock';
import { ApiError } from '../errors';
import { createResponseCache } from '../responseCache';
import { READ_ERROR_RESPONSES, type RouteOptions, WRITE_ERROR_RESPONSES } from './routeOptions';

export const signalRoutes: FastifyPluginCallbackZod<RouteOptions> = (server, options, done) => {
  const { stores, clock } = options;
  const boardCache = createResponseCache(options);

  server.post(
    '/signal/reports',
    {
      onRequest: server.rateLimit(),
      schema: {
        summary: 'Count one anonymous report',
        body: signalReportSchema,
        response: {
          204: z.undefined().describe('The report is counted.'),
          ...WRITE_ERROR_RESPONSES,
        },
      },
    },
    async (request, reply) => {
      const { district, ...report } = request.body;
      const nextWeek = getIsoWeek(clock.getNow() + WEEK_MS);
      if (report.isoWeek > nextWeek) {
        throw new ApiError('invalid_request', `isoWeek: must not be after ${nextWeek}`);
      }
      await stores.signal.incrementCounter({ ...report, districtKey: getDistrictKey(district) });
      return reply.code(204).send();
    },
  );

  server.get(
    '/signal/board',
    {
      schema: {
        summary: 'Get eight weeks of counts per diagnosis',
        querystring: z.strictObject({ district: districtSchema.optional() }),
        response: { 200: boardSchema.describe('The board.'), ...READ_ERROR_RESPONSES },
      },
    },
    (request, reply) => {
      const { district } = request.query;
      const districtKey = district === undefined ? null : getDistrictKey(district);
      const nowMs = clock.getNow();
      return boardCache.sendJson(reply, `${getIsoWeek(nowMs)}:${districtKey ?? ''}`, () =>
        loadBoard(stores.signal, districtKey, nowMs),
      );
    },
  );

  done();
};
