import { getSearchKey } from '../text';
import { IMPORT_FIELDS, type ImportColumns, type ImportField } from './types';

/** Patterns for the search key of a header. A field takes the column of its earliest match. */
const HEADER_PATTERNS: Record<ImportField, RegExp[]> = {
  tag: [
    /^(animal|cow|calf)?(ear)?tags?(id|no|nr|num|number)?$/,
    /^(vid|(visual|management|mgmt)(tag|id|tagid|no|number))$/,
    /^(animal|cow|calf|heifer)(id|no|nr|num|number)?$/,
    /^(id|idno|idnumber)$/,
  ],
  eid: [/^(eid|rfid|electronic(id|tag))(tag)?(no|number)?$/],
  name: [/^(animal|cow|calf|barn)?name$/],
  breed: [/^(breed(name|code)?|c?brd)$/],
  sex: [/^(sex|gender)$/, /^(animal|stock)?class$/],
  birthDate: [/^(birthdate|dateofbirth|dob|bdat|bdate|birthday|born|bornon|dateborn)[dmy]*$/],
  approxAgeMonths: [/^(approx|approximate)?age(in)?(months?|mos?|mths?)$/],
  penGroup: [
    /^(current)?pen(group|name|id|no|number)?$/,
    /^(management)?group(name|id|no|number)?$/,
    /^(mob|lot|paddock|pasture|location)(name|id|no|number)?$/,
  ],
  weightKg: [
    /^(current|last|latest)?(live|body)?(weight|wt|wgt)(in)?(kgs?|kilos|kilograms|lbs?|pounds)?$/,
  ],
  bcs: [/^(bcs|bodycondition|(body)?conditionscore)(1(to)?5)?$/],
  quarantine: [/^(in|is)?quarantined?$/],
  culled: [/^(is)?culled$/],
  weightDate: [/^(last)?(weight?date|dateweighed|weighedon)[dmy]*$/],
  bcsDate: [/^(last)?(bcsdate|datescored|scoredon)[dmy]*$/],
};

export function isKnownHeader(header: string): boolean {
  const key = getSearchKey(header);
  return IMPORT_FIELDS.some((field) => HEADER_PATTERNS[field].some((pattern) => pattern.test(key)));
}

/** Matches fields to headers by name. A column in assignedColumns goes to no other field. */
export function matchColumns(
  headers: readonly string[],
  assignedColumns: Partial<ImportColumns> = {},
): ImportColumns {
  const keys = headers.map(getSearchKey);
  const assignedIndexes = new Set(Object.values(assignedColumns));

  function isAvailable(index: number, field: ImportField): boolean {
    // An EID column that is chosen as the tag still holds the EID.
    return !assignedIndexes.has(index) || (field === 'eid' && index === assignedColumns.tag);
  }

  function findColumn(field: ImportField): number | null {
    const assignedIndex = assignedColumns[field];
    if (assignedIndex !== undefined) return assignedIndex;
    const indexes = HEADER_PATTERNS[field].map((pattern) =>
      keys.findIndex((key, index) => pattern.test(key) && isAvailable(index, field)),
    );
    return indexes.find((index) => index >= 0) ?? null;
  }

  return Object.fromEntries(
    IMPORT_FIELDS.map((field) => [field, findColumn(field)]),
  ) as ImportColumns;
}
