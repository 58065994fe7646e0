const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Whether the separator in text, as in "1,200", could be a decimal or a thousands separator. */
export function isAmbiguousDecimal(text: string): boolean {
  return AMBIGUOUS_PATTERN.test(text.trim());
}

/** Parses an unsigned number with a decimal point or comma. Blank or ambiguous text is null. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Rounds half away from zero. toPrecision removes binary noise, as in 11.499999999999998. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(12))) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats value for an input, so that parseDecimal reads it back: 1.125 becomes "1.1250". */
export function formatDecimalInput(value: number | null): string {
  if (value === null) return '';
  const text = String(value);
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
