import { distance } from 'fastest-levenshtein';

import type { Herd, Pen, SearchableAnimal } from './herd';
import {
  type HerdQuery,
  narrowToNamedPens,
  parseQuery,
  type QueryWord,
  type SearchScope,
} from './query';

export interface SearchResult<Entry> {
  /** Without the words that named a pen, which are not highlighted in a row. */
  query: HerdQuery;
  /** Tags that equal the query, then tags and EIDs that end in it. */
  tagMatches: readonly Entry[];
  /** The other matches, in tag order. */
  matches: readonly Entry[];
  /** Whether matches holds only entries that are a typo or two away. */
  isApproximate: boolean;
}

interface Matcher {
  matchesEntry: (entry: SearchableAnimal, word: QueryWord) => boolean;
  matchesPen: (pen: Pen, word: QueryWord) => boolean;
}

const EXACT_MATCHER: Matcher = {
  matchesEntry: (entry, { key, unpaddedKey, isLongNumber }) =>
    entry.tagSearchKey.includes(key) ||
    entry.textSearchKey.includes(key) ||
    entry.unpaddedTagKey.includes(unpaddedKey) ||
    (isLongNumber && entry.eid !== null && entry.eid.includes(key)),
  matchesPen: (pen, { key, unpaddedKey }) =>
    pen.searchKey.includes(key) || pen.unpaddedKey.includes(unpaddedKey),
};

/** Digits are never guessed, and a word under three letters is close to too many others. */
function getMaxTypoCount({ key }: QueryWord): number {
  if (key.length < 3 || /\d/.test(key)) return 0;
  return key.length < 5 ? 1 : 2;
}

function isCloseToAny(word: QueryWord, candidates: readonly string[]): boolean {
  const maxTypoCount = getMaxTypoCount(word);
  return candidates.some(
    (candidate) =>
      Math.abs(candidate.length - word.key.length) <= maxTypoCount &&
      distance(word.key, candidate) <= maxTypoCount &&
      !/\d/.test(candidate),
  );
}

const APPROXIMATE_MATCHER: Matcher = {
  matchesEntry: (entry, word) =>
    EXACT_MATCHER.matchesEntry(entry, word) || isCloseToAny(word, entry.textSearchKey.split(' ')),
  matchesPen: (pen, word) => EXACT_MATCHER.matchesPen(pen, word) || isCloseToAny(word, pen.words),
};

function findMatches<Entry extends SearchableAnimal>(
  herd: Herd<Entry>,
  { pens, words }: SearchScope,
  matcher: Matcher,
): Entry[] {
  const unmatchedWordsByPen = new Map(
    pens.map((pen) => [pen.name, words.filter((word) => !matcher.matchesPen(pen, word))]),
  );
  return herd.entries.filter((entry) =>
    unmatchedWordsByPen.get(entry.penGroup)?.every((word) => matcher.matchesEntry(entry, word)),
  );
}

function findTagMatches<Entry extends SearchableAnimal>(
  herd: Herd<Entry>,
  { key, unpaddedKey, isLongNumber }: QueryWord,
): Set<Entry> {
  const equalEntries = herd.entries.filter(
    (entry) => entry.tagSearchKey === key || entry.unpaddedTagKey === unpaddedKey,
  );
  const suffixEntries = isLongNumber
    ? herd.entries.filter((entry) => entry.tagSearchKey.endsWith(key) || entry.eid?.endsWith(key))
    : [];
  return new Set([...equalEntries, ...suffixEntries]);
}

export function searchHerd<Entry extends SearchableAnimal>(
  herd: Herd<Entry>,
  text: string,
): SearchResult<Entry> {
  const { whole, words } = parseQuery(text);
  const scope = narrowToNamedPens(words, herd.pens);
  const query = { whole, words: scope.words };
  if (whole.key === '')
    return { query, tagMatches: [], matches: herd.entries, isApproximate: false };

  const tagMatches = findTagMatches(herd, query.whole);
  const matches = findMatches(herd, scope, EXACT_MATCHER).filter((entry) => !tagMatches.has(entry));
  const allowsTypos = query.words.some((word) => getMaxTypoCount(word) > 0);
  if (tagMatches.size > 0 || matches.length > 0 || !allowsTypos) {
    return { query, tagMatches: [...tagMatches], matches, isApproximate: false };
  }
  return {
    query,
    tagMatches: [],
    matches: findMatches(herd, scope, APPROXIMATE_MATCHER),
    isApproximate: true,
  };
}

/** The animal that Enter opens. */
export function findSoleTagMatch<Entry extends SearchableAnimal>(
  herd: Herd<Entry>,
  text: string,
): Entry | undefined {
  const { tagMatches } = searchHerd(herd, text);
  return tagMatches.length === 1 ? tagMatches[0] : undefined;
}
