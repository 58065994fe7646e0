import { parse } from 'papaparse';

import { isKnownHeader } from './columns';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_COLUMN_COUNT = 200;

export interface Layout {
  delimiter: string;
  /** The header row or, without a header, the first animal. Rows above it are titles. */
  firstRowNumber: number;
  hasHeader: boolean;
}

interface SampleRow {
  delimiter: string;
  rowNumber: number;
  filledCells: string[];
  knownHeaderCount: number;
  /** The cells that hold a digit and are not a known header. */
  valueCount: number;
}

function readSampleRows(text: string, delimiter: string): SampleRow[] {
  // fastMode would split the whole text into lines before it applies preview.
  const { data } = parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    fastMode: false,
  });
  return data.map((cells, index) => {
    const filledCells = cells.slice(0, MAX_SAMPLE_COLUMN_COUNT).filter((cell) => cell.trim());
    const unknownCells = filledCells.filter((cell) => !isKnownHeader(cell));
    return {
      delimiter,
      rowNumber: index + 1,
      filledCells,
      knownHeaderCount: filledCells.length - unknownCells.length,
      valueCount: unknownCells.filter((cell) => /\d/.test(cell)).length,
    };
  });
}

/** The earliest of the rows with the most known headers. */
function findKnownHeaderRow(rows: readonly SampleRow[]): SampleRow | undefined {
  return rows
    .filter((row) => row.knownHeaderCount > row.valueCount)
    .sort(
      (left, right) =>
        right.knownHeaderCount - left.knownHeaderCount ||
        right.filledCells.length - left.filledCells.length ||
        left.rowNumber - right.rowNumber,
    )[0];
}

/** The first row that is over half as wide as the widest. A title is narrower. */
function findFirstWideRow(rows: readonly SampleRow[]): SampleRow | undefined {
  const maxWidth = Math.max(...rows.map((row) => row.filledCells.length));
  return rows.find((row) => row.filledCells.length > maxWidth / 2);
}

/**
 * Finds the delimiter and the header together: title rows and decimal commas mislead papaparse's
 * own delimiter detection. Null when the sampled rows are blank.
 */
export function findLayout(text: string, declaredDelimiter: string | undefined): Layout | null {
  const delimiters = declaredDelimiter === undefined ? DELIMITERS : [declaredDelimiter];
  const rows = delimiters.flatMap((delimiter) => readSampleRows(text, delimiter));
  const headerRow = findKnownHeaderRow(rows);
  const firstRow = headerRow ?? findFirstWideRow(rows);
  if (firstRow === undefined) return null;
  const hasHeader =
    headerRow !== undefined ||
    firstRow.valueCount === 0 ||
    isKnownHeader(firstRow.filledCells[0] ?? '');
  return { delimiter: firstRow.delimiter, firstRowNumber: firstRow.rowNumber, hasHeader };
}
