import type { SqliteConnection } from '@/services/sqlite';

/** Runs before each statement. It can throw to fail the statement, or wait to delay it. */
export type StatementInterceptor = (sql: string) => void | Promise<void>;

export function interceptConnection(
  connection: SqliteConnection,
  intercept: StatementInterceptor,
): SqliteConnection {
  return {
    execAsync: async (sql) => {
      await intercept(sql);
      return connection.execAsync(sql);
    },
    runAsync: async (sql, params) => {
      await intercept(sql);
      return connection.runAsync(sql, params);
    },
    getAllAsync: async (sql, params) => {
      await intercept(sql);
      return connection.getAllAsync(sql, params);
    },
  };
}
