import { type Disposition, type Sex, SEXES } from '../animal';
import { getSearchKey } from '../text';
import { Rejection } from './cells';

// "C" is absent because it stands for cow, calf or castrate.
const SEX_PATTERNS: Record<Sex, RegExp> = {
  F: /^(f|h|hfr|females?|cows?|heifers?|heifercalf|freemartin)$/,
  M: /^(m|b|males?|bulls?|bullcalf)$/,
  steer: /^(s|str|steers?|steercalf|bullocks?|castrated?|castratedmale|malecastrated?)$/,
};
const YES_PATTERN = /^(yes|y|true|1|x)$/i;
const NO_PATTERN = /^(no|n|false|0)$/i;
const PLACEHOLDER_PATTERN = /^(#?n\/a|n\.?a\.?|nan|null|\\n|none|unknown|[?.–—])$/i;

/** Whether text stands for a missing value. Not for free text, where "NA" may be the value. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function parseSexCell(text: string): Sex | Rejection {
  const key = getSearchKey(text);
  return (
    SEXES.find((sex) => SEX_PATTERNS[sex].test(key)) ??
    new Rejection('Not a sex that Penside knows. Write female, male or steer.')
  );
}

export function parseQuarantineCell(text: string): boolean | Rejection {
  if (YES_PATTERN.test(text) || /^quarantined?$/i.test(text)) return true;
  return NO_PATTERN.test(text) ? false : new Rejection('Write yes or no.');
}

export function parseCulledCell(text: string): Disposition | Rejection {
  if (/^(died|dead)$/i.test(text)) return 'died';
  if (YES_PATTERN.test(text) || /^culled$/i.test(text)) return 'culled';
  return NO_PATTERN.test(text) ? 'inHerd' : new Rejection('Write yes, no or died.');
}
