import type { Animal } from '../animal';
import { getIdentityKey } from '../text';
import { createPenResolver } from './identifiers';
import {
  IMPORT_FIELD_LABELS,
  type ImportedAnimal,
  type ImportPlan,
  type RejectedRow,
} from './types';

type RegisteredAnimal = Pick<Animal, 'id' | 'tag' | 'eid' | 'penGroup'>;

function createSkippedRow(
  animal: ImportedAnimal,
  field: 'tag' | 'eid',
  cause: string,
): RejectedRow {
  return {
    rowNumber: animal.rowNumber,
    column: IMPORT_FIELD_LABELS[field],
    value: animal[field],
    cause,
    isRowSkipped: true,
  };
}

/**
 * Divides animals into new and registered ones. A row with another animal's EID is skipped whole:
 * it may be that animal under a new tag, and a second record would not show its withdrawals.
 */
export function planImport(
  animals: readonly ImportedAnimal[],
  registered: readonly RegisteredAnimal[],
): ImportPlan {
  const registeredByTagKey = new Map(
    registered.map((animal) => [getIdentityKey(animal.tag), animal]),
  );
  const registeredByEid = new Map(registered.map((animal) => [animal.eid, animal]));
  const resolvePenSpelling = createPenResolver(registered.map((animal) => animal.penGroup));
  const rowNumbersById = new Map<string, number>();
  const plan: ImportPlan = { newAnimals: [], registeredAnimals: [], rejectedRows: [] };

  for (const importedAnimal of animals) {
    const animal = { ...importedAnimal, penGroup: resolvePenSpelling(importedAnimal.penGroup) };
    // The tag is an EID where the file has no visual tag.
    const match =
      registeredByTagKey.get(getIdentityKey(animal.tag)) ?? registeredByEid.get(animal.tag);
    const eidOwner = animal.eid === null ? undefined : registeredByEid.get(animal.eid);
    if (eidOwner !== undefined && eidOwner !== match) {
      const cause = `This EID is already registered to ${eidOwner.tag}.`;
      plan.rejectedRows.push(createSkippedRow(animal, 'eid', cause));
    } else if (match === undefined) {
      plan.newAnimals.push(animal);
    } else if (rowNumbersById.has(match.id)) {
      const cause = `Same animal as row ${rowNumbersById.get(match.id)}.`;
      plan.rejectedRows.push(createSkippedRow(animal, 'tag', cause));
    } else {
      rowNumbersById.set(match.id, animal.rowNumber);
      plan.registeredAnimals.push({ id: match.id, animal });
    }
  }
  return plan;
}
