import type { AnimalSummary } from '@/domain/animal';
import { groupBy } from '@/domain/collections';
import {
  type Course,
  courseSchema,
  getDrugKey,
  type TrackedTreatment,
  type Treatment,
  treatmentSchema,
} from '@/domain/treatment';
import type { TreatedAnimal, WithdrawalTreatment } from '@/domain/withdrawal';
import type { SqlValue } from '@/services/sqlite';

import { IN_JSON_ARRAY, type SqlExecutor } from './database';
import { listColumns, queryRecords, type Table } from './table';

export const COURSES: Table<Course> = { name: 'courses', schema: courseSchema };

export const TREATMENTS: Table<Treatment> = {
  name: 'treatments',
  schema: treatmentSchema,
  booleanFields: ['isExtralabel'],
  jsonFields: ['quarters', 'classAnswers'],
  getKeyColumns: (treatment) => ({ drugKey: getDrugKey(treatment) }),
};

const REMAINING_DOSE_COUNT_SQL = `(
  SELECT count(*) FROM tasks WHERE tasks.courseId = treatments.courseId AND completedAt IS NULL
) AS remainingDoseCount`;

function selectTrackedTreatments(
  executor: SqlExecutor,
  clauses: string,
  params: SqlValue[],
): Promise<TrackedTreatment[]> {
  return queryRecords<Treatment, TrackedTreatment>(
    executor,
    TREATMENTS,
    `SELECT ${listColumns(TREATMENTS)}, ${REMAINING_DOSE_COUNT_SQL},
       doseCount AS courseDoseCount, intervalHours AS courseIntervalHours
     FROM treatments LEFT JOIN courses ON courses.id = courseId ${clauses}`,
    params,
  );
}

/** Newest first. */
export function listAnimalTreatments(
  executor: SqlExecutor,
  animalIds: readonly string[],
): Promise<TrackedTreatment[]> {
  return selectTrackedTreatments(
    executor,
    `WHERE treatments.animalId ${IN_JSON_ARRAY} ORDER BY givenAt DESC, treatments.rowid DESC`,
    [JSON.stringify(animalIds)],
  );
}

interface TreatmentRange {
  startAt: number;
  /** Exclusive. */
  endAt: number;
  pens: readonly string[];
  maxCount: number;
}

/** Oldest first. */
export function listTreatmentsInRange(
  executor: SqlExecutor,
  { startAt, endAt, pens, maxCount }: TreatmentRange,
): Promise<TrackedTreatment[]> {
  return selectTrackedTreatments(
    executor,
    `CROSS JOIN animals ON animals.id = treatments.animalId
     WHERE givenAt >= ? AND givenAt < ? AND penGroup ${IN_JSON_ARRAY}
     ORDER BY givenAt, tagSortKey LIMIT ?`,
    [startAt, endAt, JSON.stringify(pens), maxCount],
  );
}

/**
 * The latest treatment with each drug, newest first, for offering its figures again. A male's milk
 * hours were never meant for a cow, so they are left out.
 */
export async function listLatestDrugUses(executor: SqlExecutor): Promise<Treatment[]> {
  // The CTE skips from key to key in the index, so the time does not grow with the treatments.
  const uses = await queryRecords<Treatment, Pick<AnimalSummary, 'sex'>>(
    executor,
    TREATMENTS,
    `WITH RECURSIVE drugKeys (usedKey) AS (
       SELECT min(drugKey) FROM treatments
       UNION ALL
       SELECT (SELECT min(drugKey) FROM treatments WHERE drugKey > usedKey)
       FROM drugKeys WHERE usedKey IS NOT NULL
     )
     SELECT ${listColumns(TREATMENTS)}, sex FROM drugKeys
     CROSS JOIN treatments ON treatments.rowid =
       (SELECT rowid FROM treatments WHERE drugKey = usedKey ORDER BY givenAt DESC, rowid DESC)
     CROSS JOIN animals ON animals.id = animalId
     ORDER BY givenAt DESC, treatments.rowid DESC`,
  );
  return uses.map((use) => (use.sex === 'F' ? use : { ...use, milkHours: null }));
}

/**
 * A superset of the treatments that restrict an animal at or after since: those whose period may
 * still run, those with no end to their milk period, and those of an unfinished course.
 */
export async function listTreatedAnimals(
  executor: SqlExecutor,
  since: number,
): Promise<TreatedAnimal[]> {
  const rows = await executor.getAll<WithdrawalTreatment & AnimalSummary & { animalId: string }>(
    `SELECT treatments.id, drugName, givenAt, milkHours, minDryDays, calvedAt, meatDays,
       ${REMAINING_DOSE_COUNT_SQL}, animalId, tag, name, penGroup, sex, disposition
     FROM treatments CROSS JOIN animals ON animals.id = animalId
     WHERE disposition <> 'died' AND treatments.rowid IN (
       SELECT rowid FROM treatments WHERE periodBoundAt >= ?1
       UNION ALL
       SELECT treatments.rowid FROM treatments CROSS JOIN animals ON animals.id = animalId
       WHERE periodBoundAt IS NULL AND (sex = 'F' OR givenAt + meatDays * 86400000 >= ?1)
       UNION ALL
       SELECT treatments.rowid FROM tasks CROSS JOIN treatments USING (courseId)
       WHERE completedAt IS NULL AND source = 'dose'
     )`,
    [since],
  );
  return Array.from(
    groupBy(rows, ({ animalId }) => animalId),
    ([id, treatments]) => {
      const [{ tag, name, penGroup, sex, disposition }] = treatments;
      return { animal: { id, tag, name, penGroup, sex, disposition }, treatments };
    },
  );
}

export async function setCalvedAt(
  executor: SqlExecutor,
  treatmentIds: readonly string[],
  calvedAt: number | null,
): Promise<void> {
  await executor.run(`UPDATE treatments SET calvedAt = ? WHERE id ${IN_JSON_ARRAY}`, [
    calvedAt,
    JSON.stringify(treatmentIds),
  ]);
}

/**
 * Marks treatmentIds extralabel and raises their periods. A null milkHours raises nothing, and SQL's
 * max keeps a stored NULL.
 */
export async function extendPeriods(
  executor: SqlExecutor,
  treatmentIds: readonly string[],
  { milkHours, meatDays }: Pick<Treatment, 'milkHours' | 'meatDays'>,
): Promise<void> {
  if (treatmentIds.length === 0) return;
  await executor.run(
    `UPDATE treatments SET isExtralabel = 1, milkHours = max(milkHours, ?), meatDays = max(meatDays, ?)
     WHERE id ${IN_JSON_ARRAY}`,
    [milkHours ?? 0, meatDays, JSON.stringify(treatmentIds)],
  );
}
