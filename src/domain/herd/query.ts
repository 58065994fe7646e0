import type { Pen } from './herd';
import { getUnpaddedKey } from './searchKeys';
import { getSearchKey } from '../text';

export interface QueryWord {
  key: string;
  unpaddedKey: string;
  /** Four or more digits. Fewer would be part of almost every EID. */
  isLongNumber: boolean;
}

export interface HerdQuery {
  /** The whole query as one word. */
  whole: QueryWord;
  words: readonly QueryWord[];
}

/** The pens to search in, and the words to match there. */
export interface SearchScope {
  pens: readonly Pen[];
  words: readonly QueryWord[];
}

function createWord(text: string): QueryWord {
  const key = getSearchKey(text);
  return { key, unpaddedKey: getUnpaddedKey(text), isLongNumber: /^\d{4,}$/.test(key) };
}

export function parseQuery(text: string): HerdQuery {
  // A reader may type a prefix before the number, as in "LA 982 000123457788".
  const queryText = /\d{15}$/.exec(getSearchKey(text))?.[0] ?? text;
  const words = queryText
    .split(/\s+/)
    .map(createWord)
    .filter(({ key }) => key !== '');
  return { whole: createWord(queryText), words };
}

function isSpelledBy(pen: Pen, words: readonly QueryWord[]): boolean {
  const keys = words.map(({ unpaddedKey }) => unpaddedKey);
  if (keys.join('') === pen.unpaddedKey) return true;
  return keys.sort().join(' ') === pen.words.map(getUnpaddedKey).sort().join(' ');
}

/**
 * Finds the longest run of words that spells a whole pen name of letters and a number, such as
 * "Pen 3", and leaves the other words to be matched in that pen.
 */
export function narrowToNamedPens(words: readonly QueryWord[], pens: readonly Pen[]): SearchScope {
  const numberedPens = pens.filter(({ searchKey }) => /\d/.test(searchKey) && /\D/.test(searchKey));
  // One more than the longest name, since "pen 3" also spells the one-word pen "Pen3".
  const maxLength = Math.max(0, ...numberedPens.map((pen) => pen.words.length)) + 1;

  for (let length = Math.min(words.length, maxLength); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const run = words.slice(start, start + length);
      const namedPens = numberedPens.filter((pen) => isSpelledBy(pen, run));
      if (namedPens.length > 0)
        return { pens: namedPens, words: words.filter((word) => !run.includes(word)) };
    }
  }
  return { pens, words };
}
