import type { RecordSubject } from '@/domain/export/csvColumns';

import type { SqlExecutor } from './database';
import { requireRecord } from './table';

/** Resolves to a lookup by case id or, for a record with no case, by animal id. */
export async function loadSubjectLookup(
  executor: SqlExecutor,
): Promise<(id: string) => RecordSubject> {
  const rows = await executor.getAll<RecordSubject & { id: string }>(
    `SELECT id, tag, penGroup, NULL AS condition FROM animals
     UNION ALL
     SELECT cases.id, tag, penGroup, iif(closedAt IS NULL, bodySystem, finalDiagnosis)
     FROM cases JOIN animals ON animals.id = animalId`,
  );
  const subjectsById = new Map(rows.map((row) => [row.id, row]));
  return (id) => requireRecord(subjectsById.get(id));
}
