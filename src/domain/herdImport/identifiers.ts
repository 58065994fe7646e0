import { MAX_NAME_LENGTH, MAX_TAG_LENGTH, parseEid, UNASSIGNED_PEN } from '../animal';
import { getIdentityKey } from '../text';
import { memoizeParser, Rejection } from './cells';

// A spreadsheet writes a fraction or a plus sign, so the tag 891e3 does not match.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|(DIV\/0|REF|VALUE|NUM|NULL)!|NAME\?)$/;
const ZERO_FRACTION_PATTERN = /[.,]00?$/;
const DAMAGED_NUMBER = new Rejection(
  'A spreadsheet shortened this number and lost digits. Format the column as text and enter it again.',
);

function parseText(text: string, maxLength: number): string | Rejection {
  if (SPREADSHEET_ERROR_PATTERN.test(text))
    return new Rejection('This is a spreadsheet error. Correct the formula.');
  return text.length > maxLength ? new Rejection(`Longer than ${maxLength} characters.`) : text;
}

export function parseTagCell(text: string): string | Rejection {
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? DAMAGED_NUMBER : parseText(text, MAX_TAG_LENGTH);
}

export function parseEidCell(text: string): string | Rejection {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) return DAMAGED_NUMBER;
  const digits = text.replace(ZERO_FRACTION_PATTERN, '').replace(/,/g, '');
  return parseEid(digits) ?? new Rejection('An EID must have 15 digits.');
}

/** Parses the name of an animal, a breed or a pen. */
export function parseNameCell(text: string): string | Rejection {
  return parseText(text, MAX_NAME_LENGTH);
}

/** Maps a pen to its first spelling seen, starting with existingPens, in constant time. */
export function createPenResolver(existingPens: readonly string[] = []): (pen: string) => string {
  const pensByKey = new Map<string, string>();
  const resolveSpelling = memoizeParser((pen) => {
    const key = getIdentityKey(pen);
    const spelling = pensByKey.get(key) ?? pen;
    pensByKey.set(key, spelling);
    return spelling;
  });
  for (const pen of [UNASSIGNED_PEN, ...existingPens]) resolveSpelling(pen);
  return resolveSpelling;
}
