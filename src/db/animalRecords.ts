import { type AnimalRecord, type CaseRecord, getCaseRecord } from '@/domain/animalRecord';
import { isCaseOpen } from '@/domain/case';
import { groupBy } from '@/domain/collections';
import type { Patient } from '@/domain/dosing/patient';

import { findMeasuredAnimal, listMeasuredAnimals } from './animals';
import { CASES, listAnimalCases } from './cases';
import type { SqlExecutor } from './database';
import { listAnimalExaminations } from './examinations';
import { findRecord } from './table';
import { listOpenAnimalTasks } from './tasks';
import { listAnimalTreatments } from './treatments';

export async function findAnimalRecord(
  executor: SqlExecutor,
  animalId: string,
): Promise<AnimalRecord | null> {
  const animal = await findMeasuredAnimal(executor, animalId);
  if (!animal) return null;
  return {
    animal,
    cases: await listAnimalCases(executor, [animalId]),
    examinations: await listAnimalExaminations(executor, [animalId]),
    treatments: await listAnimalTreatments(executor, [animalId]),
    openTasks: await listOpenAnimalTasks(executor, animalId),
  };
}

export async function findCaseRecord(
  executor: SqlExecutor,
  caseId: string,
): Promise<CaseRecord | null> {
  const clinicalCase = await findRecord(executor, CASES, caseId);
  const animalRecord = clinicalCase && (await findAnimalRecord(executor, clinicalCase.animalId));
  return clinicalCase && animalRecord && getCaseRecord(animalRecord, clinicalCase);
}

/** In tag order. */
export async function listPatients(
  executor: SqlExecutor,
  animalIds: readonly string[],
): Promise<Patient[]> {
  const animals = await listMeasuredAnimals(executor, animalIds);
  const cases = groupBy(await listAnimalCases(executor, animalIds), ({ animalId }) => animalId);
  const treatments = groupBy(
    await listAnimalTreatments(executor, animalIds),
    ({ animalId }) => animalId,
  );
  return animals.map((animal) => ({
    animal,
    treatments: treatments.get(animal.id) ?? [],
    openCases: cases.get(animal.id)?.filter(isCaseOpen) ?? [],
  }));
}
