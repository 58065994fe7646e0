import { type Examination, examinationSchema } from '@/domain/examination';

import { IN_JSON_ARRAY, type SqlExecutor } from './database';
import { listColumns, queryRecords, type Table } from './table';

export const EXAMINATIONS: Table<Examination> = { name: 'examinations', schema: examinationSchema };

/** Oldest first. */
export function listAnimalExaminations(
  executor: SqlExecutor,
  animalIds: readonly string[],
): Promise<(Examination & { animalId: string })[]> {
  return queryRecords<Examination, { animalId: string }>(
    executor,
    EXAMINATIONS,
    `SELECT ${listColumns(EXAMINATIONS)}, animalId
     FROM cases JOIN examinations ON caseId = cases.id
     WHERE animalId ${IN_JSON_ARRAY} ORDER BY at, examinations.rowid`,
    [JSON.stringify(animalIds)],
  );
}
