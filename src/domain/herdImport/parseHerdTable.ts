import { parse } from 'papaparse';

import { UserError } from '../errors';
import { collapseWhitespace, formatInteger } from '../text';
import { findLayout, type Layout } from './layout';
import { isBlankRow, isHeaderRow, isTotalRow } from './rowKinds';
import type { HerdRow, HerdTable } from './types';

const MAX_SIZE_MB = 20;
const MAX_ROW_COUNT = 100_000;
const EMPTY_FILE_MESSAGE =
  'This file has no animals in it. Choose a list with column names at the top and one animal a row.';
// A spreadsheet hides this line, so it has no row number.
const DELIMITER_LINE_PATTERN = /^"?sep=([^"\n]).*\n/i;
// papaparse keeps the quotes of a cell that has spaces before its opening quote.
const PADDED_QUOTES_PATTERN = /^ +"(.*)" *$/;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_MB * 1024 * 1024) {
    throw new UserError(
      `This file is over ${MAX_SIZE_MB} MB. Split it into smaller files and import each one.`,
    );
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserError(
      'This file is not UTF-8 text. Open it in your spreadsheet and save it as "CSV UTF-8".',
      { cause },
    );
  }
}

function trimCell(cell: string): string {
  return (PADDED_QUOTES_PATTERN.exec(cell)?.[1] ?? cell).trim();
}

/** Two stray quotes are valid CSV, but join complete rows into one. */
function hasJoinedRows(cells: readonly string[], delimiter: string, columnCount: number): boolean {
  if (!cells.some((cell) => cell.includes('\n'))) return false;
  const lines = cells.join(delimiter).split('\n');
  return lines.every((line) => line.split(delimiter).length === columnCount);
}

function parseRows(text: string, layout: Layout): { headerCells: string[]; rows: HerdRow[] } {
  const { delimiter, headerRowNumber } = layout;
  const rows: HerdRow[] = [];
  let headerCells: string[] = [];
  let rowNumber = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.length > 0 || hasJoinedRows(data, delimiter, headerCells.length)) {
        throw new UserError(
          `Row ${rowNumber} has a stray quotation mark ("), so the rows after it cannot be read. Remove the mark and try again.`,
        );
      }
      const cells = data.map(trimCell);
      if (rowNumber === headerRowNumber) headerCells = cells;
      if (rowNumber <= headerRowNumber || isHeaderRow(cells, headerCells)) return;
      if (isBlankRow(cells) || isTotalRow(cells)) return;
      if (rows.length === MAX_ROW_COUNT) {
        throw new UserError(
          `This file has over ${formatInteger(MAX_ROW_COUNT)} rows. Split it into smaller files and import each one.`,
        );
      }
      rows.push({ rowNumber, cells });
    },
  });
  return { headerCells, rows };
}

/** The cell count without trailing empty cells. */
function getFilledWidth(cells: readonly string[]): number {
  return cells.reduce((width, cell, index) => (cell === '' ? width : index + 1), 0);
}

/** Names each unnamed column by its position, and drops the empty ones at the end. */
function getHeaders(headerCells: readonly string[], rows: readonly HerdRow[]): string[] {
  const filledWidth = rows.reduce(
    (width, row) => Math.max(width, getFilledWidth(row.cells)),
    getFilledWidth(headerCells),
  );
  const columnCount =
    headerCells.length > 0 ? Math.min(headerCells.length, filledWidth) : filledWidth;
  return Array.from(
    { length: columnCount },
    (_, index) => collapseWhitespace(headerCells[index] ?? '') || `Column ${index + 1}`,
  );
}

/** Splits a CSV or TSV file into its headers and the rows that may hold an animal. */
export function parseHerdTable(bytes: Uint8Array): HerdTable {
  const fileText = decodeText(bytes).replace(/\r\n?/g, '\n');
  const declaredDelimiter = DELIMITER_LINE_PATTERN.exec(fileText)?.[1];
  const text = fileText.replace(DELIMITER_LINE_PATTERN, '').trimEnd();
  const layout = findLayout(text, declaredDelimiter);
  if (layout === null) throw new UserError(EMPTY_FILE_MESSAGE);
  const { headerCells, rows } = parseRows(text, layout);
  if (rows.length === 0) throw new UserError(EMPTY_FILE_MESSAGE);
  return { headers: getHeaders(headerCells, rows), rows };
}
