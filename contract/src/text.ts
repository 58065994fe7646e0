const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const LATIN_ACCENT_PATTERN = /([a-z])[\u0300-\u036f]+/g;

// Lower-case letters that Unicode normalization does not decompose.
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Control codes, unpaired surrogates, line separators and bidirectional overrides.
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;

/** Returns text in lower case without Latin accents. Marks of other scripts carry meaning and stay. */
export function foldText(text: string): string {
  // normalize is slow on Hermes.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(LATIN_ACCENT_PATTERN, '$1')
    .normalize('NFC');
}

export function hasControlCharacter(text: string): boolean {
  return CONTROL_CHARACTER_PATTERN.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
