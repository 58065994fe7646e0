import { collapseWhitespace } from '../text';
import type { HerdRow } from './types';

const DASHES_PATTERN = /^-+$/;
const NEUTRALIZED_FORMULA_PATTERN = /^'+[=+\-@\t\r\n]/;
// Exporters write ="0042" to keep leading zeros in a spreadsheet.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Why a cell cannot be read. Not an Error: a stack trace for each of 100,000 cells is slow. */
export class Rejection {
  constructor(readonly cause: string) {}
}

/** Receives non-empty text. Returns null when the value is absent or awaits the user's answer. */
export type CellParser<Value> = (text: string) => Value | Rejection | null;

/** The text of a cell without spreadsheet escapes. A missing cell or a dash is empty. */
export function getCellText(row: HerdRow, columnIndex: number | null): string {
  const cell = columnIndex === null ? undefined : row.cells[columnIndex];
  if (!cell || DASHES_PATTERN.test(cell)) return '';
  if (NEUTRALIZED_FORMULA_PATTERN.test(cell)) return collapseWhitespace(cell.slice(1));
  return collapseWhitespace(TEXT_FORMULA_PATTERN.exec(cell)?.[1] ?? cell);
}

/** Caches parse by text, since most columns repeat a few values. */
export function memoizeParser<Result>(parse: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = parse(text);
    results.set(text, result);
    return result;
  };
}
