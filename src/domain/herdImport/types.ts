import type { Sex } from '../animal';
import type { CalendarDate } from '../time';
import type { WeightUnit } from '../units';

export const IMPORT_FIELDS = [
  'tag',
  'eid',
  'name',
  'breed',
  'sex',
  'birthDate',
  'approxAgeMonths',
  'penGroup',
  'weightKg',
  'bcs',
  'quarantine',
  'culled',
  'weightDate',
  'bcsDate',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  tag: 'Tag',
  eid: 'EID',
  name: 'Name',
  breed: 'Breed',
  sex: 'Sex',
  birthDate: 'Birth date',
  approxAgeMonths: 'Age (months)',
  penGroup: 'Pen group',
  weightKg: 'Weight',
  bcs: 'BCS',
  quarantine: 'Quarantine',
  culled: 'Culled',
  weightDate: 'Weight date',
  bcsDate: 'BCS date',
};

export const DATE_ORDERS = ['mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The header index of each field. */
export type ImportColumns = Record<ImportField, number | null>;

export interface HerdRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface HerdTable {
  headers: string[];
  rows: HerdRow[];
}

export interface ImportOptions {
  today: CalendarDate;
  /** The user's reassignments. Null leaves the field out. */
  columns?: Partial<ImportColumns>;
  dateOrder?: DateOrder;
  /** Applies where neither the cell nor its header names a unit. */
  weightUnit?: WeightUnit;
  /** Applies to rows without a readable sex. */
  defaultSex?: Sex;
}

export interface ImportedAnimal {
  rowNumber: number;
  tag: string;
  eid: string | null;
  name: string | null;
  breed: string | null;
  /** Null only while the reading has a `sex` ambiguity. */
  sex: Sex | null;
  birthDate: CalendarDate | null;
  /** Null when birthDate is set. */
  approxAgeMonths: number | null;
  penGroup: string;
  weightKg: number | null;
  weightDate: CalendarDate | null;
  bcs: number | null;
  bcsDate: CalendarDate | null;
  quarantine: boolean;
  /** Also true when died is true. */
  culled: boolean;
  died: boolean;
}

/** An unanswered question. The values that depend on it are null. */
export interface Ambiguity {
  kind: 'dateOrder' | 'weightUnit' | 'sex' | 'tagColumn';
  message: string;
}

/** A skipped row, or a skipped value of a row that is kept. */
export interface RejectedRow {
  rowNumber: number;
  column: string | null;
  value: string | null;
  cause: string;
  isRowSkipped: boolean;
}

export interface HerdReading {
  columns: ImportColumns;
  unusedColumns: string[];
  animals: ImportedAnimal[];
  ambiguities: Ambiguity[];
  rejectedRows: RejectedRow[];
}

export interface ImportPlan {
  newAnimals: ImportedAnimal[];
  registeredAnimals: { id: string; animal: ImportedAnimal }[];
  rejectedRows: RejectedRow[];
}
