import type { CaseSystem } from '@penside/contract';
import { z } from 'zod';

import { idSchema } from './animal';
import { capitalizeText, compareKeys } from './text';
import {
  type CalendarDate,
  calendarDateSchema,
  countDaysBetween,
  getLocalDate,
  getWeekEnd,
  HOUR_MS,
  instantSchema,
} from './time';
import { formatRelativeDateTime, formatWeekdayDate, type TimeFormat } from './timeFormat';
import { type Course, formatCourseDose } from './treatment';

export const taskSchema = z
  .object({
    id: idSchema,
    source: z.enum(['recheck', 'manual', 'dose']),
    animalId: idSchema.nullable(),
    caseId: idSchema.nullable(),
    courseId: idSchema.nullable(),
    doseNumber: z.int().positive().nullable(),
    /** Set for a manual task only. Other titles follow the animal's current tag. */
    title: z.string().nullable(),
    /** A recheck is due on a date; the other sources are due at an instant. */
    dueOn: calendarDateSchema.nullable(),
    dueAt: instantSchema.nullable(),
    completedAt: instantSchema.nullable(),
    isSkipped: z.boolean(),
  })
  .refine(({ dueOn, dueAt }) => (dueOn === null) !== (dueAt === null), { path: ['dueAt'] })
  .refine(
    ({ source, caseId, title, courseId, doseNumber }) =>
      (source === 'recheck') === (caseId !== null) &&
      (source === 'manual') === (title !== null) &&
      (source === 'dose') === (courseId !== null && doseNumber !== null),
    { path: ['source'] },
  );
export type Task = z.infer<typeof taskSchema>;

export function createTask(fields: Pick<Task, 'id' | 'source'> & Partial<Task>): Task {
  return {
    animalId: null,
    caseId: null,
    courseId: null,
    doseNumber: null,
    title: null,
    dueOn: null,
    dueAt: null,
    completedAt: null,
    isSkipped: false,
    ...fields,
  };
}

/** A task for each dose of course after the first. */
export function createDoseTasks(
  { id: courseId, animalId, doseCount, intervalHours }: Course,
  firstDoseAt: number,
  createUuid: () => string,
): Task[] {
  return Array.from({ length: doseCount - 1 }, (_, index) =>
    createTask({
      id: createUuid(),
      source: 'dose',
      animalId,
      courseId,
      doseNumber: index + 2,
      dueAt: firstDoseAt + (index + 1) * intervalHours * HOUR_MS,
    }),
  );
}

/** A task with the fields of its animal, case and course that lists show. */
export interface ListedTask extends Task {
  tag: string | null;
  animalName: string | null;
  penGroup: string | null;
  bodySystem: CaseSystem | null;
  courseDoseCount: number | null;
  drugName: string | null;
  /** The latest recorded dose of the course, which the next one repeats. */
  lastTreatmentId: string | null;
}

export const TASK_GROUP_LABELS = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
};
export type TaskGroup = keyof typeof TASK_GROUP_LABELS;
export const TASK_GROUPS: TaskGroup[] = ['overdue', 'today', 'thisWeek', 'later'];

function getDueDate({ id, dueOn, dueAt }: Task): CalendarDate {
  if (dueOn !== null) return dueOn;
  if (dueAt === null) throw new TypeError(`task ${id} has neither dueOn nor dueAt`);
  return getLocalDate(dueAt);
}

function getTaskGroup(
  dueDate: CalendarDate,
  today: CalendarDate,
  weekEnd: CalendarDate,
): TaskGroup {
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'today';
  return dueDate <= weekEnd ? 'thisWeek' : 'later';
}

export type GroupedTasks = Record<TaskGroup, ListedTask[]>;

/** Groups tasks by the local calendar, each group in due order. */
export function groupTasks(tasks: readonly ListedTask[], today: CalendarDate): GroupedTasks {
  const groups: GroupedTasks = { overdue: [], today: [], thisWeek: [], later: [] };
  const weekEnd = getWeekEnd(today);
  const datedTasks = tasks
    .map((task) => ({ task, dueDate: getDueDate(task), dueAt: task.dueAt ?? 0 }))
    .sort((left, right) => compareKeys(left.dueDate, right.dueDate) || left.dueAt - right.dueAt);
  for (const { task, dueDate } of datedTasks)
    groups[getTaskGroup(dueDate, today, weekEnd)].push(task);
  return groups;
}

export function getTaskTitle(task: ListedTask): string {
  if (task.source === 'dose') return `${formatCourseDose(task)} for ${task.tag}`;
  return task.title ?? `Recheck ${task.tag}`;
}

/** The drug of a dose, the body system of a recheck, or the animal of a manual task. */
export function getTaskSubject(task: ListedTask): string | null {
  const subject = task.drugName ?? task.bodySystem;
  return subject === null ? task.tag : capitalizeText(subject);
}

/** Negative for a task that is not due yet. */
export function countDaysLate(task: Task, today: CalendarDate): number {
  return countDaysBetween(getDueDate(task), today);
}

export function formatDue(task: Task, format: TimeFormat): string {
  if (task.dueAt === null) return formatWeekdayDate(getDueDate(task), format);
  return capitalizeText(formatRelativeDateTime(task.dueAt, format));
}
