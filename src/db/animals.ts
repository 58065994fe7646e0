import {
  type Animal,
  type AnimalChange,
  animalSchema,
  type MeasuredAnimal,
  type Measurement,
} from '@/domain/animal';
import { findMax, groupBy } from '@/domain/collections';
import { getSearchKeys } from '@/domain/herd/searchKeys';
import { getIdentityKey, getNaturalSortKey } from '@/domain/text';

import { getScalar, getValues, IN_JSON_ARRAY, type SqlExecutor } from './database';
import { listAnimalExaminations } from './examinations';
import { selectRecords, type Table } from './table';

const RECENT_ANIMAL_COUNT = 5;
const BREED_SAMPLE_SIZE = 500;

export const ANIMALS: Table<Animal> = {
  name: 'animals',
  schema: animalSchema,
  booleanFields: ['isQuarantined'],
  getKeyColumns: (animal) => ({
    tagIdentityKey: getIdentityKey(animal.tag),
    tagSortKey: getNaturalSortKey(animal.tag),
    ...getSearchKeys(animal),
  }),
};

export function listAnimals(executor: SqlExecutor, ids: readonly string[]): Promise<Animal[]> {
  return selectRecords(executor, ANIMALS, `WHERE id ${IN_JSON_ARRAY} ORDER BY tagSortKey`, [
    JSON.stringify(ids),
  ]);
}

function findNewest(candidates: { value: number | null; at: number | null }[]): Measurement | null {
  const measurements = candidates.filter(
    (candidate): candidate is Measurement => candidate.value !== null,
  );
  return findMax(measurements, ({ at }) => at) ?? null;
}

export async function listMeasuredAnimals(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<MeasuredAnimal[]> {
  const animals = await listAnimals(executor, ids);
  const examinationsByAnimal = groupBy(
    await listAnimalExaminations(executor, ids),
    ({ animalId }) => animalId,
  );
  return animals.map((animal) => {
    const examinations = examinationsByAnimal.get(animal.id) ?? [];
    return {
      ...animal,
      latestWeight: findNewest([
        { value: animal.weightKg, at: animal.weightAt },
        ...examinations.map(({ weightKg, at }) => ({ value: weightKg, at })),
      ]),
      latestBcs: findNewest([
        { value: animal.bcs, at: animal.bcsAt },
        ...examinations.map(({ bcs, at }) => ({ value: bcs, at })),
      ]),
    };
  });
}

export async function findMeasuredAnimal(
  executor: SqlExecutor,
  id: string,
): Promise<MeasuredAnimal | null> {
  const [animal] = await listMeasuredAnimals(executor, [id]);
  return animal ?? null;
}

/** Another animal with the tag or the EID of animal. */
export async function findDuplicateAnimal(
  executor: SqlExecutor,
  { id, tag, eid }: Animal,
): Promise<Animal | null> {
  const [duplicate] = await selectRecords(
    executor,
    ANIMALS,
    'WHERE (tagIdentityKey = ? OR eid = ?) AND id <> ?',
    [getIdentityKey(tag), eid, id],
  );
  return duplicate ?? null;
}

export function listQuarantinedAnimals(executor: SqlExecutor): Promise<Animal[]> {
  return selectRecords(
    executor,
    ANIMALS,
    "WHERE isQuarantined = 1 AND disposition = 'inHerd' ORDER BY tagSortKey",
  );
}

export async function hasAnimals(executor: SqlExecutor): Promise<boolean> {
  return (await getScalar(executor, 'SELECT EXISTS (SELECT 1 FROM animals) AS value')) === 1;
}

/** Most recently used first. */
export function listPens(executor: SqlExecutor): Promise<string[]> {
  return getValues(
    executor,
    'SELECT penGroup AS value FROM animals GROUP BY penGroup ORDER BY max(updatedAt) DESC',
  );
}

export function listRecentBreeds(executor: SqlExecutor): Promise<string[]> {
  return getValues(
    executor,
    `SELECT DISTINCT breed AS value
     FROM (SELECT breed FROM animals ORDER BY updatedAt DESC LIMIT ${BREED_SAMPLE_SIZE})
     WHERE breed IS NOT NULL`,
  );
}

export function listRecentAnimalIds(executor: SqlExecutor): Promise<string[]> {
  return getValues(
    executor,
    `SELECT id AS value FROM animals WHERE disposition = 'inHerd'
     ORDER BY updatedAt DESC LIMIT ${RECENT_ANIMAL_COUNT}`,
  );
}

export function listPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  return getValues(
    executor,
    'SELECT DISTINCT photoFileName AS value FROM animals WHERE photoFileName IS NOT NULL',
  );
}

/** Moves the animal to the top of the picker's recent animals. */
export async function markAnimalUpdated(
  executor: SqlExecutor,
  id: string,
  now: number,
): Promise<void> {
  await executor.run('UPDATE animals SET updatedAt = ? WHERE id = ?', [now, id]);
}

export async function applyAnimalChange(
  executor: SqlExecutor,
  { field, value, animalIds }: AnimalChange,
  now: number,
): Promise<void> {
  const sqlValue = typeof value === 'boolean' ? Number(value) : value;
  await executor.run(`UPDATE animals SET ${field} = ?, updatedAt = ? WHERE id ${IN_JSON_ARRAY}`, [
    sqlValue,
    now,
    JSON.stringify(animalIds),
  ]);
}

/** The changes that would restore the field of change to its present values. */
export async function getInverseChanges(
  executor: SqlExecutor,
  { field, animalIds }: AnimalChange,
): Promise<AnimalChange[]> {
  const rows = await executor.getAll<{ storedValue: string | number; idsJson: string }>(
    `SELECT ${field} AS storedValue, json_group_array(id) AS idsJson
     FROM animals WHERE id ${IN_JSON_ARRAY} GROUP BY storedValue`,
    [JSON.stringify(animalIds)],
  );
  return rows.map(({ storedValue, idsJson }) => {
    const value = field === 'isQuarantined' ? storedValue === 1 : storedValue;
    return { field, value, animalIds: JSON.parse(idsJson) as string[] } as AnimalChange;
  });
}
