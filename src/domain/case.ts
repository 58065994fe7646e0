import { CASE_SYSTEMS, type CaseSystem, severitySchema } from '@penside/contract';
import { z } from 'zod';

import { idSchema } from './animal';
import { capitalizeText } from './text';
import { calendarDateSchema, instantSchema } from './time';

export const OUTCOMES = ['recovered', 'chronic', 'culled', 'died'] as const;

/** A case is open while closedAt is null. Its recheck date is that of its open recheck task. */
export const caseSchema = z
  .object({
    id: idSchema,
    animalId: idSchema,
    presentedOn: calendarDateSchema,
    bodySystem: z.enum(CASE_SYSTEMS),
    signs: z.array(z.string()),
    severity: severitySchema,
    /** A draft while the case is open. */
    finalDiagnosis: z.string().nullable(),
    outcome: z.enum(OUTCOMES).nullable(),
    closedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .refine(
    ({ closedAt, finalDiagnosis, outcome }) =>
      closedAt === null || (finalDiagnosis !== null && outcome !== null),
    { path: ['closedAt'] },
  );
export type Case = z.infer<typeof caseSchema>;

export function isCaseOpen({ closedAt }: Pick<Case, 'closedAt'>): boolean {
  return closedAt === null;
}

/** The final diagnosis of a closed case, and the body system of an open one. */
export function getCaseTitle(clinicalCase: Case): string {
  const diagnosis = isCaseOpen(clinicalCase) ? null : clinicalCase.finalDiagnosis;
  return diagnosis ?? capitalizeText(clinicalCase.bodySystem);
}

export const SIGNS_BY_SYSTEM: Record<CaseSystem, string[]> = {
  respiratory: [
    'Cough',
    'Nasal discharge',
    'Labored breathing',
    'Fever',
    'Drooped ears',
    'Off feed',
    'Dull',
  ],
  digestive: [
    'Diarrhea',
    'Bloat',
    'Off feed',
    'Ping',
    'Scant feces',
    'Abdominal pain',
    'Milk drop',
  ],
  reproductive: [
    'Foul discharge',
    'Retained placenta',
    'Straining',
    'Fever',
    'Not cycling',
    'Abortion',
    'Prolapse',
  ],
  lameness: [
    'Lame in front',
    'Lame behind',
    'Swollen foot',
    'Swollen joint',
    'Hoof lesion',
    'Foul odor',
    'Not bearing weight',
  ],
  mastitis: [
    'Clots in milk',
    'Watery milk',
    'Swollen quarter',
    'Hard quarter',
    'High cell count',
    'Fever',
    'Milk drop',
  ],
  metabolic: [
    'Down',
    'Cold ears',
    'Tremors',
    'Ketone breath',
    'Staggering',
    'Off feed',
    'Milk drop',
  ],
  parasitic: [
    'Weight loss',
    'Diarrhea',
    'Rough coat',
    'Itching',
    'Bottle jaw',
    'Pale membranes',
    'Cough',
  ],
  other: ['Eye discharge', 'Cloudy eye', 'Wound', 'Swelling', 'Skin lesions', 'Fever', 'Off feed'],
};
