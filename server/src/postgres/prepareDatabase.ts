import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { type Queryable, withConnection } from './database';
import { seedContent } from './seedContent';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const MIGRATIONS_TABLE = 'migrations';

async function assertKnownSchema(connection: Queryable): Promise<void> {
  const table = await connection.query('SELECT WHERE to_regclass($1) IS NOT NULL', [
    MIGRATIONS_TABLE,
  ]);
  if (table.rowCount === 0) return;

  const { rows } = await connection.query<{ name: string }>(
    `SELECT name FROM ${MIGRATIONS_TABLE} WHERE name || '.sql' <> ALL ($1)`,
    [await readdir(MIGRATIONS_DIRECTORY)],
  );
  if (rows.length > 0) {
    const names = rows.map(({ name }) => name).join(', ');
    throw new Error(`the database is from a newer release: unknown migrations ${names}`);
  }
}

/** Applies the pending migrations and inserts the bundled content that the database lacks. */
export function prepareDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    // This lock makes a second instance wait, where node-pg-migrate's own would make it fail.
    // It is released with the connection.
    await client.query("SELECT pg_advisory_lock(hashtext('prepare_database'))");
    await assertKnownSchema(client);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      checkOrder: true,
      singleTransaction: true,
      noLock: true,
      // Standard output holds only JSON log lines, and a failure is thrown.
      log: () => {},
    });
    await seedContent(client);
  });
}
