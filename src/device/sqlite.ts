import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/services/sqlite';

import { DATABASE_FILE_NAME } from './storageNames';

/** Opening one database twice can break every query on Android, so all callers share a promise. */
export function createConnectionOpener(): () => Promise<SqliteConnection> {
  let connectionPromise: Promise<SqliteConnection> | null = null;

  return () => {
    connectionPromise ??= openDatabaseAsync(DATABASE_FILE_NAME).catch((error: unknown) => {
      connectionPromise = null;
      throw error;
    });
    return connectionPromise;
  };
}
