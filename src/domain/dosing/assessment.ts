import type { Drug } from '@penside/contract';

import type { AnimalClass } from './animalClasses';
import { findDoseSeries } from './doseSeries';
import { formatPeriodInputs, type TreatmentDraft, UNTYPED_PERIODS } from './draft';
import { getLabelPeriods, type PeriodName, type Periods } from './label';
import { checkLabelUse, type DrugUse, type LabelCheck } from './labelCheck';
import { findContinuedDose, getDosingWeight, getRememberedAnswers, type Patient } from './patient';
import { getAgeMonths, type Measurement, WEIGHT_RANGE_KG } from '../animal';
import { formatDecimalInput, parseDecimal } from '../decimal';
import { calculateDoseVolumeMl } from '../dose';
import { createMeasurementSchema } from '../forms/fieldSchemas';
import type { Settings } from '../settings';
import { getLocalDate } from '../time';
import type { TrackedTreatment, Treatment } from '../treatment';
import { formatMeasurement } from '../units';

export interface DosingContext {
  /** Empty in the calculator until an animal is chosen; several for a group treatment. */
  patients: readonly Patient[];
  drugs: readonly Drug[];
  /** The treatment that is being edited. */
  original: Treatment | null;
  settings: Pick<Settings, 'weightUnit' | 'labelRegion'>;
  now: number;
}

/** A draft with every prefill applied: what the form shows and what is saved. */
export interface FilledDraft extends Omit<TreatmentDraft, PeriodName>, Record<PeriodName, string> {
  dose: string;
  weight: string;
  doseCount: string;
  isNotMilked: boolean;
}

export interface PatientDose {
  patient: Patient | null;
  weightKg: number | null;
  /** Null while the inputs are incomplete, and for tubes. */
  volumeMl: number | null;
  continuedDose: TrackedTreatment | null;
  labelCheck: LabelCheck;
}

export interface Assessment {
  drug: Drug | null;
  values: FilledDraft;
  prefilledWeight: Measurement | null;
  /** One for each patient, or one with no patient. */
  doses: PatientDose[];
  deviations: string[];
  questions: AnimalClass[];
  offersNotMilked: boolean;
  offersCourse: boolean;
}

const NO_LABEL_CHECK: LabelCheck = { deviations: [], questions: [], isProhibited: false };

export function getSolePatient({ patients }: Pick<DosingContext, 'patients'>): Patient | null {
  return patients.length === 1 ? (patients[0] ?? null) : null;
}

export function getOtherTreatments(
  patient: Patient | null,
  { original }: DosingContext,
): TrackedTreatment[] {
  return patient?.treatments.filter(({ id }) => id !== original?.id) ?? [];
}

function getPrefilledWeight(context: DosingContext): Measurement | null {
  const { original } = context;
  if (original?.weightKg) return { value: original.weightKg, at: original.givenAt };
  const patient = getSolePatient(context);
  return patient && getDosingWeight(patient);
}

/** An edit keeps the saved periods, and a new dose takes the label's, unless it leaves the label. */
function getPrefilledPeriods(
  drug: Drug | null,
  editedDose: Treatment | null,
  isExtralabel: boolean,
  { settings }: DosingContext,
): Periods {
  if (editedDose && (editedDose.isExtralabel || !isExtralabel)) return editedDose;
  const usesLabel = drug !== null && !isExtralabel && settings.labelRegion === 'US';
  return usesLabel ? getLabelPeriods(drug) : UNTYPED_PERIODS;
}

function assessDoses(
  drug: Drug | null,
  use: DrugUse,
  draft: TreatmentDraft,
  typedWeightKg: number | null,
  context: DosingContext,
): PatientDose[] {
  const dose = { ...draft, givenAt: use.givenAt };
  const givenOn = getLocalDate(use.givenAt);
  const isGroup = context.patients.length > 1;

  return (context.patients.length > 0 ? context.patients : [null]).map((patient) => {
    const weightKg = (isGroup && patient && getDosingWeight(patient)?.value) || typedWeightKg;
    const continuedDose = patient && !context.original ? findContinuedDose(patient, dose) : null;
    const volumeMl = calculateDoseVolumeMl({ ...use, weightKg });
    if (drug === null)
      return { patient, weightKg, volumeMl, continuedDose, labelCheck: NO_LABEL_CHECK };

    const profile = patient && {
      sex: patient.animal.sex,
      ageMonths: getAgeMonths(patient.animal, givenOn),
      weightKg,
    };
    const series = findDoseSeries(drug, dose, getOtherTreatments(patient, context));
    const patientUse = continuedDose
      ? { ...use, plannedDoseCount: 1, plannedIntervalHours: null }
      : use;
    return {
      patient,
      weightKg,
      volumeMl,
      continuedDose,
      labelCheck: checkLabelUse(drug, patientUse, series, profile),
    };
  });
}

/** Applies the prefills to draft, computes each volume and compares the use with the label. */
export function assessDraft(draft: TreatmentDraft, context: DosingContext): Assessment {
  const { patients, original, settings } = context;
  const drug = context.drugs.find(({ id }) => id === draft.drugId) ?? null;
  const timedDraft = { ...draft, givenAt: draft.givenAt ?? context.now };
  const solePatient = getSolePatient(context);

  const isFirstDose =
    drug !== null &&
    patients.every(
      (patient) =>
        findDoseSeries(drug, timedDraft, getOtherTreatments(patient, context)).earlierDoses
          .length === 0,
    );
  const dose =
    draft.dose ??
    formatDecimalInput((isFirstDose && drug.dose.loading) || (drug?.dose.max ?? null));
  const offersCourse =
    original === null && !(solePatient && findContinuedDose(solePatient, timedDraft));
  const doseCount = offersCourse
    ? (draft.doseCount ?? String((isFirstDose && drug.doseCountMin) || 1))
    : '1';
  const prefilledWeight = getPrefilledWeight(context);
  const weight =
    draft.weight ?? formatMeasurement(prefilledWeight?.value ?? null, settings.weightUnit);
  const classAnswers = {
    ...(solePatient && getRememberedAnswers(solePatient, timedDraft)),
    ...draft.classAnswers,
  };

  const plannedDoseCount = parseDecimal(doseCount) ?? 1;
  const use: DrugUse = {
    ...timedDraft,
    dose: parseDecimal(dose),
    concentration: parseDecimal(draft.concentration),
    classAnswers,
    plannedDoseCount,
    plannedIntervalHours: plannedDoseCount > 1 ? parseDecimal(draft.intervalHours) : null,
  };
  const weightSchema = createMeasurementSchema(
    WEIGHT_RANGE_KG,
    settings.weightUnit,
    prefilledWeight?.value,
  );
  const doses = assessDoses(drug, use, draft, weightSchema.safeParse(weight).data ?? null, context);
  const deviations = [...new Set(doses.flatMap(({ labelCheck }) => labelCheck.deviations))];
  const questions = [...new Set(doses.flatMap(({ labelCheck }) => labelCheck.questions))];

  const editedDose =
    original?.drugId === draft.drugId && original.drugName === draft.drugName ? original : null;
  const prefill = formatPeriodInputs(
    getPrefilledPeriods(drug, editedDose, deviations.length > 0, context),
  );
  const offersNotMilked =
    editedDose?.milkHours === null || (drug !== null && getLabelPeriods(drug).milkHours === null);
  const isAllMale = patients.length > 0 && patients.every(({ animal }) => animal.sex !== 'F');
  const isNotMilked =
    offersNotMilked &&
    (draft.isNotMilked ?? (editedDose ? editedDose.milkHours === null : isAllMale));

  const values: FilledDraft = {
    ...draft,
    dose,
    doseCount,
    weight,
    classAnswers,
    isNotMilked,
    milkHours: isNotMilked ? '' : (draft.milkHours ?? prefill.milkHours),
    minDryDays: draft.minDryDays ?? prefill.minDryDays,
    meatDays: draft.meatDays ?? prefill.meatDays,
  };
  return {
    drug,
    values,
    prefilledWeight,
    doses,
    deviations,
    questions,
    offersNotMilked,
    offersCourse,
  };
}
