import { ROUTES } from '@penside/contract';
import { z } from 'zod';

import { assessDraft, type Assessment, type FilledDraft } from './assessment';
import type { DosingContext } from './context';
import type { TreatmentDraft } from './draft';
import { WEIGHT_RANGE_KG } from '../animal';
import { DOSE_UNIT_TEXT, isDosedByWeight } from '../dose';
import {
  createMeasurementSchema,
  createPastInstantSchema,
  createRequiredNumberSchema,
  createRequiredTextSchema,
  createWholeNumberSchema,
  optionalTextSchema,
} from '../forms/fieldSchemas';
import { type Course, QUARTERS, type Treatment } from '../treatment';

const MAX_PERIOD_DAYS = 999;
const MAX_PERIOD_HOURS = 9999;
const MAX_COURSE_DOSES = 60;

export type TreatmentFields = Omit<Treatment, 'id' | 'courseId' | 'doseNumber' | 'calvedAt'>;

export interface TreatmentInput {
  doses: {
    fields: TreatmentFields;
    continuedCourseId: string | null;
    extendedDoseIds?: string[];
  }[];
  /** Started for each dose that does not continue a course. */
  newCourse: Pick<Course, 'doseCount' | 'intervalHours'> | null;
}

/** For a field that the form does not show for this drug. */
const hiddenFieldSchema = z.unknown().transform(() => null);

function createPositiveSchema(blankMessage: string): z.ZodType<number> {
  return createRequiredNumberSchema(z.number(blankMessage).positive('Must be more than 0'));
}

/** Whether the form needs a typed weight: for a group, only when some animal has none. */
export function needsWeight({ doseUnit }: FilledDraft, { patients }: DosingContext): boolean {
  return (
    isDosedByWeight(doseUnit) &&
    (patients.length <= 1 || patients.some((patient) => !patient.animal.latestWeight))
  );
}

export function createPeriodSchemas({ isNotMilked, isDryCow }: FilledDraft): {
  milkHours: z.ZodType<number | null>;
  minDryDays: z.ZodType<number | null>;
  meatDays: z.ZodType<number>;
} {
  const dayRange = { min: 0, max: MAX_PERIOD_DAYS };
  return {
    milkHours: isNotMilked
      ? hiddenFieldSchema
      : createWholeNumberSchema('Enter the milk hours. Blank is not 0.', {
          min: 0,
          max: MAX_PERIOD_HOURS,
        }),
    minDryDays:
      isDryCow && !isNotMilked
        ? createWholeNumberSchema('Enter the minimum dry days', dayRange)
        : hiddenFieldSchema,
    meatDays: createWholeNumberSchema('Enter the meat days. Blank is not 0.', dayRange),
  };
}

function createFilledSchema(
  assessment: Assessment,
  context: DosingContext,
): z.ZodType<TreatmentInput> {
  const { values, doses, questions, prefilledWeight } = assessment;
  const isTube = values.doseUnit === 'tube/quarter';
  const weightSchema = createMeasurementSchema(
    WEIGHT_RANGE_KG,
    context.settings.weightUnit,
    prefilledWeight?.value,
  );
  const doseSchema = createPositiveSchema('Enter the dose').refine(
    () => doses.every(({ volumeMl }) => volumeMl !== 0),
    'The volume is under 0.1 mL',
  );

  return z
    .object({
      drugName: createRequiredTextSchema('Choose or type the drug'),
      weight: needsWeight(values, context)
        ? weightSchema.pipe(z.number('Enter the weight'))
        : hiddenFieldSchema,
      dose: isTube ? createWholeNumberSchema('Enter the tubes', { min: 1, max: 4 }) : doseSchema,
      concentration: DOSE_UNIT_TEXT[values.doseUnit].concentration
        ? createPositiveSchema('Enter the strength')
        : hiddenFieldSchema,
      quarters: z.array(z.enum(QUARTERS)).min(isTube ? 1 : 0, 'Choose the quarters treated'),
      route: z.enum(ROUTES),
      site: optionalTextSchema,
      classAnswers: z
        .record(z.string(), z.boolean())
        .refine(
          (answers) => questions.every((question) => question in answers),
          'Answer this to check the label',
        ),
      ...createPeriodSchemas(values),
      givenAt: createPastInstantSchema(context.now),
      doseCount: createWholeNumberSchema('Enter the doses', { min: 1, max: MAX_COURSE_DOSES }),
      intervalHours:
        values.doseCount === '1'
          ? hiddenFieldSchema
          : createWholeNumberSchema('Enter the hours', { min: 1, max: MAX_PERIOD_HOURS }),
      lotNumber: optionalTextSchema,
      givenBy: optionalTextSchema,
    })
    .transform(({ weight: _weight, doseCount, intervalHours, ...commonFields }) => ({
      newCourse: doseCount > 1 && intervalHours !== null ? { doseCount, intervalHours } : null,
      doses: doses.flatMap(
        ({ patient, weightKg, volumeMl, continuedDose, labelCheck, extendedDoseIds }) => {
          if (patient === null) return [];
          const fields: TreatmentFields = {
            ...commonFields,
            animalId: patient.animal.id,
            caseId: values.caseId ?? continuedDose?.caseId ?? null,
            drugId: values.drugId,
            doseUnit: values.doseUnit,
            weightKg: isDosedByWeight(values.doseUnit) ? weightKg : null,
            volumeMl,
            isExtralabel: labelCheck.deviations.length > 0,
          };
          return { fields, extendedDoseIds, continuedCourseId: continuedDose?.courseId ?? null };
        },
      ),
    }));
}

/** Validates what the form shows, prefills included, and builds one dose for each patient. */
export function createTreatmentSchema(
  draft: TreatmentDraft,
  context: DosingContext,
): z.ZodType<TreatmentInput> {
  const assessment = assessDraft(draft, context);
  return z.preprocess(() => assessment.values, createFilledSchema(assessment, context));
}
