import { isCulled, type MeasuredAnimal, type Measurement } from '../animal';
import type { Case } from '../case';
import { findMax } from '../collections';
import { DAY_MS } from '../time';
import { getDrugKey, type TrackedTreatment, type Treatment } from '../treatment';

const ANSWER_RETENTION_DAYS = 7;

export interface Patient {
  animal: MeasuredAnimal;
  /** Newest first. */
  treatments: TrackedTreatment[];
  /** Newest first. */
  openCases: Case[];
}

type Dose = Pick<Treatment, 'drugId' | 'drugName' | 'quarters' | 'givenAt'>;

/** The animal's weight, or a different one that was typed for a later dose. */
export function getDosingWeight({
  animal: { latestWeight },
  treatments,
}: Patient): Measurement | null {
  const laterDoses = treatments.filter(
    ({ weightKg, givenAt }) => weightKg !== null && givenAt >= (latestWeight?.at ?? 0),
  );
  const weightKg = laterDoses[0]?.weightKg;
  if (!weightKg || weightKg === latestWeight?.value) return latestWeight;
  // A weight that was only carried from dose to dose keeps the date on which it was typed.
  const usedAt = laterDoses
    .filter((dose) => dose.weightKg === weightKg)
    .map(({ givenAt }) => givenAt);
  return { value: weightKg, at: Math.min(...usedAt) };
}

function findSameDrugDoses({ treatments }: Patient, dose: Dose): TrackedTreatment[] {
  const drugKey = getDrugKey(dose);
  return treatments.filter((treatment) => getDrugKey(treatment) === drugKey);
}

/** The latest dose of the unfinished course that dose continues, if there is one. */
export function findContinuedDose(patient: Patient, dose: Dose): TrackedTreatment | null {
  if (isCulled(patient.animal)) return null;
  const courseDoses = findSameDrugDoses(patient, dose).filter(
    ({ remainingDoseCount, quarters }) =>
      remainingDoseCount > 0 && quarters.every((quarter) => dose.quarters.includes(quarter)),
  );
  const latestDose = findMax(courseDoses, ({ givenAt }) => givenAt);
  return latestDose && latestDose.givenAt <= dose.givenAt ? latestDose : null;
}

/** The answers given for this drug and animal in the last week, so that a course asks once. */
export function getRememberedAnswers(patient: Patient, dose: Dose): Treatment['classAnswers'] {
  const recentDose = findSameDrugDoses(patient, dose).find(
    ({ givenAt }) => Math.abs(dose.givenAt - givenAt) <= ANSWER_RETENTION_DAYS * DAY_MS,
  );
  return recentDose?.classAnswers ?? {};
}
