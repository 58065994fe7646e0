import type { Animal } from '../animal';
import { getSearchKey, getSearchWords } from '../text';

/** Computed on write, because normalizing thousands of strings is slow on Hermes. */
export interface SearchKeys {
  tagSearchKey: string;
  unpaddedTagKey: string;
  /** The words of the name and the breed, separated by spaces. */
  textSearchKey: string;
}

/** The search key of text with no leading zero in any of its numbers: "A-007" is "a7". */
export function getUnpaddedKey(text: string): string {
  return getSearchKey(text.replace(/(^|\D)0+(?=\d)/g, '$1'));
}

export function getSearchKeys({
  tag,
  name,
  breed,
}: Pick<Animal, 'tag' | 'name' | 'breed'>): SearchKeys {
  return {
    tagSearchKey: getSearchKey(tag),
    unpaddedTagKey: getUnpaddedKey(tag),
    textSearchKey: getSearchWords(`${name ?? ''} ${breed ?? ''}`).join(' '),
  };
}
