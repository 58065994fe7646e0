import { formatCount } from '../text';
import { type CellParser, memoizeParser } from './cells';
import { matchColumns } from './columns';
import { inferDateOrder, parseDateCell } from './dates';
import { parseEidCell } from './identifiers';
import { isPlaceholder, parseCulledCell, parseQuarantineCell, parseSexCell } from './keywords';
import {
  createBcsParser,
  findWeightAmbiguity,
  findWeightUnit,
  parseAgeCell,
  parseWeightCell,
} from './measurements';
import { type CellParsers, readAnimals } from './readAnimals';
import type {
  Ambiguity,
  HerdReading,
  HerdRow,
  HerdTable,
  ImportedAnimal,
  ImportOptions,
} from './types';

const EXAMPLE_CELL_COUNT = 3;

function skipPlaceholders<Value>(parse: CellParser<Value>): CellParser<Value> {
  return (text) => (isPlaceholder(text) ? null : parse(text));
}

function createColumnParser<Value>(parse: CellParser<Value>): CellParser<Value> {
  return memoizeParser(skipPlaceholders(parse));
}

function createTagAmbiguity(exampleRow: HerdRow | undefined): Ambiguity {
  const question = 'Which column holds the ear tag?';
  if (exampleRow === undefined) return { kind: 'tagColumn', message: question };
  const values = exampleRow.cells.filter(Boolean).slice(0, EXAMPLE_CELL_COUNT).join(', ');
  return {
    kind: 'tagColumn',
    message: `${question} Row ${exampleRow.rowNumber} starts with ${values}.`,
  };
}

function findSexAmbiguity(animals: readonly ImportedAnimal[]): Ambiguity | undefined {
  const animalsWithoutSex = animals.filter((animal) => animal.sex === null);
  const [example] = animalsWithoutSex;
  if (example === undefined) return undefined;
  return {
    kind: 'sex',
    message: `Which sex should be used where the file gives none? It is missing for ${formatCount(animalsWithoutSex.length, 'animal')}, starting with ${example.tag} in row ${example.rowNumber}.`,
  };
}

/** Reads the animals of table. To resolve an ambiguity, call again with the answer in options. */
export function readHerdTable(table: HerdTable, options: ImportOptions): HerdReading {
  const { headers, rows } = table;
  const columns = matchColumns(headers, options.columns);
  const usedIndexes = new Set(Object.values(columns));
  const unusedColumns = headers.filter((_, index) => !usedIndexes.has(index));
  if (columns.tag === null && columns.eid === null) {
    const ambiguities = [createTagAmbiguity(rows[0])];
    return { columns, unusedColumns, animals: [], ambiguities, rejectedRows: [] };
  }

  const dates = options.dateOrder
    ? { dateOrder: options.dateOrder }
    : inferDateOrder(rows, columns);
  const weightHeader = columns.weightKg === null ? undefined : headers[columns.weightKg];
  const weightUnit = findWeightUnit(weightHeader ?? '') ?? options.weightUnit;
  const parsers: CellParsers = {
    eid: skipPlaceholders(parseEidCell),
    sex: createColumnParser(parseSexCell),
    date: createColumnParser((text) => parseDateCell(text, dates.dateOrder, options.today)),
    age: createColumnParser(parseAgeCell),
    weight: createColumnParser((text) => parseWeightCell(text, weightUnit)),
    bcs: createColumnParser(createBcsParser(rows, columns.bcs)),
    quarantine: createColumnParser(parseQuarantineCell),
    culled: createColumnParser(parseCulledCell),
  };
  const { animals, rejectedRows } = readAnimals(
    table,
    columns,
    parsers,
    options.defaultSex ?? null,
  );
  const ambiguities = [
    dates.ambiguity,
    weightUnit === undefined ? findWeightAmbiguity(rows, columns.weightKg) : undefined,
    findSexAmbiguity(animals),
  ].filter((ambiguity) => ambiguity !== undefined);
  return { columns, unusedColumns, animals, ambiguities, rejectedRows };
}
