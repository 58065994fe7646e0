import type { FastifyInstance } from 'fastify';

import { createTestClock } from './requests';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/localDatabase';
import {
  buildServer,
  createPostgresStores,
  openDatabase,
  prepareDatabase,
  type ServerOptions,
} from '../../src';
import type { Database } from '../../src/postgres/database';

export type TestServerOptions = Omit<ServerOptions, 'stores'>;

export function getDefaultOptions(): TestServerOptions {
  return { clock: createTestClock(), cacheTtlMs: 0, rateLimitPerMinute: 1_000_000 };
}

/**
 * Registers hooks that provide a temporary database. With the scope 'suite', tests share the
 * content tables and the other tables are emptied after each test.
 */
export function setUpDatabase({
  scope = 'suite',
  isPrepared = true,
}: { scope?: 'suite' | 'test'; isPrepared?: boolean } = {}) {
  const [beforeScope, afterScope] =
    scope === 'suite' ? [beforeAll, afterAll] : [beforeEach, afterEach];
  const servers: FastifyInstance[] = [];
  let temporaryDatabase: TemporaryDatabase;
  let pool: Database;

  beforeScope(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    pool = openDatabase(temporaryDatabase.url);
    if (isPrepared) await prepareDatabase(temporaryDatabase.url);
  });

  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.close()));
    if (scope === 'suite') {
      await pool.query(
        'DELETE FROM signal_counts; DELETE FROM drill_results; DELETE FROM deck_questions',
      );
    }
  });

  afterScope(async () => {
    await pool.close();
    await temporaryDatabase.drop();
  });

  return {
    getUrl: () => temporaryDatabase.url,
    getPool: () => pool,
    runSql: async (sql: string, values?: unknown[]) => (await pool.query(sql, values)).rows,

    async countReports() {
      const { rows } = await pool.query('SELECT sum(report_count) FROM signal_counts');
      return Number(rows[0]?.sum);
    },

    /** Builds an API instance with a connection pool of its own. */
    createServer(options: TestServerOptions = {}, url = temporaryDatabase.url) {
      const serverPool = openDatabase(url);
      const stores = createPostgresStores(serverPool);
      const server = buildServer({ ...getDefaultOptions(), ...options, stores });
      server.addHook('onClose', () => serverPool.close());
      servers.push(server);
      return server;
    },
  };
}
