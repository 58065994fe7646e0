import { useMemo } from 'react';

import { isCulled } from '@/domain/animal';
import type { AnimalFacts } from '@/domain/animalStatus';
import { applyFilter, countByFilter, type HerdFilter } from '@/domain/herd/filters';
import type { HerdEntry } from '@/domain/herd/herd';
import { searchHerd, type SearchResult } from '@/domain/herd/search';
import { groupIntoSections, type HerdSection } from '@/domain/herd/sections';
import { useHerdWithdrawals } from '@/hooks/WithdrawalsProvider';
import type { HerdData } from '@/hooks/herd';

export interface HerdSearch {
  /** After the filter. */
  result: SearchResult<HerdEntry>;
  sections: HerdSection<HerdEntry>[];
  filterCounts: { filter: HerdFilter; count: number }[];
  resultCount: number;
  /** Matches that only the filter hides. */
  hiddenCount: number;
  isSearching: boolean;
}

/** Searches in the render of the keystroke, so that no other list is ever shown in between. */
export function useHerdSearch(
  { herd, openCaseCounts }: HerdData,
  queryText: string,
  filter: HerdFilter,
): HerdSearch {
  const withdrawals = useHerdWithdrawals();
  const unfiltered = useMemo(() => searchHerd(herd, queryText), [herd, queryText]);

  return useMemo(() => {
    const getFacts = (entry: HerdEntry): AnimalFacts => ({
      isCulled: isCulled(entry),
      isQuarantined: entry.isQuarantined,
      openCaseCount: openCaseCounts.get(entry.id) ?? 0,
      isInWithdrawal: withdrawals.get(entry.id)?.withdrawal.isActive ?? false,
    });
    const result = applyFilter(unfiltered, filter, getFacts);
    const resultCount = result.tagMatches.length + result.matches.length;
    return {
      result,
      resultCount,
      sections: groupIntoSections(herd, result),
      filterCounts: countByFilter(unfiltered, getFacts),
      hiddenCount: unfiltered.tagMatches.length + unfiltered.matches.length - resultCount,
      isSearching: result.query.whole.key !== '',
    };
  }, [herd, unfiltered, filter, openCaseCounts, withdrawals]);
}
