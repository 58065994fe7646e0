import { Mutex } from 'async-mutex';

import type { SqliteConnection, SqlValue } from '@/services/sqlite';

/** The database, or a transaction on it. */
export interface SqlExecutor {
  getAll: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  /** Resolves to the number of changed rows. */
  run: (sql: string, params?: SqlValue[]) => Promise<number>;
}

export interface Database extends SqlExecutor {
  /** Runs statements that take no parameters, outside any transaction. */
  runScript: (sql: string) => Promise<void>;
  /** callback must use its transaction handle: a call on the database itself would deadlock. */
  runTransaction: <Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

// After Retry on the failure screen, a job of the previous start can still be using the connection.
const connectionMutexes = new WeakMap<SqliteConnection, Mutex>();

/** One mutex covers statements and transactions alike, so that none sees or joins another. */
export function createDatabase(connection: SqliteConnection): Database {
  const mutex = connectionMutexes.get(connection) ?? new Mutex();
  connectionMutexes.set(connection, mutex);
  const executor: SqlExecutor = {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    run: async (sql, params = []) => (await connection.runAsync(sql, params)).changes,
  };

  return {
    getAll: (sql, params) => mutex.runExclusive(() => executor.getAll(sql, params)),
    run: (sql, params) => mutex.runExclusive(() => executor.run(sql, params)),
    runScript: (sql) => mutex.runExclusive(() => connection.execAsync(sql)),
    runTransaction: (callback) =>
      mutex.runExclusive(async () => {
        try {
          await connection.execAsync('BEGIN');
          const result = await callback(executor);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, such as a full disk. ROLLBACK then
          // fails, and that failure must not replace the cause.
          await Promise.allSettled([connection.execAsync('ROLLBACK')]);
          throw error;
        }
      }),
  };
}

/** The column named `value` of each row. */
export async function getValues<Value>(
  executor: SqlExecutor,
  sql: string,
  params?: SqlValue[],
): Promise<Value[]> {
  const rows = await executor.getAll<{ value: Value }>(sql, params);
  return rows.map(({ value }) => value);
}

/** The `value` of a query that always returns one row, such as a count. */
export async function getScalar<Value>(
  executor: SqlExecutor,
  sql: string,
  params?: SqlValue[],
): Promise<Value> {
  const [value] = await getValues<Value>(executor, sql, params);
  if (value === undefined) throw new Error(`query returned no row: ${sql}`);
  return value;
}

/** Matches the items of one JSON array parameter, which has no limit on its length. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';
