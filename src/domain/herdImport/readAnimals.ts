import { type Disposition, type Sex, UNASSIGNED_PEN } from '../animal';
import { getIdentityKey } from '../text';
import type { CalendarDate } from '../time';
import { type CellParser, getCellText, Rejection } from './cells';
import { createPenResolver, parseNameCell, parseTagCell } from './identifiers';
import { createRowValidator } from './rowKinds';
import type {
  HerdReading,
  HerdRow,
  HerdTable,
  ImportColumns,
  ImportedAnimal,
  ImportField,
  RejectedRow,
} from './types';

export interface CellParsers {
  eid: CellParser<string>;
  sex: CellParser<Sex>;
  date: CellParser<CalendarDate>;
  age: CellParser<number>;
  weight: CellParser<number>;
  bcs: CellParser<number>;
  quarantine: CellParser<boolean>;
  culled: CellParser<Disposition>;
}

type Identity = Pick<ImportedAnimal, 'tag' | 'eid'>;

/** Reads each row as an animal or a skipped row. Of rows with one tag or EID, the first is kept. */
export function readAnimals(
  { headers, rows }: HerdTable,
  columns: ImportColumns,
  parsers: CellParsers,
  defaultSex: Sex | null,
): Pick<HerdReading, 'animals' | 'rejectedRows'> {
  const animals: ImportedAnimal[] = [];
  const rejectedRows: RejectedRow[] = [];
  const rowNumbersByTagKey = new Map<string, number>();
  const rowNumbersByEid = new Map<string, number>();
  const resolvePenSpelling = createPenResolver();
  const validateRow = createRowValidator({ headers, rows });

  function addRejection(
    row: HerdRow,
    columnIndex: number | null,
    cause: string,
    isRowSkipped: boolean,
  ): null {
    const column = columnIndex === null ? null : (headers[columnIndex] ?? null);
    const value = getCellText(row, columnIndex) || null;
    rejectedRows.push({ rowNumber: row.rowNumber, column, value, cause, isRowSkipped });
    return null;
  }

  function skipRow(row: HerdRow, columnIndex: number | null, cause: string): null {
    return addRejection(row, columnIndex, cause, true);
  }

  function parseCell<Value>(
    row: HerdRow,
    field: ImportField,
    parse: CellParser<Value>,
  ): Value | Rejection | null {
    const text = getCellText(row, columns[field]);
    return text === '' ? null : parse(text);
  }

  function readValue<Value>(
    row: HerdRow,
    field: ImportField,
    parse: CellParser<Value>,
  ): Value | null {
    const result = parseCell(row, field, parse);
    return result instanceof Rejection
      ? addRejection(row, columns[field], result.cause, false)
      : result;
  }

  function readIdentity(row: HerdRow): Identity | null {
    const visualTag = columns.tag === columns.eid ? null : parseCell(row, 'tag', parseTagCell);
    const eid = parseCell(row, 'eid', parsers.eid);
    const tag = visualTag ?? eid;
    if (tag === null) return skipRow(row, columns.tag ?? columns.eid, 'This row has no tag.');
    const tagColumn = visualTag === null ? columns.eid : columns.tag;
    if (tag instanceof Rejection) return skipRow(row, tagColumn, tag.cause);

    const tagKey = getIdentityKey(tag);
    const tagRowNumber = rowNumbersByTagKey.get(tagKey);
    if (tagRowNumber) return skipRow(row, tagColumn, `Same tag as row ${tagRowNumber}.`);
    const hasEid = typeof eid === 'string';
    const eidRowNumber = hasEid && rowNumbersByEid.get(eid);
    if (eidRowNumber) return skipRow(row, columns.eid, `Same EID as row ${eidRowNumber}.`);

    rowNumbersByTagKey.set(tagKey, row.rowNumber);
    if (hasEid) rowNumbersByEid.set(eid, row.rowNumber);
    if (eid instanceof Rejection) addRejection(row, columns.eid, eid.cause, false);
    return { tag, eid: hasEid ? eid : null };
  }

  function readAnimal(row: HerdRow, { tag, eid }: Identity): ImportedAnimal {
    const birthDate = readValue(row, 'birthDate', parsers.date);
    const weightKg = readValue(row, 'weightKg', parsers.weight);
    const bcs = readValue(row, 'bcs', parsers.bcs);
    const disposition = readValue(row, 'culled', parsers.culled) ?? 'inHerd';
    return {
      rowNumber: row.rowNumber,
      tag,
      eid,
      name: readValue(row, 'name', parseNameCell),
      breed: readValue(row, 'breed', parseNameCell),
      sex: readValue(row, 'sex', parsers.sex) ?? defaultSex,
      birthDate,
      approxAgeMonths: birthDate === null ? readValue(row, 'approxAgeMonths', parsers.age) : null,
      penGroup: resolvePenSpelling(readValue(row, 'penGroup', parseNameCell) ?? UNASSIGNED_PEN),
      weightKg,
      weightDate: weightKg === null ? null : readValue(row, 'weightDate', parsers.date),
      bcs,
      bcsDate: bcs === null ? null : readValue(row, 'bcsDate', parsers.date),
      quarantine: readValue(row, 'quarantine', parsers.quarantine) ?? false,
      culled: disposition !== 'inHerd',
      died: disposition === 'died',
    };
  }

  for (const row of rows) {
    const cause = validateRow(row);
    const identity = cause === null ? readIdentity(row) : skipRow(row, null, cause);
    if (identity !== null) animals.push(readAnimal(row, identity));
  }
  return { animals, rejectedRows };
}
