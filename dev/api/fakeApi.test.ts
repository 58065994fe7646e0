import { once } from 'node:events';

import { findDiagnosis } from '@penside/contract';
import { DAY_MS, listBoardWeeks } from '@penside/server';
import type { FastifyInstance } from 'fastify';

import { seedDemoReports } from './demoReports';
import { buildFakeApi } from './fakeApi';
import { FAULTS } from './faults';
import { createMemoryStores } from './memoryStores';
import {
  createTestClock,
  getBoard,
  getContent,
  getDeck,
  getLeaderboard,
  postReport,
  YESTERDAY,
} from '../../server/test/support/requests';

function setFault(server: FastifyInstance, fault: string) {
  return server.inject({ method: 'PUT', url: '/dev/fault', body: { fault } });
}

describe('demo data', () => {
  const clock = createTestClock();
  clock.advanceBy(100 * DAY_MS);
  const server = buildFakeApi({ clock, withDemoData: true });

  it('fills the eight weeks up to the clock in Tulare County', async () => {
    const { diagnoses } = await getBoard(server, { district: 'Tulare County' });

    expect(diagnoses[0]?.weeklyCounts.filter((count) => count > 0)).toHaveLength(8);
  });

  it('uses catalog names', async () => {
    const names = (await getBoard(server)).diagnoses.map(({ diagnosis }) => diagnosis);

    expect(names.map((name) => findDiagnosis(name)?.name)).toEqual(names);
  });

  it('has two protocol notes', async () => {
    expect((await getContent(server)).protocolNotes).toHaveLength(2);
  });

  it("fills the current week's leaderboard", async () => {
    expect((await getLeaderboard(server)).playerCount).toBe(8);
  });

  it('adds no report when it is seeded twice', async () => {
    const { signal } = createMemoryStores();
    const weeks = listBoardWeeks(clock.getNow());
    await seedDemoReports(signal, clock.getNow());
    const expectedCounts = await signal.listCounts(weeks, null);

    await seedDemoReports(signal, clock.getNow());

    expect(await signal.listCounts(weeks, null)).toEqual(expectedCounts);
  });
});

describe('the fixed deck', () => {
  it('has the same questions on every date', async () => {
    const server = buildFakeApi({ clock: createTestClock() });

    expect((await getDeck(server)).questions).toEqual((await getDeck(server, YESTERDAY)).questions);
  });
});

describe('faults', () => {
  let server: FastifyInstance;

  beforeEach(() => {
    server = buildFakeApi({ clock: createTestClock() });
  });

  afterEach(() => server.close());

  it.each(FAULTS)('reports %s once it is selected', async (fault) => {
    await setFault(server, fault);

    expect((await server.inject('/dev/fault')).json()).toEqual({ fault });
  });

  it('rejects an unknown fault', async () => {
    expect((await setFault(server, 'slow')).statusCode).toBe(400);
  });

  it('allows a browser on another origin to select a fault', async () => {
    const { headers } = await server.inject({
      method: 'OPTIONS',
      url: '/dev/fault',
      headers: { origin: 'http://localhost:8081', 'access-control-request-method': 'PUT' },
    });

    expect(headers['access-control-allow-methods']).toContain('PUT');
  });

  it('error answers with a 500 that a browser can read', async () => {
    await setFault(server, 'error');

    expect(await postReport(server)).toMatchObject({
      statusCode: 500,
      headers: { 'access-control-allow-origin': '*' },
    });
  });

  it('malformed answers 200 with HTML', async () => {
    await setFault(server, 'malformed');

    expect(await postReport(server)).toMatchObject({
      statusCode: 200,
      body: expect.stringContaining('<!doctype html>'),
    });
  });

  it('offline destroys the connection', async () => {
    await setFault(server, 'offline');

    await expect(postReport(server)).rejects.toThrow('destroyed');
  });

  it('delay holds a request until the server closes', async () => {
    await setFault(server, 'delay');
    const url = await server.listen({ host: '127.0.0.1', port: 0 });
    const outcome = Promise.allSettled([fetch(`${url}/health`)]);
    await once(server.server, 'request');

    await server.close();

    expect(await outcome).toMatchObject([{ status: 'rejected' }]);
  });

  it('none restores the routes', async () => {
    await setFault(server, 'offline');
    await setFault(server, 'none');

    expect((await postReport(server)).statusCode).toBe(204);
  });
});
