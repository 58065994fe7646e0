import type { HerdQuery } from './query';
import { getSearchKey } from '../text';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** For each of characters, whether it is part of a match of query. */
export function markMatches(characters: readonly string[], { whole, words }: HerdQuery): boolean[] {
  const marks = characters.map(() => false);
  if (whole.key === '') return marks;

  const characterKeys = characters.map(getSearchKey);
  const key = characterKeys.join('');
  const characterIndexes = characterKeys.flatMap((characterKey, index) =>
    characterKey.split('').map(() => index),
  );

  for (const word of key.includes(whole.key) ? [whole] : words) {
    const match = key.includes(word.key) ? word.key : word.unpaddedKey;
    // Tags are read by their last digits, so a match at the end is preferred.
    const start = key.endsWith(match) ? key.length - match.length : key.indexOf(match);
    const firstIndex = characterIndexes[start];
    const lastIndex = characterIndexes[start + match.length - 1];
    if (firstIndex !== undefined && lastIndex !== undefined)
      marks.fill(true, firstIndex, lastIndex + 1);
  }
  return marks;
}

/** Joins neighboring characters that have the same mark. */
export function joinSegments(
  characters: readonly string[],
  marks: readonly boolean[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isHighlighted = marks[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isHighlighted === isHighlighted) lastSegment.text += character;
    else segments.push({ text: character, isHighlighted });
  });
  return segments;
}
