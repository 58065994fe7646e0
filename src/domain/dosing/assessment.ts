import type { Drug } from '@penside/contract';

import { type Measurement, WEIGHT_RANGE_KG } from '../animal';
import { formatDecimalInput, parseDecimal } from '../decimal';
import { createMeasurementSchema } from '../forms/fieldSchemas';
import { formatMeasurement } from '../units';
import type { AnimalClass } from './animalClasses';
import { type DosingContext, getOtherTreatments, getSolePatient } from './context';
import { findDoseSeries } from './doseSeries';
import type { TreatmentDraft } from './draft';
import type { DrugUse } from './labelCheck';
import { findContinuedDose, getDosingWeight, getRememberedAnswers } from './patient';
import { assessPatientDose, type PatientDose } from './patientDose';
import { type FilledPeriods, fillPeriods } from './periodPrefill';

/** A draft with every prefill applied: what the form shows and what is saved. */
export interface FilledDraft extends Omit<TreatmentDraft, keyof FilledPeriods>, FilledPeriods {
  dose: string;
  weight: string;
  doseCount: string;
}

export interface Assessment {
  drug: Drug | null;
  values: FilledDraft;
  prefilledWeight: Measurement | null;
  /** One for each patient, or one with no patient. */
  doses: PatientDose[];
  deviations: string[];
  questions: AnimalClass[];
  offersCourse: boolean;
  /** Some animals of the group need the loading dose and others have had it. */
  hasMixedLoading: boolean;
}

function getPrefilledWeight(context: DosingContext): Measurement | null {
  const { original } = context;
  if (original?.weightKg) return { value: original.weightKg, at: original.givenAt };
  const patient = getSolePatient(context);
  return patient && getDosingWeight(patient);
}

/** A first dose takes the loading dose and starts the label's shortest course. */
function getLabelDefaults(
  drug: Drug | null,
  dose: Pick<DrugUse, 'givenAt' | 'quarters'>,
  context: DosingContext,
): { dose: number | null; doseCount: number; hasMixedLoading: boolean } {
  if (drug === null) return { dose: null, doseCount: 1, hasMixedLoading: false };
  const repeatCount = context.patients.filter(
    (patient) =>
      findDoseSeries(drug, dose, getOtherTreatments(patient, context)).earlierDoses.length > 0,
  ).length;
  const { loading, max } = drug.dose;
  if (repeatCount === 0)
    return { dose: loading ?? max, doseCount: drug.doseCountMin ?? 1, hasMixedLoading: false };
  const hasMixedLoading = loading !== null && repeatCount < context.patients.length;
  return { dose: hasMixedLoading ? null : max, doseCount: 1, hasMixedLoading };
}

/** Applies the prefills to draft, computes each volume and compares the use with the label. */
export function assessDraft(draft: TreatmentDraft, context: DosingContext): Assessment {
  const { patients, original, settings } = context;
  const drug = context.drugs.find(({ id }) => id === draft.drugId) ?? null;
  const timedDraft = { ...draft, givenAt: draft.givenAt ?? context.now };
  const solePatient = getSolePatient(context);

  const { hasMixedLoading, ...defaults } = getLabelDefaults(drug, timedDraft, context);
  const dose = draft.dose ?? formatDecimalInput(defaults.dose);
  const offersCourse =
    original === null && !(solePatient && findContinuedDose(solePatient, timedDraft));
  const doseCount = offersCourse ? (draft.doseCount ?? String(defaults.doseCount)) : '1';
  const prefilledWeight = getPrefilledWeight(context);
  const weight =
    draft.weight ?? formatMeasurement(prefilledWeight?.value ?? null, settings.weightUnit);
  const classAnswers = {
    ...(solePatient && getRememberedAnswers(solePatient, timedDraft)),
    ...draft.classAnswers,
  };

  const courseDoseCount = parseDecimal(doseCount) ?? 1;
  const weightSchema = createMeasurementSchema(
    WEIGHT_RANGE_KG,
    settings.weightUnit,
    prefilledWeight?.value,
  );
  const use: DrugUse = {
    ...timedDraft,
    classAnswers,
    dose: parseDecimal(dose),
    concentration: parseDecimal(draft.concentration),
    weightKg: weightSchema.safeParse(weight).data ?? null,
    addedDoseCount: courseDoseCount,
    courseDoseCount,
    courseIntervalHours: courseDoseCount > 1 ? parseDecimal(draft.intervalHours) : null,
  };
  const doses = (patients.length > 0 ? patients : [null]).map((patient) =>
    assessPatientDose(patient, drug, use, context),
  );
  const deviations = [...new Set(doses.flatMap(({ labelCheck }) => labelCheck.deviations))];
  const questions = [...new Set(doses.flatMap(({ labelCheck }) => labelCheck.questions))];
  const values = {
    ...draft,
    dose,
    doseCount,
    weight,
    classAnswers,
    ...fillPeriods(draft, drug, deviations, context),
  };
  return {
    drug,
    values,
    prefilledWeight,
    doses,
    deviations,
    questions,
    offersCourse,
    hasMixedLoading,
  };
}
