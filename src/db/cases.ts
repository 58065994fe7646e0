import { type Case, caseSchema } from '@/domain/case';
import { countDailyActivity, type DayActivity, getActivityStartDate } from '@/domain/caseActivity';
import { type CalendarDate, getLocalDayStart } from '@/domain/time';

import { getValues, IN_JSON_ARRAY, type SqlExecutor } from './database';
import { selectRecords, type Table } from './table';

export const CASES: Table<Case> = { name: 'cases', schema: caseSchema, jsonFields: ['signs'] };

/** Open cases first, then newest first. */
export function listAnimalCases(
  executor: SqlExecutor,
  animalIds: readonly string[],
): Promise<Case[]> {
  return selectRecords(
    executor,
    CASES,
    `WHERE animalId ${IN_JSON_ARRAY} ORDER BY closedAt IS NOT NULL, presentedOn DESC, rowid DESC`,
    [JSON.stringify(animalIds)],
  );
}

export function listCases(executor: SqlExecutor, ids: readonly (string | null)[]): Promise<Case[]> {
  return selectRecords(executor, CASES, `WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(ids)]);
}

/** By animal id. An animal with no open case is absent. */
export async function countOpenCases(executor: SqlExecutor): Promise<Map<string, number>> {
  const rows = await executor.getAll<{ animalId: string; caseCount: number }>(
    'SELECT animalId, count(*) AS caseCount FROM cases WHERE closedAt IS NULL GROUP BY animalId',
  );
  return new Map(rows.map(({ animalId, caseCount }) => [animalId, caseCount]));
}

export async function loadCaseActivity(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<DayActivity[]> {
  const startDate = getActivityStartDate(today);
  return countDailyActivity(
    await getValues(executor, 'SELECT presentedOn AS value FROM cases WHERE presentedOn >= ?', [
      startDate,
    ]),
    await getValues(executor, 'SELECT closedAt AS value FROM cases WHERE closedAt >= ?', [
      getLocalDayStart(startDate),
    ]),
    today,
  );
}
