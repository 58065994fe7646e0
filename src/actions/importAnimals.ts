import { ANIMALS, listAnimals } from '@/db/animals';
import { insertRecords, saveRecords } from '@/db/table';
import { type Animal, type Disposition, UNASSIGNED_PEN } from '@/domain/animal';
import { splitIntoBatches } from '@/domain/collections';
import type { ImportedAnimal, ImportPlan } from '@/domain/herdImport';
import { createProgressCounter, type ProgressListener } from '@/domain/progress';
import { type CalendarDate, getLocalDate, getLocalDayStart } from '@/domain/time';

import type { ActionContext } from './context';

const PROGRESS_BATCH_SIZE = 1000;

/** A measurement is dated by the file, or else by the import. */
function getMeasuredAt(
  value: number | null,
  date: CalendarDate | null,
  now: number,
): number | null {
  if (value === null) return null;
  return date === null ? now : getLocalDayStart(date);
}

function getDisposition({ died, culled }: ImportedAnimal): Disposition {
  if (died) return 'died';
  return culled ? 'culled' : 'inHerd';
}

function createAnimal(imported: ImportedAnimal, id: string, now: number): Animal {
  if (imported.sex === null) throw new TypeError(`sex of row ${imported.rowNumber} is unresolved`);
  return {
    ...imported,
    id,
    sex: imported.sex,
    ageEnteredOn: imported.approxAgeMonths === null ? null : getLocalDate(now),
    weightAt: getMeasuredAt(imported.weightKg, imported.weightDate, now),
    bcsAt: getMeasuredAt(imported.bcs, imported.bcsDate, now),
    photoFileName: null,
    isQuarantined: imported.quarantine,
    disposition: getDisposition(imported),
    createdAt: now,
    updatedAt: now,
  };
}

/** An empty cell, or a weight older than the stored one, changes nothing. */
function updatePenAndWeight(
  animal: Animal,
  { penGroup, weightKg, weightDate }: ImportedAnimal,
  now: number,
): Animal {
  const weightAt = getMeasuredAt(weightKg, weightDate, now);
  const hasNewerWeight = weightAt !== null && weightAt >= (animal.weightAt ?? 0);
  return {
    ...animal,
    ...(penGroup !== UNASSIGNED_PEN && { penGroup }),
    ...(hasNewerWeight && { weightKg, weightAt }),
    updatedAt: now,
  };
}

/** Adds plan.newAnimals, and updates the pen and weight of plan.registeredAnimals. */
export function importAnimals(
  { database, clock, createUuid }: ActionContext,
  { newAnimals, registeredAnimals }: Pick<ImportPlan, 'newAnimals' | 'registeredAnimals'>,
  onProgress: ProgressListener,
): Promise<void> {
  const now = clock.getNow();
  const addProgress = createProgressCounter(
    newAnimals.length + registeredAnimals.length,
    onProgress,
  );

  return database.runTransaction(async (transaction) => {
    for (const batch of splitIntoBatches(newAnimals, PROGRESS_BATCH_SIZE)) {
      await insertRecords(
        transaction,
        ANIMALS,
        batch.map((imported) => createAnimal(imported, createUuid(), now)),
      );
      addProgress(batch.length);
    }
    for (const batch of splitIntoBatches(registeredAnimals, PROGRESS_BATCH_SIZE)) {
      const importedById = new Map(batch.map(({ id, animal }) => [id, animal]));
      const updatedAnimals = (await listAnimals(transaction, [...importedById.keys()])).map(
        (animal) => {
          const imported = importedById.get(animal.id);
          return imported ? updatePenAndWeight(animal, imported, now) : animal;
        },
      );
      await saveRecords(transaction, ANIMALS, updatedAnimals);
      addProgress(batch.length);
    }
  });
}
