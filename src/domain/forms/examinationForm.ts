import { z } from 'zod';

import { createMeasurementSchema, createPastInstantSchema } from './fieldSchemas';
import {
  type Examination,
  getVitalUnit,
  type Hydration,
  VITAL_NAMES,
  type VitalName,
  VITALS,
} from '../examination';
import { type CalendarDate, getLocalDate } from '../time';
import { formatMeasurement, type Units } from '../units';

/** The vitals are text in the user's units. */
export interface ExaminationFormValues extends Record<VitalName, string> {
  at: number | null;
  hydration: Hydration | null;
  notes: string;
  nextRecheckOn: CalendarDate | null;
}

export interface ExaminationInput extends Omit<Examination, 'id' | 'caseId'> {
  nextRecheckOn: CalendarDate | null;
}

function mapVitals<Value>(getValue: (name: VitalName) => Value): Record<VitalName, Value> {
  return Object.fromEntries(VITAL_NAMES.map((name) => [name, getValue(name)])) as Record<
    VitalName,
    Value
  >;
}

export function getExaminationFormValues(
  original: Examination | null,
  nextRecheckOn: CalendarDate | null,
  units: Units,
): ExaminationFormValues {
  return {
    ...mapVitals((name) => formatMeasurement(original?.[name] ?? null, getVitalUnit(name, units))),
    at: original?.at ?? null,
    hydration: original?.hydration ?? null,
    notes: original?.notes ?? '',
    nextRecheckOn,
  };
}

export function createVitalSchema(
  name: VitalName,
  original: Examination | null,
  units: Units,
): z.ZodType<number | null> {
  return createMeasurementSchema(
    VITALS[name].possibleRange,
    getVitalUnit(name, units),
    original?.[name],
  );
}

function hasFinding(input: ExaminationInput): boolean {
  return [...VITAL_NAMES, 'hydration' as const, 'notes' as const].some(
    (field) => input[field] !== null,
  );
}

export function createExaminationFormSchema(
  original: Examination | null,
  units: Units,
  now: number,
): z.ZodType<ExaminationInput> {
  return z
    .object({
      ...mapVitals((name) => createVitalSchema(name, original, units)),
      at: createPastInstantSchema(now),
      hydration: z.custom<Hydration | null>(),
      notes: z.string().transform((text) => text.trim() || null),
      nextRecheckOn: z.string().nullable(),
    })
    .refine(hasFinding, { path: ['tempC'], message: 'Record at least one finding or a note' })
    .refine(
      ({ at, nextRecheckOn }) => nextRecheckOn === null || nextRecheckOn >= getLocalDate(at),
      {
        path: ['nextRecheckOn'],
        message: 'The recheck can’t be before this examination',
      },
    );
}
