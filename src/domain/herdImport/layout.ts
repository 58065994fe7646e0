import { parse } from 'papaparse';

import { findMax } from '../collections';
import { isKnownHeader } from './columns';

// Of delimiters that split equally many rows the last wins: a comma may be a decimal comma.
const DELIMITERS = ['|', ',', ';', '\t'];
const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_COLUMN_COUNT = 200;
// These known headers also occur as a sex, a pen or a title's label, so alone they prove nothing.
const INCONCLUSIVE_HEADER_PATTERN = /^(cow|calf|heifer|quarantined?|culled|paddock|pasture)$|:$/i;

export interface Layout {
  delimiter: string;
  /** 0 when the file has no header. Rows above the header are titles. */
  headerRowNumber: number;
}

interface SampleRow {
  delimiter: string;
  rowNumber: number;
  cellCount: number;
  filledCells: string[];
  knownHeaders: string[];
}

function readSample(text: string, delimiter: string): SampleRow[] {
  // fastMode would split the whole text into lines before it applies preview.
  const { data } = parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
    fastMode: false,
  });
  return data.map((cells, index) => {
    const filledCells = cells
      .slice(0, MAX_SAMPLE_COLUMN_COUNT)
      .map((cell) => cell.trim())
      .filter(Boolean);
    return {
      delimiter,
      rowNumber: index + 1,
      cellCount: cells.length,
      filledCells,
      knownHeaders: filledCells.filter(isKnownHeader),
    };
  });
}

/** The row with the most known headers; of equal ones the widest, then the earliest. */
function findKnownHeaderRow(samples: readonly SampleRow[][]): SampleRow | undefined {
  return samples
    .flat()
    .filter((row) => row.knownHeaders.some((header) => !INCONCLUSIVE_HEADER_PATTERN.test(header)))
    .sort(
      (left, right) =>
        right.knownHeaders.length - left.knownHeaders.length ||
        right.filledCells.length - left.filledCells.length ||
        right.cellCount - left.cellCount ||
        left.rowNumber - right.rowNumber,
    )[0];
}

function countSplitRows(sample: readonly SampleRow[]): number {
  return sample.filter((row) => row.filledCells.length > 1).length;
}

/** The first row that is over half as wide as the widest. A title is narrower. */
function findFirstWideRow(samples: readonly SampleRow[][]): SampleRow | undefined {
  const sample = findMax(samples, countSplitRows) ?? [];
  const maxWidth = Math.max(...sample.map((row) => row.filledCells.length));
  return sample.find((row) => row.filledCells.length > maxWidth / 2);
}

/**
 * Finds the delimiter and the header together: title rows and decimal commas mislead papaparse's
 * own delimiter detection. Null when the sampled rows are blank.
 */
export function findLayout(text: string, declaredDelimiter: string | undefined): Layout | null {
  const delimiters = declaredDelimiter === undefined ? DELIMITERS : [declaredDelimiter];
  const samples = delimiters.map((delimiter) => readSample(text, delimiter));
  const knownHeaderRow = findKnownHeaderRow(samples);
  const row = knownHeaderRow ?? findFirstWideRow(samples);
  if (row === undefined) return null;
  const isHeader = row === knownHeaderRow || !row.filledCells.some((cell) => /\d/.test(cell));
  return { delimiter: row.delimiter, headerRowNumber: isHeader ? row.rowNumber : 0 };
}
