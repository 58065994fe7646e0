import { markAnimalUpdated } from '@/db/animals';
import type { SqlExecutor } from '@/db/database';
import { deleteRecord, findRecord, insertRecords, requireRecord, saveRecord } from '@/db/table';
import {
  deleteOpenDoseTasks,
  findNextDoseTask,
  reopenDoseTask,
  rescheduleDoseTasks,
  TASKS,
} from '@/db/tasks';
import {
  COURSES,
  extendPeriods,
  listAnimalTreatments,
  setCalvedAt,
  TREATMENTS,
} from '@/db/treatments';
import type { TreatmentInput } from '@/domain/dosing/treatmentSchema';
import { UserError } from '@/domain/errors';
import { createDoseTasks, type Task } from '@/domain/task';
import { type Course, getRetainedCalving, type Treatment } from '@/domain/treatment';

import type { ActionContext } from './context';

async function continueCourse(
  transaction: SqlExecutor,
  treatment: Treatment,
  courseId: string,
  now: number,
): Promise<void> {
  const task = requireRecord(await findNextDoseTask(transaction, courseId));
  await saveRecord(transaction, TREATMENTS, {
    ...treatment,
    courseId,
    doseNumber: task.doseNumber,
  });
  await saveRecord(transaction, TASKS, { ...task, completedAt: now });
  await rescheduleDoseTasks(transaction, courseId);
}

/** Records one dose for each animal, with its course and the course's tasks, in one transaction. */
export function recordTreatments(
  { database, clock, createUuid }: ActionContext,
  { doses, newCourse }: TreatmentInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const treatments: Treatment[] = [];
    const courses: Course[] = [];
    const tasks: Task[] = [];

    for (const { fields, continuedCourseId, extendedDoseIds = [] } of doses) {
      await extendPeriods(transaction, extendedDoseIds, fields);
      const treatment = {
        ...fields,
        id: createUuid(),
        courseId: null,
        doseNumber: null,
        calvedAt: null,
      };
      if (continuedCourseId !== null) {
        await continueCourse(transaction, treatment, continuedCourseId, clock.getNow());
      } else if (newCourse) {
        const course = { ...newCourse, id: createUuid(), animalId: fields.animalId };
        courses.push(course);
        treatments.push({ ...treatment, courseId: course.id, doseNumber: 1 });
        tasks.push(...createDoseTasks(course, fields.givenAt, createUuid));
      } else {
        treatments.push(treatment);
      }
      // A group would push every other animal out of the recent ones.
      if (doses.length === 1) await markAnimalUpdated(transaction, fields.animalId, clock.getNow());
    }

    await insertRecords(transaction, COURSES, courses);
    await insertRecords(transaction, TREATMENTS, treatments);
    await insertRecords(transaction, TASKS, tasks);
  });
}

export function updateTreatment(
  { database }: ActionContext,
  treatmentId: string,
  { doses }: TreatmentInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const original = requireRecord(await findRecord(transaction, TREATMENTS, treatmentId));
    const { fields, extendedDoseIds = [] } = requireRecord(doses[0]);
    await extendPeriods(transaction, extendedDoseIds, fields);
    await saveRecord(transaction, TREATMENTS, {
      ...original,
      ...fields,
      calvedAt: getRetainedCalving(original, fields),
    });
    if (original.courseId) await rescheduleDoseTasks(transaction, original.courseId);
  });
}

/** The dose's task opens again. A trigger deletes a course that has no recorded dose left. */
export function deleteTreatment({ database }: ActionContext, treatmentId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { courseId, doseNumber } = requireRecord(
      await findRecord(transaction, TREATMENTS, treatmentId),
    );
    await deleteRecord(transaction, TREATMENTS, treatmentId);
    if (courseId) await reopenDoseTask(transaction, courseId, doseNumber);
  });
}

export function stopCourse({ database }: ActionContext, courseId: string): Promise<void> {
  return deleteOpenDoseTasks(database, courseId);
}

/** Starts the milk period of each waiting dry-cow tube. Resolves to the ids of those treatments. */
export function recordCalving(
  { database }: ActionContext,
  animalId: string,
  calvedAt: number,
): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const treatmentIds = (await listAnimalTreatments(transaction, [animalId]))
      .filter(
        (tube) => tube.minDryDays !== null && tube.calvedAt === null && tube.givenAt < calvedAt,
      )
      .map(({ id }) => id);
    if (treatmentIds.length === 0)
      throw new UserError('The calving must be later than the dry-cow tube.');
    await setCalvedAt(transaction, treatmentIds, calvedAt);
    return treatmentIds;
  });
}

export function removeCalving(
  { database }: ActionContext,
  treatmentIds: readonly string[],
): Promise<void> {
  return setCalvedAt(database, treatmentIds, null);
}
