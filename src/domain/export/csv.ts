import { unparse } from 'papaparse';

export type CsvCell = string | number | null;

/** Each header with the function that reads its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse prefixes a match with an apostrophe. Matching earlier apostrophes too lets the
// importer remove exactly one.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatCells(rows: CsvCell[][]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function formatCsvHeader<Row>(columns: CsvColumns<Row>): string {
  return BYTE_ORDER_MARK + formatCells([Object.keys(columns)]);
}

export function formatCsvRows<Row>(columns: CsvColumns<Row>, rows: readonly Row[]): string {
  const readers = Object.values(columns);
  return formatCells(rows.map((row) => readers.map((readCell) => readCell(row))));
}
