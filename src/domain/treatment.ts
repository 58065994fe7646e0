import { DOSE_UNITS, ROUTES } from '@penside/contract';
import { z } from 'zod';

import { idSchema, weightKgSchema } from './animal';
import { DOSE_UNIT_TEXT } from './dose';
import { formatCount, getIdentityKey } from './text';
import { instantSchema } from './time';

export const QUARTERS = ['LF', 'RF', 'LR', 'RR'] as const;
export type Quarter = (typeof QUARTERS)[number];
export const QUARTER_LABELS: Record<Quarter, string> = {
  LF: 'Left front',
  RF: 'Right front',
  LR: 'Left rear',
  RR: 'Right rear',
};

const periodSchema = z.int().nonnegative().max(100_000);

/** A treatment stores its own copy of every figure, so a formulary change never rewrites it. */
export const treatmentSchema = z
  .object({
    id: idSchema,
    animalId: idSchema,
    /** Null for a routine treatment. */
    caseId: idSchema.nullable(),
    courseId: idSchema.nullable(),
    doseNumber: z.int().positive().nullable(),
    /** The formulary regimen, or null for a free-text drug. */
    drugId: idSchema.nullable(),
    drugName: z.string().min(1),
    doseUnit: z.enum(DOSE_UNITS),
    dose: z.number().positive(),
    concentration: z.number().positive().nullable(),
    weightKg: weightKgSchema.nullable(),
    /** Null for tubes. */
    volumeMl: z.number().min(0.1).nullable(),
    quarters: z.array(z.enum(QUARTERS)),
    route: z.enum(ROUTES),
    site: z.string().nullable(),
    givenAt: instantSchema,
    /** Null when no milk time is established and the animal was marked "Not milked for sale". */
    milkHours: periodSchema.nullable(),
    /** Set for a dry-cow tube, whose milkHours run from calvedAt or the end of this period. */
    minDryDays: periodSchema.nullable(),
    calvedAt: instantSchema.nullable(),
    meatDays: periodSchema,
    isExtralabel: z.boolean(),
    /** The user's answers about the animal classes that the label excludes. */
    classAnswers: z.record(z.string(), z.boolean()),
    lotNumber: z.string().nullable(),
    givenBy: z.string().nullable(),
  })
  .refine(({ courseId, doseNumber }) => (courseId === null) === (doseNumber === null), {
    path: ['doseNumber'],
  })
  .refine(({ calvedAt, givenAt }) => calvedAt === null || calvedAt > givenAt, {
    path: ['calvedAt'],
  });
export type Treatment = z.infer<typeof treatmentSchema>;

export const courseSchema = z.object({
  id: idSchema,
  animalId: idSchema,
  doseCount: z.int().min(2),
  intervalHours: z.int().positive(),
});
export type Course = z.infer<typeof courseSchema>;

/** A treatment with the state of its course. */
export interface TrackedTreatment extends Treatment {
  courseDoseCount: number | null;
  courseIntervalHours: number | null;
  /** The open dose tasks of the course; 0 outside a course. */
  remainingDoseCount: number;
}

/** Treatments with equal keys are doses of the same regimen or the same free-text drug. */
export function getDrugKey({ drugId, drugName }: Pick<Treatment, 'drugId' | 'drugName'>): string {
  return drugId === null ? `text:${getIdentityKey(drugName)}` : `formulary:${drugId}`;
}

/** The calving of original, if it still follows the dry-cow tube after the edit. */
export function getRetainedCalving(
  { calvedAt }: Treatment,
  edit: Pick<Treatment, 'givenAt' | 'minDryDays'>,
): number | null {
  return calvedAt !== null && edit.minDryDays !== null && calvedAt > edit.givenAt ? calvedAt : null;
}

export function formatVolume(volumeMl: number): string {
  return `${volumeMl.toFixed(1)} mL`;
}

/** "19.8 mL" or "4 tubes" */
export function formatQuantity({
  volumeMl,
  dose,
  quarters,
}: Pick<Treatment, 'volumeMl' | 'dose' | 'quarters'>): string {
  return volumeMl === null ? formatCount(dose * quarters.length, 'tube') : formatVolume(volumeMl);
}

/** "2.2 mg/kg" */
export function formatDose({ dose, doseUnit }: Pick<Treatment, 'dose' | 'doseUnit'>): string {
  return `${dose} ${DOSE_UNIT_TEXT[doseUnit].dose}`;
}

/** "SC, Neck" or "intramammary, LF, RR" */
export function formatRouteAndSite({ route, site, quarters }: Treatment): string {
  return [route, site, ...quarters].filter(Boolean).join(', ');
}

export function formatCourseDose({
  doseNumber,
  courseDoseCount,
}: Pick<TrackedTreatment, 'doseNumber' | 'courseDoseCount'>): string | null {
  return doseNumber === null ? null : `Dose ${doseNumber} of ${courseDoseCount}`;
}
