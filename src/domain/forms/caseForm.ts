import { CASE_SYSTEMS, type CaseSystem, SEVERITIES, type Severity } from '@penside/contract';
import { z } from 'zod';

import { createPastDateSchema, createRequiredTextSchema } from './fieldSchemas';
import { type Case, OUTCOMES } from '../case';
import { collapseWhitespace } from '../text';
import type { CalendarDate } from '../time';

interface CaseFormValues {
  presentedOn: CalendarDate;
  bodySystem: CaseSystem | null;
  signs: string[];
  /** Free text; commas separate signs. */
  otherSigns: string;
  severity: Severity | null;
  recheckOn: CalendarDate | null;
}

export interface CaseInput extends Pick<Case, 'presentedOn' | 'bodySystem' | 'signs' | 'severity'> {
  recheckOn: CalendarDate | null;
}

export function getCaseFormValues(original: CaseInput | null, today: CalendarDate): CaseFormValues {
  return {
    presentedOn: original?.presentedOn ?? today,
    bodySystem: original?.bodySystem ?? null,
    signs: original?.signs ?? [],
    otherSigns: '',
    severity: original?.severity ?? null,
    recheckOn: original?.recheckOn ?? null,
  };
}

function splitSigns(text: string): string[] {
  // A comma before a digit is a decimal comma.
  return text
    .split(/,(?!\d)/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

export function createCaseFormSchema(now: number): z.ZodType<CaseInput> {
  return z
    .object({
      presentedOn: createPastDateSchema(now),
      bodySystem: z.enum(CASE_SYSTEMS, 'Choose a body system'),
      signs: z.array(z.string()),
      otherSigns: z.string().transform(splitSigns),
      severity: z.enum(SEVERITIES, 'Choose a severity'),
      recheckOn: z.string().nullable(),
    })
    .refine(({ presentedOn, recheckOn }) => recheckOn === null || recheckOn >= presentedOn, {
      path: ['recheckOn'],
      message: 'The recheck can’t be before the case was seen',
    })
    .transform(({ signs, otherSigns, ...fields }) => ({
      ...fields,
      signs: [...new Set([...signs, ...otherSigns])],
    }));
}

export const closeCaseFormSchema = z.object({
  finalDiagnosis: createRequiredTextSchema('Choose or type the final diagnosis'),
  outcome: z.enum(OUTCOMES, 'Choose an outcome'),
});
export type CaseConclusion = z.infer<typeof closeCaseFormSchema>;
