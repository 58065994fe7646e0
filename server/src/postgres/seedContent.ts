import { DRUGS, MONOGRAPHS, QUESTIONS } from '@penside/content';

import type { Queryable } from './database';
import { toSnakeCaseKeys } from './keyCase';

/** Inserts the items whose ids are not in table. An existing row, corrected or not, is untouched. */
export async function insertMissingItems(
  connection: Queryable,
  table: 'drugs' | 'monographs' | 'protocol_notes' | 'questions',
  items: readonly { id: string }[],
): Promise<void> {
  const rows = items.map((item) => toSnakeCaseKeys({ ...item, isRetired: false }));
  // ON CONFLICT DO NOTHING would fire the trigger, and raise the version, for each skipped row.
  await connection.query(
    `INSERT INTO ${table}
     SELECT * FROM jsonb_populate_recordset(NULL::${table}, $1) AS item
     WHERE NOT EXISTS (SELECT FROM ${table} WHERE id = item.id)`,
    [JSON.stringify(rows)],
  );
}

export async function seedContent(connection: Queryable): Promise<void> {
  await insertMissingItems(connection, 'drugs', DRUGS);
  await insertMissingItems(connection, 'monographs', MONOGRAPHS);
  await insertMissingItems(connection, 'questions', QUESTIONS);
}
