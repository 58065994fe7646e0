import { UserError } from '@/domain/errors';
import type { SqliteConnection } from '@/services/sqlite';

import { createDatabase, type Database, getScalar } from './database';
import { ANIMAL_CHANGE_LOG_SQL } from './herd';
import { INITIAL_SCHEMA_SQL } from './migrations/001-initialSchema';

// Append only: a migration's position is the user_version that it produces.
const MIGRATIONS = [INITIAL_SCHEMA_SQL];

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const database = createDatabase(connection);

  // Read before any pragma that writes, so that a newer database is left untouched.
  const storedVersion = await getScalar<number>(
    database,
    'SELECT user_version AS value FROM pragma_user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'These records were saved by a newer version of Penside. Update the app to open them. They have not been changed.',
    );
  }

  await database.runScript(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -32000;
  `);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(() =>
      connection.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
  await database.runScript(ANIMAL_CHANGE_LOG_SQL);
  return database;
}
