import { BCS_RANGE, MAX_AGE_MONTHS, WEIGHT_RANGE_KG } from '../animal';
import { isAmbiguousDecimal, parseDecimal } from '../decimal';
import { convertToStored, formatWeight, type WeightUnit } from '../units';
import { type CellParser, getCellText, memoizeParser, Rejection } from './cells';
import type { Ambiguity, HerdRow } from './types';

const KG_PATTERN = /(kgs?|kilos|kilograms)\W*$/i;
const LB_PATTERN = /(lbs?|pounds)\W*$/i;
const GROUPED_NUMBER_PATTERN = /^\d([ '’]\d{3}([.,]\d+)?|,\d{3}\.\d+|\.\d{3},\d+)$/;
const MONTHS_SUFFIX_PATTERN = /(months?|mos?)$/i;
const BEEF_SCALE_MAX_BCS = 9;

/** Each number that text can mean: "1,012" is 1.012 or 1012. No field's range holds both. */
function getNumberCandidates(text: string): number[] {
  if (isAmbiguousDecimal(text)) {
    return [Number(text.replace(',', '.')), Number(text.replace(/[.,]/, ''))];
  }
  const value = parseDecimal(GROUPED_NUMBER_PATTERN.test(text) ? text.replace(/\D/, '') : text);
  return value === null ? [] : [value];
}

function findInRange(
  values: number[],
  { min, max }: { min: number; max: number },
): number | undefined {
  return values.find((value) => value >= min && value <= max);
}

/** The unit at the end of a header or a cell. */
export function findWeightUnit(text: string): WeightUnit | undefined {
  if (KG_PATTERN.test(text)) return 'kg';
  return LB_PATTERN.test(text) ? 'lb' : undefined;
}

/** The question for a column whose unit is unknown, if any of its cells is a bare number. */
export function findWeightAmbiguity(
  rows: readonly HerdRow[],
  columnIndex: number | null,
): Ambiguity | undefined {
  const exampleRow = rows.find(
    (row) => getNumberCandidates(getCellText(row, columnIndex)).length > 0,
  );
  if (exampleRow === undefined) return undefined;
  return {
    kind: 'weightUnit',
    message: `Are the weights in kg or lb? Row ${exampleRow.rowNumber} has ${getCellText(exampleRow, columnIndex)}.`,
  };
}

/** Returns kg. A unit in text overrides columnUnit. */
export function parseWeightCell(
  text: string,
  columnUnit: WeightUnit | undefined,
): number | Rejection | null {
  const values = getNumberCandidates(text.replace(KG_PATTERN, '').replace(LB_PATTERN, '').trim());
  if (values.length === 0) return new Rejection('Not a weight. Write it like 612.5.');
  const unit = findWeightUnit(text) ?? columnUnit;
  if (unit === undefined) return null;
  const weightsKg = values.map((value) => convertToStored(value, unit));
  const { min, max } = WEIGHT_RANGE_KG;
  return (
    findInRange(weightsKg, WEIGHT_RANGE_KG) ??
    new Rejection(`A weight must be from ${formatWeight(min, unit)} to ${formatWeight(max, unit)}.`)
  );
}

export function parseAgeCell(text: string): number | Rejection {
  const months = parseDecimal(text.replace(MONTHS_SUFFIX_PATTERN, ''));
  if (months !== null && Number.isInteger(months) && months <= MAX_AGE_MONTHS) return months;
  return new Rejection(`An age must be whole months, from 0 to ${MAX_AGE_MONTHS}.`);
}

function parseBcsCell(text: string): number | Rejection {
  const { min, max, step } = BCS_RANGE;
  const bcs = findInRange(getNumberCandidates(text), BCS_RANGE);
  if (bcs !== undefined && bcs % step === 0) return bcs;
  return new Rejection(`A score must be from ${min} to ${max}, in steps of ${step}.`);
}

/**
 * Beef herds often score from 1 to 9, where 5 is ideal and not obese. A column with a score
 * above 5 and no quarter points may be on that scale, so all of its scores are rejected.
 */
export function createBcsParser(
  rows: readonly HerdRow[],
  columnIndex: number | null,
): CellParser<number> {
  const parseScore = memoizeParser(parseDecimal);
  const getScore = (row: HerdRow): number => parseScore(getCellText(row, columnIndex)) ?? 0;
  const beefScaleRow = rows.find((row) => {
    const score = getScore(row);
    return score > BCS_RANGE.max && score <= BEEF_SCALE_MAX_BCS;
  });
  if (!beefScaleRow || rows.some((row) => getScore(row) % 0.5 === BCS_RANGE.step))
    return parseBcsCell;
  const rejection = new Rejection(
    `Row ${beefScaleRow.rowNumber} has a score of ${getScore(beefScaleRow)}, so this column may be on the 1 to 9 scale. Penside uses 1 to 5.`,
  );
  return () => rejection;
}
