import { z } from 'zod';

import { severitySchema } from './clinical';
import { findDiagnosis } from './diagnosis';
import { districtSchema } from './district';
import { isoWeekSchema } from './isoWeek';

export const BOARD_WEEK_COUNT = 8;
/** A diagnosis with fewer reports than this in a view of the board is absent from that view. */
export const MIN_BOARD_REPORT_COUNT = 5;
const FIRST_REPORT_WEEK = '2020-W01';

/** Parsing replaces a synonym with its catalog name. */
export const signalReportSchema = z.strictObject({
  district: districtSchema,
  diagnosis: z
    .string()
    .refine((text) => findDiagnosis(text) !== undefined, 'must be in the diagnosis catalog')
    .overwrite((text) => findDiagnosis(text)?.name ?? text)
    .describe('A name or synonym from the diagnosis catalog, in any case.'),
  isoWeek: isoWeekSchema.refine(
    (isoWeek) => isoWeek >= FIRST_REPORT_WEEK,
    `must not be before ${FIRST_REPORT_WEEK}`,
  ),
  severity: severitySchema,
});
export type SignalReport = z.infer<typeof signalReportSchema>;

const countSchema = z.int().nonnegative();

const boardDiagnosisSchema = z.object({
  // Not checked against the catalog: a newer server can know more diagnoses than the app.
  diagnosis: z.string().min(1),
  weeklyCounts: z.array(countSchema).length(BOARD_WEEK_COUNT),
  severityCounts: z
    .object({ mild: countSchema, moderate: countSchema, severe: countSchema })
    .optional()
    .describe('Absent in a district view.'),
});
export type BoardDiagnosis = z.infer<typeof boardDiagnosisSchema>;

export const boardSchema = z.object({
  generatedAt: z.iso.datetime(),
  weeks: z.array(isoWeekSchema).length(BOARD_WEEK_COUNT).describe('The last is the current week.'),
  diagnoses: z.array(boardDiagnosisSchema),
});
export type Board = z.infer<typeof boardSchema>;
