import { findMax, groupBy } from '../collections';
import type { HerdRow, HerdTable } from './types';

const TOTAL_LABEL_PATTERNS = [
  /^(grand |sub-?)?(totals?|sum|count|average|avg)( (animals|head|cows|cattle|records))?([\s:=]+[\d.,]*( [a-z]+)?)?$/i,
  /\s(sub-?)?total:?$/i,
  /^\(?\d+ (animals|head|cows|records|rows)\)?$/i,
];
const TOTAL_VALUE_PATTERN = /^[\d\s.,'-]+(kg|lbs?)?$/i;
const RULE_PATTERN = /^[-=_]*$/;
const NOTE_PATTERNS = [/^\D+$/, /^(# |\/\/|\* |(pen|group|page) )/i, /: /, /\p{L}{2} \p{L}{2,} /u];

function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL_PATTERNS.some((pattern) => pattern.test(cell));
}

function isNote(cell: string): boolean {
  return NOTE_PATTERNS.some((pattern) => pattern.test(cell));
}

/** Whether every cell is empty or part of a horizontal rule. */
export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => RULE_PATTERN.test(cell));
}

/** Whether the row starts with "Total:", or holds only figures after a label such as "Average". */
export function isTotalRow(cells: readonly string[]): boolean {
  const firstCell = cells.find(Boolean) ?? '';
  if (!isTotalLabel(firstCell)) return false;
  return (
    firstCell.includes(':') ||
    cells.every((cell) => cell === '' || isTotalLabel(cell) || TOTAL_VALUE_PATTERN.test(cell))
  );
}

export function isHeaderRow(cells: readonly string[], headerCells: readonly string[]): boolean {
  return (
    headerCells.length > 0 &&
    headerCells.every(
      (header, index) => header.toLowerCase() === (cells[index] ?? '').toLowerCase(),
    )
  );
}

/** Whether the only filled cell is prose or a section heading, such as "Printed by Sam". */
function isNoteRow(cells: readonly string[]): boolean {
  return cells.every((cell, index) => (index === 0 ? isNote(cell) : cell === ''));
}

/** Returns a function that gives the cause for skipping a row of table, or null. */
export function createRowValidator({ headers, rows }: HerdTable): (row: HerdRow) => string | null {
  const rowsByCellCount = groupBy(rows, (row) => row.cells.length);
  const [usualCellCount] = findMax(rowsByCellCount, ([, group]) => group.length) ?? [0];
  // An unquoted delimiter shifts the later cells, even if the cell that overflows is empty.
  const maxCellCount = Math.max(headers.length, usualCellCount);
  return ({ cells }) => {
    if (cells.length > maxCellCount || cells.slice(headers.length).some(Boolean)) {
      return 'This row has more values than there are columns. Look for an extra comma or semicolon.';
    }
    return headers.length > 1 && isNoteRow(cells)
      ? 'This row looks like a note or heading, not an animal.'
      : null;
  };
}
