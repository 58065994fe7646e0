import { foldText } from '@penside/contract';

/** Trims text and replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function trimToNull(text: string): string | null {
  return collapseWhitespace(text) || null;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

const MAX_UNBROKEN_LENGTH = 14;

/** Joins the parts that are present with a middle dot. A short part, such as "Pen 3", never wraps. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts
    .flatMap((part) => part || [])
    .map((part) => (part.length > MAX_UNBROKEN_LENGTH ? part : part.replaceAll(' ', '\u00a0')))
    .join('\u00a0· ');
}

/** Formats "a, b and c". Items beyond maxItemCount become "and 9 more". */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const hiddenCount = items.length - maxItemCount;
  const parts = hiddenCount > 0 ? [...items.slice(0, maxItemCount), `${hiddenCount} more`] : items;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** Tags, pens or drug names with equal keys are the same one. Punctuation and zeros count. */
export function getIdentityKey(text: string): string {
  return foldText(collapseWhitespace(text));
}

/** A key whose code-unit order is the natural order: each number is prefixed with its length. */
export function getNaturalSortKey(text: string): string {
  return getIdentityKey(text).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function compareKeys(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortNaturally<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): Item[] {
  return Array.from(items, (item) => ({ item, key: getNaturalSortKey(getText(item)) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ item }) => item);
}

/** The letters and digits of text, without case or accents. */
export function getSearchKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

export function getSearchWords(text: string): string[] {
  return text.split(/\s+/).map(getSearchKey).filter(Boolean);
}

/** Keeps the items for which every word of query is part of getText(item). For short lists. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = getSearchWords(query);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const key = getSearchWords(getText(item)).join(' ');
    return words.every((word) => key.includes(word));
  });
}
