import type { CsvColumns } from './csv';
import { getAgeMonths, type MeasuredAnimal } from '../animal';
import { type Case, isCaseOpen } from '../case';
import { formatDecimalInput, roundDecimal } from '../decimal';
import { DOSE_UNIT_TEXT } from '../dose';
import type { Examination } from '../examination';
import { type CalendarDate, getLocalDate, getLocalDateTime, roundUpToMinute } from '../time';
import type { Treatment } from '../treatment';
import { getClearAt, type Product } from '../withdrawal';
import { AWAITING_CALVING_TEXT, NO_MILK_TIME_TEXT } from '../withdrawalText';

export const CSV_EXPORTS = ['animals', 'cases', 'examinations', 'treatments'] as const;
export type CsvExport = (typeof CSV_EXPORTS)[number];

/** Whom and what a record is about. */
export interface RecordSubject {
  tag: string;
  penGroup: string;
  /** The diagnosis or body system of the record's case. Null for a routine treatment. */
  condition: string | null;
}

interface ExportRow<Item> {
  record: Item;
  subject: RecordSubject;
}

/** "2027-01-08 09:40" in local time, which spreadsheets read as a date and time. */
function formatInstant(instant: number | null): string {
  if (instant === null) return '';
  return (getLocalDateTime(instant).toISO({ includeOffset: false }) ?? '')
    .slice(0, 16)
    .replace('T', ' ');
}

function formatBoolean(value: boolean): string {
  return value ? 'yes' : 'no';
}

function roundMeasurement(value: number | null): number | null {
  return value === null ? null : roundDecimal(value, 2);
}

function formatPeriodEnd(treatment: Treatment, product: Product): string {
  const clearAt = getClearAt(treatment, product);
  if (clearAt !== null) return formatInstant(roundUpToMinute(clearAt));
  return treatment.milkHours === null ? NO_MILK_TIME_TEXT : AWAITING_CALVING_TEXT;
}

/** The importer reads these columns back to the same values. */
export function createAnimalColumns(today: CalendarDate): CsvColumns<MeasuredAnimal> {
  return {
    Tag: ({ tag }) => tag,
    // The space keeps a spreadsheet from showing the number as 9.82E+14.
    EID: ({ eid }) => eid && `${eid.slice(0, 3)} ${eid.slice(3)}`,
    Name: ({ name }) => name,
    Breed: ({ breed }) => breed,
    Sex: ({ sex }) => sex,
    'Birth date': ({ birthDate }) => birthDate,
    'Age (months)': (animal) => (animal.birthDate ? null : getAgeMonths(animal, today)),
    'Pen group': ({ penGroup }) => penGroup,
    'Weight (kg)': ({ latestWeight }) => latestWeight && formatDecimalInput(latestWeight.value),
    'Weight date': ({ latestWeight }) => latestWeight && getLocalDate(latestWeight.at),
    BCS: ({ latestBcs }) => latestBcs && latestBcs.value,
    'BCS date': ({ latestBcs }) => latestBcs && getLocalDate(latestBcs.at),
    Quarantine: ({ isQuarantined }) => formatBoolean(isQuarantined),
    Culled: ({ disposition }) =>
      disposition === 'died' ? 'died' : formatBoolean(disposition === 'culled'),
  };
}

export const CASE_COLUMNS: CsvColumns<ExportRow<Case>> = {
  Tag: ({ subject }) => subject.tag,
  Presented: ({ record }) => record.presentedOn,
  'Body system': ({ record }) => record.bodySystem,
  Signs: ({ record }) => record.signs.join('; '),
  Severity: ({ record }) => record.severity,
  Status: ({ record }) => (isCaseOpen(record) ? 'open' : 'closed'),
  'Final diagnosis': ({ record }) => (isCaseOpen(record) ? null : record.finalDiagnosis),
  Outcome: ({ record }) => (isCaseOpen(record) ? null : record.outcome),
  Closed: ({ record }) => formatInstant(record.closedAt),
  'Case ID': ({ record }) => record.id,
};

export const EXAMINATION_COLUMNS: CsvColumns<ExportRow<Examination>> = {
  Tag: ({ subject }) => subject.tag,
  Condition: ({ subject }) => subject.condition,
  Examined: ({ record }) => formatInstant(record.at),
  'Temperature (°C)': ({ record }) => roundMeasurement(record.tempC),
  'Heart rate (per min)': ({ record }) => record.hrBpm,
  'Respiratory rate (per min)': ({ record }) => record.rrBpm,
  'Rumen contractions (per 2 min)': ({ record }) => record.rumenPer2Min,
  Dehydration: ({ record }) => record.hydration,
  'Weight (kg)': ({ record }) => roundMeasurement(record.weightKg),
  BCS: ({ record }) => record.bcs,
  Notes: ({ record }) => record.notes,
  'Case ID': ({ record }) => record.caseId,
};

/** The end times are those of one dose. Another dose may hold the animal for longer. */
export const TREATMENT_COLUMNS: CsvColumns<ExportRow<Treatment>> = {
  Tag: ({ subject }) => subject.tag,
  'Pen group': ({ subject }) => subject.penGroup,
  Condition: ({ subject }) => subject.condition ?? 'routine',
  Given: ({ record }) => formatInstant(record.givenAt),
  Drug: ({ record }) => record.drugName,
  Dose: ({ record }) => record.dose,
  'Dose unit': ({ record }) => record.doseUnit,
  Concentration: ({ record }) => record.concentration,
  'Concentration unit': ({ record }) => DOSE_UNIT_TEXT[record.doseUnit].concentration,
  'Weight (kg)': ({ record }) => roundMeasurement(record.weightKg),
  'Volume (mL)': ({ record }) => record.volumeMl,
  Route: ({ record }) => record.route,
  Site: ({ record }) => record.site,
  Quarters: ({ record }) => record.quarters.join(' '),
  'Course dose': ({ record }) => record.doseNumber,
  'Milk hours': ({ record }) => record.milkHours ?? NO_MILK_TIME_TEXT,
  'Minimum dry days': ({ record }) => record.minDryDays,
  Calved: ({ record }) => formatInstant(record.calvedAt),
  'Milk time of this dose ends': ({ record }) => formatPeriodEnd(record, 'milk'),
  'Meat days': ({ record }) => record.meatDays,
  'Meat time of this dose ends': ({ record }) => formatPeriodEnd(record, 'meat'),
  Extralabel: ({ record }) => formatBoolean(record.isExtralabel),
  Lot: ({ record }) => record.lotNumber,
  'Given by': ({ record }) => record.givenBy,
  'Case ID': ({ record }) => record.caseId,
};
