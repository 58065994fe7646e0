import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerOptions } from './buildServer';
import { openDatabase } from './postgres/database';
import { createPostgresStores } from './postgres/postgresStores';
import { prepareDatabase } from './postgres/prepareDatabase';

interface PostgresServerOptions extends Omit<ServerOptions, 'stores'> {
  databaseUrl: string;
}

/** Migrates and seeds the database, then builds a server whose close() also closes the pool. */
export async function buildPostgresServer({
  databaseUrl,
  ...options
}: PostgresServerOptions): Promise<FastifyInstance> {
  await prepareDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  const server = buildServer({ ...options, stores: createPostgresStores(database) });
  server.addHook('onClose', () => database.close());
  return server;
}
