import { getUnpaddedKey, type SearchKeys } from './searchKeys';
import { type Animal, isCulled } from '../animal';
import { getNaturalSortKey, getSearchKey, getSearchWords, sortNaturally } from '../text';

export type SearchableAnimal = Pick<Animal, 'eid' | 'penGroup' | 'disposition'> & SearchKeys;

export type HerdEntry = SearchableAnimal &
  Pick<Animal, 'id' | 'tag' | 'name' | 'breed' | 'photoFileName' | 'isQuarantined'>;

export interface Pen {
  name: string;
  /** Without the culled. */
  headCount: number;
  searchKey: string;
  unpaddedKey: string;
  words: string[];
}

/** Every animal and every pen, each in natural order. */
export interface Herd<Entry = HerdEntry> {
  entries: readonly Entry[];
  pens: readonly Pen[];
  headCount: number;
}

export function createHerd<Entry extends SearchableAnimal>(entries: readonly Entry[]): Herd<Entry> {
  const headCounts = new Map<string, number>();
  let totalHeadCount = 0;
  for (const entry of entries) {
    const increment = isCulled(entry) ? 0 : 1;
    headCounts.set(entry.penGroup, (headCounts.get(entry.penGroup) ?? 0) + increment);
    totalHeadCount += increment;
  }
  const pens = sortNaturally(headCounts, ([name]) => name).map(([name, headCount]) => ({
    name,
    headCount,
    searchKey: getSearchKey(name),
    unpaddedKey: getUnpaddedKey(name),
    words: getSearchWords(name),
  }));
  return { entries, pens, headCount: totalHeadCount };
}

function findInsertionIndex(entries: readonly HerdEntry[], tag: string): number {
  const sortKey = getNaturalSortKey(tag);
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getNaturalSortKey(entries[middle]?.tag ?? '') <= sortKey) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Removes changedIds and inserts those that still exist, so that one save reloads one row. */
export function patchHerd(
  herd: Herd,
  changedIds: ReadonlySet<string>,
  currentEntries: readonly HerdEntry[],
): Herd {
  const entries = herd.entries.filter(({ id }) => !changedIds.has(id));
  for (const entry of currentEntries)
    entries.splice(findInsertionIndex(entries, entry.tag), 0, entry);
  return createHerd(entries);
}
