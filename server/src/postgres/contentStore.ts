import { contentUpdateSchema } from '@penside/contract';

import type { ContentStore } from '../stores';
import type { Database, Queryable } from './database';
import { toCamelCaseKeys } from './keyCase';

async function getVersion(connection: Queryable): Promise<number> {
  const { rows } = await connection.query<{ version: number }>(
    'SELECT version FROM content_version',
  );
  if (!rows[0]) throw new Error('content_version must have one row, found none');
  return rows[0].version;
}

const LIST_NOTES_SQL = `
  SELECT id, monograph_id, text, is_retired, version,
    to_char(published_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS published_at
  FROM protocol_notes`;

export function createContentStore(database: Database): ContentStore {
  return {
    getVersion: () => getVersion(database),

    getUpdate: (sinceVersion) =>
      database.runTransaction(async (transaction) => {
        async function listChangedItems(selectSql: string): Promise<unknown[]> {
          const { rows } = await transaction.query(
            `${selectSql} WHERE version > $1::bigint ORDER BY version`,
            [sinceVersion],
          );
          return rows.map(toCamelCaseKeys);
        }

        await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
        return contentUpdateSchema.parse({
          version: await getVersion(transaction),
          monographs: await listChangedItems('SELECT * FROM monographs'),
          protocolNotes: await listChangedItems(LIST_NOTES_SQL),
          drugs: await listChangedItems('SELECT * FROM drugs'),
        });
      }),
  };
}
