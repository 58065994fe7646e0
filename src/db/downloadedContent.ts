import type { DownloadedContent } from '@/domain/reference';

import { getValues, type SqlExecutor } from './database';

type Collection = keyof DownloadedContent;
const COLLECTIONS: Collection[] = ['monographs', 'drugs', 'protocolNotes'];

async function listItems<Name extends Collection>(
  executor: SqlExecutor,
  collection: Name,
): Promise<DownloadedContent[Name]> {
  const items = await getValues<string>(
    executor,
    'SELECT json AS value FROM downloadedContent WHERE collection = ?',
    [collection],
  );
  return JSON.parse(`[${items.join(',')}]`) as DownloadedContent[Name];
}

export async function loadDownloadedContent(executor: SqlExecutor): Promise<DownloadedContent> {
  return {
    monographs: await listItems(executor, 'monographs'),
    drugs: await listItems(executor, 'drugs'),
    protocolNotes: await listItems(executor, 'protocolNotes'),
  };
}

/** An item replaces only an older version of itself. */
export async function saveDownloadedContent(
  executor: SqlExecutor,
  content: DownloadedContent,
): Promise<void> {
  for (const collection of COLLECTIONS) {
    await executor.run(
      `INSERT INTO downloadedContent (collection, id, version, json)
       SELECT ?, value ->> 'id', value ->> 'version', value FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET version = excluded.version, json = excluded.json
       WHERE excluded.version > version`,
      [collection, JSON.stringify(content[collection])],
    );
  }
}

export async function deleteDownloadedContent(executor: SqlExecutor): Promise<void> {
  await executor.run('DELETE FROM downloadedContent');
}
