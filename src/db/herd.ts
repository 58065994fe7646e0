import type { Disposition } from '@/domain/animal';
import { createHerd, type Herd, type HerdEntry, patchHerd } from '@/domain/herd/herd';

import { getScalar, getValues, IN_JSON_ARRAY, type SqlExecutor } from './database';

const MAX_PATCHED_CHANGES = 500;

/** An in-memory log of changed animals. Triggers fill it, so no write can omit it. */
export const ANIMAL_CHANGE_LOG_SQL = `
  CREATE TEMP TABLE IF NOT EXISTS animalChanges (revision INTEGER PRIMARY KEY, animalId TEXT);
  CREATE TEMP TRIGGER IF NOT EXISTS logAnimalInsert AFTER INSERT ON animals
    BEGIN INSERT INTO animalChanges (animalId) VALUES (NEW.id); END;
  CREATE TEMP TRIGGER IF NOT EXISTS logAnimalUpdate AFTER UPDATE ON animals
    BEGIN INSERT INTO animalChanges (animalId) VALUES (NEW.id); END;
  CREATE TEMP TRIGGER IF NOT EXISTS logAnimalDelete AFTER DELETE ON animals
    BEGIN INSERT INTO animalChanges (animalId) VALUES (OLD.id); END;
`;

export interface HerdSnapshot {
  herd: Herd;
  revision: number;
}

type EntryTuple = [
  id: string,
  tag: string,
  eid: string | null,
  name: string | null,
  breed: string | null,
  penGroup: string,
  photoFileName: string | null,
  isQuarantined: number,
  disposition: Disposition,
  tagSearchKey: string,
  unpaddedTagKey: string,
  textSearchKey: string,
];

function createEntry(tuple: EntryTuple): HerdEntry {
  return {
    id: tuple[0],
    tag: tuple[1],
    eid: tuple[2],
    name: tuple[3],
    breed: tuple[4],
    penGroup: tuple[5],
    photoFileName: tuple[6],
    isQuarantined: tuple[7] === 1,
    disposition: tuple[8],
    tagSearchKey: tuple[9],
    unpaddedTagKey: tuple[10],
    textSearchKey: tuple[11],
  };
}

/** Every cell of a result crosses the native bridge, so the rows are serialized as one JSON cell. */
async function listEntries(executor: SqlExecutor, ids?: readonly string[]): Promise<HerdEntry[]> {
  const columns = `id, tag, eid, name, breed, penGroup, photoFileName, isQuarantined, disposition,
    tagSearchKey, unpaddedTagKey, textSearchKey`;
  const condition = ids ? `WHERE id ${IN_JSON_ARRAY}` : '';
  const json = await getScalar<string>(
    executor,
    `SELECT json_group_array(json_array(${columns})) AS value
     FROM (SELECT ${columns} FROM animals ${condition} ORDER BY tagSortKey)`,
    ids && [JSON.stringify(ids)],
  );
  return (JSON.parse(json) as EntryTuple[]).map(createEntry);
}

/** Reads only the animals that changed since previous, unless they are many. */
export async function loadHerdSnapshot(
  executor: SqlExecutor,
  previous?: HerdSnapshot,
): Promise<HerdSnapshot> {
  const revision = await getScalar<number>(
    executor,
    'SELECT coalesce(max(revision), 0) AS value FROM animalChanges',
  );
  if (!previous || revision - previous.revision > MAX_PATCHED_CHANGES) {
    return { revision, herd: createHerd(await listEntries(executor)) };
  }
  if (revision === previous.revision) return { revision, herd: previous.herd };

  const changedIds = await getValues<string>(
    executor,
    'SELECT animalId AS value FROM animalChanges WHERE revision > ?',
    [previous.revision],
  );
  return {
    revision,
    herd: patchHerd(previous.herd, new Set(changedIds), await listEntries(executor, changedIds)),
  };
}
