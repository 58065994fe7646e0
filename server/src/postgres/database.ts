import { Client, DatabaseError, Pool, type QueryResult, type QueryResultRow } from 'pg';

import { getErrorMessage } from '../errorMessage';
import { StoreUnavailableError } from '../stores';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 5000;
// Applies when the network drops packets, so that PostgreSQL's own timeout never arrives.
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

// SQLSTATE: connection, read-only standby, login, missing database, resources, state, shutdown.
const UNAVAILABLE_STATE_PATTERN = /^(08|25006|28|3D|53|55|57)/;

export interface Queryable {
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<QueryResult<Row>>;
}

export interface Database extends Queryable {
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** The driver reports network failures and timeouts as plain errors, with no SQLSTATE. */
function rethrowDriverError(error: unknown): never {
  if (error instanceof DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '')) {
    throw error;
  }
  throw new StoreUnavailableError(`PostgreSQL is unavailable: ${getErrorMessage(error)}`);
}

// An 'error' event with no listener ends the process. Nothing is lost by ignoring it: the pool
// replaces a broken idle connection, and a query on a broken connection rejects.
function ignoreConnectionError(): void {}

function withErrorClassification(connection: Queryable): Queryable {
  return {
    query: <Row extends QueryResultRow>(sql: string, values?: unknown[]) =>
      connection.query<Row>(sql, values).catch(rethrowDriverError),
  };
}

/** Opens a connection pool for serving requests. It connects on demand, also after an outage. */
export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...withErrorClassification(pool),

    async runTransaction(callback) {
      const client = await pool.connect().catch(rethrowDriverError);
      const transaction = withErrorClassification(client);
      try {
        await transaction.query('BEGIN');
        const result = await callback(transaction);
        await transaction.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, even when it can no longer carry a ROLLBACK.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}

/** Runs callback on a connection of its own, with no statement timeout. */
export async function withConnection<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect().catch(rethrowDriverError);
    return await callback(client);
  } finally {
    await client.end();
  }
}
