import type { UseQueryResult } from '@tanstack/react-query';

import { changeAnimals, deleteAnimal, saveAnimal } from '@/actions/animals';
import { findAnimalRecord } from '@/db/animalRecords';
import { listPens, listRecentBreeds } from '@/db/animals';
import type { AnimalRecord } from '@/domain/animalRecord';

import { type Mutation, useAction, useRecordQuery } from './records';

export function useAnimalRecordQuery(animalId: string): UseQueryResult<AnimalRecord | null> {
  return useRecordQuery(['animal', animalId], (executor) => findAnimalRecord(executor, animalId));
}

export interface AnimalFormData {
  /** Null for a new animal. */
  record: AnimalRecord | null;
  pens: string[];
  breeds: string[];
}

export function useAnimalFormQuery(
  animalId: string | undefined,
): UseQueryResult<AnimalFormData | null> {
  return useRecordQuery(['animalForm', animalId], async (executor) => {
    const record = animalId ? await findAnimalRecord(executor, animalId) : null;
    if (animalId && !record) return null;
    return { record, pens: await listPens(executor), breeds: await listRecentBreeds(executor) };
  });
}

export function usePensQuery(): UseQueryResult<string[]> {
  return useRecordQuery(['pens'], listPens);
}

export function useSaveAnimalMutation(): Mutation<typeof saveAnimal> {
  return useAction(saveAnimal);
}

export function useDeleteAnimalMutation(): Mutation<typeof deleteAnimal> {
  return useAction(deleteAnimal);
}

export function useChangeAnimalsMutation(): Mutation<typeof changeAnimals> {
  return useAction(changeAnimals);
}
