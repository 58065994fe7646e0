import { type CalendarDate, calendarDateSchema } from '../time';
import { getCellText, memoizeParser, Rejection } from './cells';
import type { Ambiguity, DateOrder, HerdRow, ImportColumns } from './types';

const MIN_YEAR = 1970;
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t ]\d{1,2}:\d{2}.*$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const SERIAL_DATE_PATTERN = /^\d{5}([.,]\d+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/** The date that a text means in each order, or null if it is none in that order. */
type DateCandidates = Record<DateOrder, CalendarDate | null>;

function splitDate(text: string): string[] {
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  return dateText.match(/\d+|[^\d\s.,/-]+/g) ?? [];
}

/** 1 to 12, or 0 if text is not an English month name or its abbreviation. */
function getMonthNumber(text: string): number {
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return Number(`19${year}`) >= MIN_YEAR ? `19${year}` : `20${year}`;
}

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const monthDigits = String(getMonthNumber(month) || month);
  const date = `${expandYear(year)}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

function getDateCandidates(text: string): DateCandidates {
  const [first, second, third, extra] = splitDate(text);
  if (!first || !second || !third || extra) return { mdy: null, dmy: null };
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return { mdy: date, dmy: date };
  }
  const mdy = buildDate(third, first, second);
  const dmy = buildDate(third, second, first);
  const hasMonthName = getMonthNumber(first) > 0 || getMonthNumber(second) > 0;
  return hasMonthName ? { mdy: mdy ?? dmy, dmy: mdy ?? dmy } : { mdy, dmy };
}

function isAmbiguousDate({ mdy, dmy }: DateCandidates): boolean {
  return mdy !== null && dmy !== null && mdy !== dmy;
}

/** The order that the imported dates prove, or else the question, if any date depends on it. */
export function inferDateOrder(
  rows: readonly HerdRow[],
  columns: ImportColumns,
): { dateOrder?: DateOrder; ambiguity?: Ambiguity } {
  const columnIndexes = [columns.birthDate, columns.weightDate, columns.bcsDate];
  const getCandidates = memoizeParser(getDateCandidates);
  const provenOrders = new Set<DateOrder>();
  let ambiguity: Ambiguity | undefined;
  for (const row of rows) {
    for (const columnIndex of columnIndexes) {
      const text = getCellText(row, columnIndex);
      const candidates = getCandidates(text);
      if (isAmbiguousDate(candidates)) {
        ambiguity ??= {
          kind: 'dateOrder',
          message: `Do the dates have the day or the month first? Row ${row.rowNumber} has ${text}.`,
        };
      } else if (candidates.mdy !== candidates.dmy) {
        provenOrders.add(candidates.mdy === null ? 'dmy' : 'mdy');
      }
    }
  }
  return provenOrders.size === 1 ? { dateOrder: [...provenOrders][0] } : { ambiguity };
}

export function parseDateCell(
  text: string,
  dateOrder: DateOrder | undefined,
  today: CalendarDate,
): CalendarDate | Rejection | null {
  // Spreadsheets count days from 1900 or from 1904, and a CSV file does not say which.
  if (SERIAL_DATE_PATTERN.test(text)) {
    return new Rejection(
      'This is a number, not a date. Format the column as dates and save again.',
    );
  }
  const candidates = getDateCandidates(text);
  const possibleDate = candidates.mdy ?? candidates.dmy;
  if (possibleDate === null) return new Rejection('Not a date. Write it like 2024-03-25.');
  if (dateOrder === undefined && isAmbiguousDate(candidates)) return null;
  const date = dateOrder === undefined ? possibleDate : candidates[dateOrder];
  if (date === null) {
    return new Rejection(`Not a date with the ${dateOrder === 'dmy' ? 'day' : 'month'} first.`);
  }
  if (date > today) return new Rejection('This date is in the future.');
  if (date < `${MIN_YEAR}-01-01`) return new Rejection(`This date is before ${MIN_YEAR}.`);
  return date;
}
