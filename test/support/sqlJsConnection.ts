import initSqlJs from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/services/sqlite';

interface SqlJsConnection extends SqliteConnection {
  /** For assertions. It reads past the app's mutex. */
  selectRows: <Row = Record<string, SqlValue>>(sql: string, params?: SqlValue[]) => Row[];
  /** Also closes and reopens the database, which resets its pragmas. */
  exportBytes: () => Uint8Array;
}

/** Real SQLite in memory. As on a phone, foreign keys start switched off. */
export async function createSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const database = new (await initSqlJs()).Database(bytes);

  function selectRows<Row>(sql: string, params: SqlValue[] = []): Row[] {
    const statement = database.prepare(sql, params);
    const columnNames = statement.getColumnNames();
    const rows: Row[] = [];
    while (statement.step()) {
      const values = statement.get();
      const row: Record<string, unknown> = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row as Row);
    }
    statement.free();
    return rows;
  }

  return {
    selectRows,
    exportBytes: () => database.export(),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => ({ changes: database.run(sql, params).getRowsModified() }),
    getAllAsync: async (sql, params) => selectRows(sql, params),
  };
}

/** Every row of every table, for comparing two states of a database. */
export function dumpTables({
  selectRows,
}: SqlJsConnection): Record<string, Record<string, SqlValue>[]> {
  const tables = selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, selectRows(`SELECT * FROM ${name} ORDER BY 1`)]),
  );
}
