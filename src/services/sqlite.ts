export type SqlValue = string | number | null;

/** The subset of expo-sqlite's async API that the app calls. */
export interface SqliteConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
}
