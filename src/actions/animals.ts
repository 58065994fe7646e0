import {
  ANIMALS,
  applyAnimalChange,
  findDuplicateAnimal,
  findMeasuredAnimal,
  getInverseChanges,
  listPens,
} from '@/db/animals';
import type { SqlExecutor } from '@/db/database';
import { deleteRecord, requireRecord, saveRecord } from '@/db/table';
import { type Animal, type AnimalChange, isCulled, resolvePen } from '@/domain/animal';
import { DuplicateAnimalError } from '@/domain/errors';
import { type AnimalInput, getDatedFields } from '@/domain/forms/animalForm';
import { getIdentityKey } from '@/domain/text';

import type { ActionContext } from './context';
import { runPhotoWrite } from './photos';

async function assertUnique(transaction: SqlExecutor, animal: Animal): Promise<void> {
  // Constraint error codes differ by platform, so the duplicate is found by a query.
  const duplicate = await findDuplicateAnimal(transaction, animal);
  if (!duplicate) return;
  const field = getIdentityKey(duplicate.tag) === getIdentityKey(animal.tag) ? 'tag' : 'eid';
  throw new DuplicateAnimalError(field, { ...duplicate, isCulled: isCulled(duplicate) });
}

function writeAnimal(
  { database, clock, createUuid }: ActionContext,
  input: AnimalInput,
  animalId?: string,
): Promise<Animal> {
  return database.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const original = animalId
      ? requireRecord(await findMeasuredAnimal(transaction, animalId))
      : null;
    const animal: Animal = {
      ...(original ?? {
        id: createUuid(),
        isQuarantined: false,
        disposition: 'inHerd',
        createdAt: now,
      }),
      ...input,
      ...getDatedFields(input, original, now),
      penGroup: resolvePen(input.penGroup, await listPens(transaction)),
      updatedAt: now,
    };
    await assertUnique(transaction, animal);
    await saveRecord(transaction, ANIMALS, animal);
    return animal;
  });
}

export function saveAnimal(
  context: ActionContext,
  input: AnimalInput,
  original: Animal | null,
): Promise<Animal> {
  const { newPhotoUri } = input;
  if (newPhotoUri === null && input.photoFileName === (original?.photoFileName ?? null)) {
    return writeAnimal(context, input, original?.id);
  }
  return runPhotoWrite(context, async () => {
    const photoFileName = newPhotoUri && (await context.photoStore.savePhoto(newPhotoUri));
    return writeAnimal(context, { ...input, photoFileName }, original?.id);
  });
}

/** Foreign keys and triggers delete its cases, treatments, tasks and unsent reports. */
export function deleteAnimal(context: ActionContext, animalId: string): Promise<void> {
  return runPhotoWrite(context, () => deleteRecord(context.database, ANIMALS, animalId));
}

/** Resolves to the changes that undo it. */
export function changeAnimals(
  { database, clock }: ActionContext,
  changes: readonly AnimalChange[],
): Promise<AnimalChange[]> {
  return database.runTransaction(async (transaction) => {
    const inverseChanges: AnimalChange[] = [];
    for (const change of changes) {
      inverseChanges.push(...(await getInverseChanges(transaction, change)));
      await applyAnimalChange(transaction, change, clock.getNow());
    }
    return inverseChanges;
  });
}
