import { randomUUID } from 'node:crypto';

import type { Board, ContentUpdate, Deck, Leaderboard } from '@penside/contract';
import type { FastifyInstance } from 'fastify';

// A Friday in week 2027-W01.
export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';
export const NOW = `${TODAY}T09:40:00.000Z`;

export function createTestClock() {
  let nowMs = Date.parse(NOW);
  return {
    getNow: () => nowMs,
    advanceBy(durationMs: number) {
      nowMs += durationMs;
    },
  };
}

export function buildReport(overrides: object = {}) {
  return {
    district: 'Tulare County',
    diagnosis: 'Pneumonia (BRD)',
    isoWeek: '2027-W01',
    severity: 'moderate',
    ...overrides,
  };
}

export function buildResult(overrides: object = {}) {
  return {
    date: TODAY,
    score: 150,
    durationMs: 90_000,
    nickname: 'Player',
    deviceKey: randomUUID(),
    ...overrides,
  };
}

export function runConcurrently<Result>(count: number, task: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}

export function postReport(server: FastifyInstance, overrides?: object) {
  return server.inject({ method: 'POST', url: '/signal/reports', body: buildReport(overrides) });
}

export function postReports(server: FastifyInstance, count: number, overrides?: object) {
  return runConcurrently(count, () => postReport(server, overrides));
}

export function postResult(server: FastifyInstance, overrides?: object) {
  return server.inject({ method: 'POST', url: '/drill/results', body: buildResult(overrides) });
}

async function getJson<Body>(server: FastifyInstance, url: string, query: Record<string, string>) {
  const response = await server.inject({ url, query });
  expect(response.statusCode).toBe(200);
  return response.json<Body>();
}

export function getBoard(server: FastifyInstance, query = {}) {
  return getJson<Board>(server, '/signal/board', query);
}

export function getContent(server: FastifyInstance, since = 0) {
  return getJson<ContentUpdate>(server, '/content', { since: String(since) });
}

export function getDeck(server: FastifyInstance, date = TODAY) {
  return getJson<Deck>(server, '/drill/deck', { date });
}

export function getLeaderboard(server: FastifyInstance, query = {}) {
  return getJson<Leaderboard>(server, '/drill/leaderboard', query);
}

export function expectInvalidField(
  response: { statusCode: number; json: () => unknown },
  field: string,
) {
  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(field),
  });
}
