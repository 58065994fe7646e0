import type { Herd, SearchableAnimal } from './herd';
import type { SearchResult } from './search';
import { isCulled } from '../animal';
import { groupBy } from '../collections';

export interface HerdSection<Entry> {
  key: string;
  title: string;
  /** A `mixed` section holds animals of several pens and cannot be collapsed. */
  kind: 'pen' | 'culled' | 'mixed';
  entries: readonly Entry[];
  /** The size of the section before the search and the filter. */
  totalCount: number;
}

export function createMixedSection<Entry>(
  title: string,
  entries: readonly Entry[],
): HerdSection<Entry> {
  return { key: `mixed:${title}`, title, kind: 'mixed', entries, totalCount: entries.length };
}

/** The sections that have entries, in list order. */
export function groupIntoSections<Entry extends SearchableAnimal>(
  herd: Herd<Entry>,
  { tagMatches, matches, isApproximate }: SearchResult<Entry>,
): HerdSection<Entry>[] {
  if (isApproximate)
    return matches.length > 0 ? [createMixedSection('Close matches', matches)] : [];

  const groups = groupBy(matches, (entry) => (isCulled(entry) ? null : entry.penGroup));
  const sections: HerdSection<Entry>[] = [
    createMixedSection('Tag match', tagMatches),
    ...herd.pens.map(({ name, headCount }): HerdSection<Entry> => ({
      key: `pen:${name}`,
      title: name,
      kind: 'pen',
      entries: groups.get(name) ?? [],
      totalCount: headCount,
    })),
    {
      key: 'culled',
      title: 'Culled',
      kind: 'culled',
      entries: groups.get(null) ?? [],
      totalCount: herd.entries.length - herd.headCount,
    },
  ];
  return sections.filter(({ entries }) => entries.length > 0);
}
