import {
  apiErrorSchema,
  type Deck,
  deckSchema,
  drillResultSchema,
  getIsoWeek,
  getUtcDate,
  isoWeekSchema,
  leaderboardSchema,
} from '@penside/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DAY_MS } from '../clock';
import { ApiError } from '../errors';
import { createResponseCache } from '../responseCache';
import type { DeckStore } from '../stores';
import { READ_ERROR_RESPONSES, type RouteOptions, WRITE_ERROR_RESPONSES } from './routeOptions';

const LEADERBOARD_SIZE = 100;
// ISO 8601 has a year 0, which PostgreSQL refuses.
const MIN_DECK_DATE = '0001-01-01';

/** Yesterday counts, because a drill can cross midnight UTC. */
function isTodayOrYesterday(date: string, nowMs: number): boolean {
  return date === getUtcDate(nowMs) || date === getUtcDate(nowMs - DAY_MS);
}

async function findServableDeck(
  store: DeckStore,
  date: string,
  nowMs: number,
): Promise<Deck | null> {
  if (date < MIN_DECK_DATE || date > getUtcDate(nowMs)) return null;
  return isTodayOrYesterday(date, nowMs) ? store.findOrDrawDeck(date) : store.findDeck(date);
}

export const drillRoutes: FastifyPluginCallbackZod<RouteOptions> = (server, options, done) => {
  const { stores, clock } = options;
  const leaderboardCache = createResponseCache(options);
  // No lifetime, so that every instance switches to a published deck at once.
  const deckCache = createResponseCache({ clock, cacheTtlMs: 0 });

  server.get(
    '/drill/deck',
    {
      schema: {
        summary: 'Get the deck of a UTC date',
        querystring: z.strictObject({ date: z.iso.date() }),
        response: {
          200: deckSchema.describe('The deck.'),
          404: apiErrorSchema.describe('The date is in the future, or is past and has no deck.'),
          ...READ_ERROR_RESPONSES,
        },
      },
    },
    (request, reply) => {
      const { date } = request.query;
      return deckCache.sendJson(reply, date, async () => {
        const deck = await findServableDeck(stores.decks, date, clock.getNow());
        if (!deck) throw new ApiError('not_found', `date: no deck exists for ${date}`);
        return deck;
      });
    },
  );

  server.post(
    '/drill/results',
    {
      onRequest: server.rateLimit(),
      schema: {
        summary: "Store a device's first result for a date",
        body: drillResultSchema,
        response: {
          204: z.undefined().describe('The result is stored.'),
          409: apiErrorSchema.describe('The device already has a result for the date.'),
          ...WRITE_ERROR_RESPONSES,
        },
      },
    },
    async (request, reply) => {
      const { date } = request.body;
      if (!isTodayOrYesterday(date, clock.getNow())) {
        throw new ApiError('invalid_request', 'date: must be today or yesterday in UTC');
      }
      const isStored = await stores.results.insertResult(
        request.body,
        getIsoWeek(Date.parse(date)),
      );
      if (!isStored) {
        throw new ApiError('duplicate_result', `deviceKey: already has a result for ${date}`);
      }
      return reply.code(204).send();
    },
  );

  server.get(
    '/drill/leaderboard',
    {
      schema: {
        summary: `Get the top ${LEADERBOARD_SIZE} devices of a week, by default the current one`,
        querystring: z.strictObject({ week: isoWeekSchema.optional() }),
        response: { 200: leaderboardSchema.describe('The leaderboard.'), ...READ_ERROR_RESPONSES },
      },
    },
    (request, reply) => {
      const week = request.query.week ?? getIsoWeek(clock.getNow());
      return leaderboardCache.sendJson(reply, week, () =>
        stores.results.getLeaderboard(week, LEADERBOARD_SIZE),
      );
    },
  );

  done();
};
