import { type ListedTask, type Task, taskSchema } from '@/domain/task';
import { HOUR_MS } from '@/domain/time';
import type { SqlValue } from '@/services/sqlite';

import type { SqlExecutor } from './database';
import { listColumns, queryRecords, selectRecords, type Table } from './table';

const COMPLETED_TASK_LIMIT = 200;

export const TASKS: Table<Task> = {
  name: 'tasks',
  schema: taskSchema,
  booleanFields: ['isSkipped'],
};

function selectListedTasks(
  executor: SqlExecutor,
  clauses: string,
  params?: SqlValue[],
): Promise<ListedTask[]> {
  return queryRecords<Task, ListedTask>(
    executor,
    TASKS,
    `SELECT ${listColumns(TASKS)}, tag, name AS animalName, penGroup, bodySystem,
       doseCount AS courseDoseCount, drugName, treatments.id AS lastTreatmentId
     FROM tasks
     LEFT JOIN animals ON animals.id = tasks.animalId
     LEFT JOIN cases ON cases.id = tasks.caseId
     LEFT JOIN courses ON courses.id = tasks.courseId
     LEFT JOIN treatments ON treatments.rowid =
       (SELECT rowid FROM treatments WHERE courseId = tasks.courseId ORDER BY doseNumber DESC)
     ${clauses}`,
    params,
  );
}

/** A course ends with its animal's cull. Its tasks stay stored, so that undoing the cull resumes it. */
export function listOpenTasks(executor: SqlExecutor): Promise<ListedTask[]> {
  return selectListedTasks(
    executor,
    "WHERE completedAt IS NULL AND (source <> 'dose' OR disposition = 'inHerd')",
  );
}

export function listCompletedTasks(executor: SqlExecutor): Promise<ListedTask[]> {
  return selectListedTasks(
    executor,
    `WHERE completedAt IS NOT NULL ORDER BY completedAt DESC LIMIT ${COMPLETED_TASK_LIMIT}`,
  );
}

export async function findListedTask(
  executor: SqlExecutor,
  id: string,
): Promise<ListedTask | null> {
  const [task] = await selectListedTasks(executor, 'WHERE tasks.id = ?', [id]);
  return task ?? null;
}

/** In due order. */
export function listOpenAnimalTasks(executor: SqlExecutor, animalId: string): Promise<Task[]> {
  return selectRecords(
    executor,
    TASKS,
    'INDEXED BY tasksByAnimal WHERE animalId = ? AND completedAt IS NULL ORDER BY dueOn, dueAt',
    [animalId],
  );
}

export async function findNextDoseTask(
  executor: SqlExecutor,
  courseId: string,
): Promise<Task | null> {
  const [task] = await selectRecords(
    executor,
    TASKS,
    'WHERE courseId = ? AND completedAt IS NULL ORDER BY doseNumber',
    [courseId],
  );
  return task ?? null;
}

/** Completes the open rechecks of the case: all, or those due by dueBy. */
export async function completeRechecks(
  executor: SqlExecutor,
  caseId: string,
  now: number,
  dueBy: string | null = null,
): Promise<void> {
  await executor.run(
    `UPDATE tasks SET completedAt = ?
     WHERE caseId = ? AND completedAt IS NULL AND dueOn <= coalesce(?, dueOn)`,
    [now, caseId, dueBy],
  );
}

export async function deleteOpenRechecks(executor: SqlExecutor, caseId: string): Promise<void> {
  await executor.run('DELETE FROM tasks WHERE caseId = ? AND completedAt IS NULL', [caseId]);
}

export async function deleteOpenDoseTasks(executor: SqlExecutor, courseId: string): Promise<void> {
  await executor.run('DELETE FROM tasks WHERE courseId = ? AND completedAt IS NULL', [courseId]);
}

/** Spaces the open doses of the course from its latest recorded dose. */
export async function rescheduleDoseTasks(executor: SqlExecutor, courseId: string): Promise<void> {
  await executor.run(
    `UPDATE tasks SET dueAt = givenAt + (tasks.doseNumber - latest.doseNumber) * intervalHours * ?2
     FROM courses, (
       SELECT givenAt, doseNumber FROM treatments WHERE courseId = ?1 ORDER BY doseNumber DESC LIMIT 1
     ) AS latest
     WHERE courseId = ?1 AND courses.id = ?1
       AND completedAt IS NULL AND tasks.doseNumber > latest.doseNumber`,
    [courseId, HOUR_MS],
  );
}

export async function reopenDoseTask(
  executor: SqlExecutor,
  courseId: string,
  doseNumber: number | null,
): Promise<void> {
  await executor.run('UPDATE tasks SET completedAt = NULL WHERE courseId = ? AND doseNumber = ?', [
    courseId,
    doseNumber,
  ]);
}
