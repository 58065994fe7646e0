import type { FastifyInstance, InjectOptions } from 'fastify';

import { startDatabaseProxy } from './support/databaseProxy';
import { buildReport, buildResult, postReport, TODAY } from './support/requests';
import { setUpDatabase } from './support/testDatabase';
import { waitUntil } from './support/waitUntil';
import { StoreUnavailableError } from '../src/stores';

const REQUESTS: InjectOptions[] = [
  { url: '/health' },
  { url: '/content' },
  { url: '/signal/board' },
  { url: '/drill/leaderboard' },
  { url: `/drill/deck?date=${TODAY}` },
  { url: '/signal/reports', method: 'POST', body: buildReport() },
  { url: '/drill/results', method: 'POST', body: buildResult() },
];

const { countReports, createServer, getPool, getUrl } = setUpDatabase();

describe('a database restart', () => {
  let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;
  let server: FastifyInstance;

  const waitUntilHealthy = () =>
    waitUntil(async () => (await server.inject('/health')).statusCode === 200);

  beforeEach(async () => {
    proxy = await startDatabaseProxy(getUrl());
    server = createServer({ cacheTtlMs: 1000 }, proxy.url);
    await waitUntilHealthy();
    await proxy.stop();
  });

  afterEach(() => proxy.stop());

  it.each(REQUESTS)('makes $url answer 503 with no internal detail', async (request) => {
    const response = await server.inject(request);

    expect(response.statusCode).toBe(503);
    expect(response.json()).toEqual({
      code: 'database_unavailable',
      message: 'the database is unavailable',
    });
  });

  it.each(REQUESTS)('lets a retry of $url succeed afterwards', async (request) => {
    await server.inject(request);

    await proxy.start();

    expect([200, 204]).toContain((await server.inject(request)).statusCode);
  });

  it('does not count a refused report later', async () => {
    await postReport(server);

    await proxy.start();
    await postReport(server);

    expect(await countReports()).toBe(1);
  });
});

describe('a connection terminated during a transaction', () => {
  it('rolls back and is reported as unavailable', async () => {
    const outcome = getPool().runTransaction(async (transaction) => {
      await transaction.query(
        "INSERT INTO signal_counts VALUES ('kings', '2027-W01', 'Bloat', 'mild', 1)",
      );
      await transaction.query('SELECT pg_terminate_backend(pg_backend_pid())');
    });

    await expect(outcome).rejects.toThrow(StoreUnavailableError);
    expect(await countReports()).toBe(0);
  });
});
