import { z } from 'zod';

import { animalSchema } from '../animal';
import { caseSchema } from '../case';
import { drillAttemptSchema } from '../drill';
import { examinationSchema } from '../examination';
import { preferencesSchema } from '../settings';
import { storedReportSchema } from '../signal';
import { taskSchema } from '../task';
import { instantSchema } from '../time';
import { courseSchema, treatmentSchema } from '../treatment';

export const BACKUP_FORMAT = 'penside-backup';
export const BACKUP_VERSION = 1;

/** In file order: a record follows those that it refers to. */
export const RECORD_TYPES = [
  'animal',
  'case',
  'examination',
  'course',
  'treatment',
  'task',
  'report',
  'drillAttempt',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export const COUNTED_TYPES = ['photo', ...RECORD_TYPES] as const;
export type BackupCounts = Record<(typeof COUNTED_TYPES)[number], number>;

export function createEmptyCounts(): BackupCounts {
  return Object.fromEntries(COUNTED_TYPES.map((type) => [type, 0])) as BackupCounts;
}

/** Every line is `{ "type": ..., "data": ... }`, and the types come in this order. */
export const LINE_TYPES = ['header', 'settings', ...COUNTED_TYPES, 'end'] as const;
type LineType = (typeof LINE_TYPES)[number];

export const LINE_SCHEMAS = {
  header: z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.int().positive(),
    createdAt: instantSchema,
    appVersion: z.string(),
  }),
  settings: preferencesSchema,
  photo: z.object({ fileName: z.string(), base64: z.string().regex(/^[A-Za-z0-9+/]+={0,2}$/) }),
  animal: animalSchema,
  case: caseSchema,
  examination: examinationSchema,
  course: courseSchema,
  treatment: treatmentSchema,
  task: taskSchema,
  report: storedReportSchema,
  drillAttempt: drillAttemptSchema,
  end: z.record(z.enum(COUNTED_TYPES), z.int()),
} satisfies Record<LineType, z.ZodType>;

export type BackupLine = {
  [Type in LineType]: { type: Type; data: z.infer<(typeof LINE_SCHEMAS)[Type]> };
}[LineType];

export function formatBackupLine(type: LineType, data: unknown): string {
  return `${JSON.stringify({ type, data })}\n`;
}
