import type { SqlExecutor } from '@/db/database';
import { deleteRecord, findRecord, requireRecord, saveRecord } from '@/db/table';
import { deleteOpenRechecks, TASKS } from '@/db/tasks';
import type { Case } from '@/domain/case';
import type { TaskInput } from '@/domain/forms/taskForm';
import { createTask } from '@/domain/task';
import type { CalendarDate } from '@/domain/time';

import type { ActionContext } from './context';

/** Replaces the open recheck of the case with one that is due on dueOn, or with none. */
export async function setRecheck(
  transaction: SqlExecutor,
  { createUuid }: ActionContext,
  { id: caseId, animalId }: Case,
  dueOn: CalendarDate | null,
): Promise<void> {
  await deleteOpenRechecks(transaction, caseId);
  if (dueOn === null) return;
  await saveRecord(
    transaction,
    TASKS,
    createTask({ id: createUuid(), source: 'recheck', caseId, animalId, dueOn }),
  );
}

export function saveManualTask(
  { database, createUuid }: ActionContext,
  { title, dueAt, animal }: TaskInput,
  taskId?: string,
): Promise<void> {
  const id = taskId ?? createUuid();
  return saveRecord(
    database,
    TASKS,
    createTask({ id, source: 'manual', title, dueAt, animalId: animal?.id ?? null }),
  );
}

/** Completing a dose task here skips the dose. Only recordTreatments completes one as given. */
export function setTaskCompleted(
  { database, clock }: ActionContext,
  taskId: string,
  isCompleted: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const task = requireRecord(await findRecord(transaction, TASKS, taskId));
    if (isCompleted && task.completedAt !== null) return;
    await saveRecord(transaction, TASKS, {
      ...task,
      completedAt: isCompleted ? clock.getNow() : null,
      isSkipped: isCompleted && task.source === 'dose',
    });
  });
}

export function deleteTask({ database }: ActionContext, taskId: string): Promise<void> {
  return deleteRecord(database, TASKS, taskId);
}
