import type { SearchResult } from './search';
import { ANIMAL_STATUS_LABELS, type AnimalFacts, getAnimalStatus } from '../animalStatus';

export const HERD_FILTERS = [
  'all',
  'underTreatment',
  'quarantine',
  'withdrawal',
  'healthy',
  'culled',
] as const;
export type HerdFilter = (typeof HERD_FILTERS)[number];
export const HERD_FILTER_LABELS: Record<HerdFilter, string> = {
  all: 'All',
  ...ANIMAL_STATUS_LABELS,
};

/** A filter tests the fact, not the status pill, which shows only the first fact that applies. */
function matchesFilter(facts: AnimalFacts, filter: HerdFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'underTreatment':
      return facts.openCaseCount > 0 && !facts.isCulled;
    case 'quarantine':
      return facts.isQuarantined && !facts.isCulled;
    case 'withdrawal':
      return facts.isInWithdrawal;
    case 'healthy':
      return getAnimalStatus(facts) === 'healthy';
    case 'culled':
      return facts.isCulled;
  }
}

export function applyFilter<Entry>(
  result: SearchResult<Entry>,
  filter: HerdFilter,
  getFacts: (entry: Entry) => AnimalFacts,
): SearchResult<Entry> {
  if (filter === 'all') return result;
  const isIncluded = (entry: Entry): boolean => matchesFilter(getFacts(entry), filter);
  return {
    ...result,
    tagMatches: result.tagMatches.filter(isIncluded),
    matches: result.matches.filter(isIncluded),
  };
}

export function countByFilter<Entry>(
  { tagMatches, matches }: SearchResult<Entry>,
  getFacts: (entry: Entry) => AnimalFacts,
): { filter: HerdFilter; count: number }[] {
  const counters = HERD_FILTERS.map((filter) => ({ filter, count: 0 }));
  for (const entry of tagMatches.concat(matches)) {
    const facts = getFacts(entry);
    for (const counter of counters) {
      if (matchesFilter(facts, counter.filter)) counter.count += 1;
    }
  }
  return counters;
}
