import { randomBytes } from 'node:crypto';

import { withConnection } from '@penside/server';

const LOCAL_DATABASE_URL = 'postgres://penside:penside@localhost:5432/penside';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDatabaseUrl(): string {
  const environment: Record<string, string | undefined> = process.env;
  return environment.DATABASE_URL || LOCAL_DATABASE_URL;
}

/** Creates an empty database on the server of getDatabaseUrl(). The role needs CREATEDB. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = getDatabaseUrl();
  const name = `penside_temporary_${randomBytes(8).toString('hex')}`;
  await withConnection(serverUrl, (client) =>
    client.query(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`),
  );

  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.toString(),
    drop: () =>
      withConnection(serverUrl, async (client) => {
        // WITH (FORCE) needs a superuser whenever autovacuum is connected.
        await client.query(
          `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
           WHERE datname = $1 AND usename = current_user`,
          [name],
        );
        await client.query(`DROP DATABASE IF EXISTS ${name}`);
      }),
  };
}
