import { createHerd } from './herd';
import { searchHerd } from './search';
import { getSearchKeys } from './searchKeys';
import { groupIntoSections } from './sections';
import type { Animal, Disposition } from '../animal';
import { sortNaturally } from '../text';

type UnsavedAnimal = Pick<Animal, 'tag' | 'eid' | 'name' | 'breed' | 'penGroup'> & {
  culled: boolean;
};

/** Runs the herd list's search on animals that are not in the database. Returns list order. */
export function searchAnimals<Item extends UnsavedAnimal>(
  animals: readonly Item[],
  text: string,
): Item[] {
  const entries = sortNaturally(animals, ({ tag }) => tag).map((animal) => {
    const disposition: Disposition = animal.culled ? 'culled' : 'inHerd';
    return { ...animal, ...getSearchKeys(animal), disposition, animal };
  });
  const herd = createHerd(entries);
  return groupIntoSections(herd, searchHerd(herd, text)).flatMap((section) =>
    section.entries.map(({ animal }) => animal),
  );
}
