import { ANIMALS, listMeasuredAnimals } from '@/db/animals';
import { CASES } from '@/db/cases';
import type { SqlExecutor } from '@/db/database';
import { EXAMINATIONS } from '@/db/examinations';
import { loadSubjectLookup } from '@/db/recordSubjects';
import { countRecords, forEachPage, type Table } from '@/db/table';
import { TREATMENTS } from '@/db/treatments';
import { type CsvColumns, formatCsvHeader, formatCsvRows } from '@/domain/export/csv';
import {
  CASE_COLUMNS,
  createAnimalColumns,
  type CsvExport,
  EXAMINATION_COLUMNS,
  TREATMENT_COLUMNS,
} from '@/domain/export/csvColumns';
import { getExportFileName } from '@/domain/export/fileName';
import { createProgressCounter, type ProgressListener } from '@/domain/progress';
import { getLocalDate } from '@/domain/time';

import type { ActionContext } from './context';

/** Writes one table from one read transaction, then opens the share sheet. */
export async function exportCsv(
  { database, files, clock }: ActionContext,
  csvExport: CsvExport,
  onProgress: ProgressListener,
): Promise<void> {
  const now = clock.getNow();
  const file = await files.createOutputFile(getExportFileName(csvExport, now, 'csv'), 'text/csv');

  async function writeTable<Item, Row>(
    transaction: SqlExecutor,
    table: Table<Item>,
    columns: CsvColumns<Row>,
    getRows: (page: Item[]) => Row[] | Promise<Row[]>,
  ): Promise<void> {
    const addProgress = createProgressCounter(await countRecords(transaction, table), onProgress);
    await file.appendText(formatCsvHeader(columns));
    await forEachPage(transaction, table, async (page) => {
      await file.appendText(formatCsvRows(columns, await getRows(page)));
      addProgress(page.length);
    });
  }

  await database.runTransaction(async (transaction) => {
    if (csvExport === 'animals') {
      return writeTable(transaction, ANIMALS, createAnimalColumns(getLocalDate(now)), (page) =>
        listMeasuredAnimals(
          transaction,
          page.map(({ id }) => id),
        ),
      );
    }
    const getSubject = await loadSubjectLookup(transaction);
    switch (csvExport) {
      case 'cases':
        return writeTable(transaction, CASES, CASE_COLUMNS, (page) =>
          page.map((record) => ({ record, subject: getSubject(record.id) })),
        );
      case 'examinations':
        return writeTable(transaction, EXAMINATIONS, EXAMINATION_COLUMNS, (page) =>
          page.map((record) => ({ record, subject: getSubject(record.caseId) })),
        );
      case 'treatments':
        return writeTable(transaction, TREATMENTS, TREATMENT_COLUMNS, (page) =>
          page.map((record) => ({ record, subject: getSubject(record.caseId ?? record.animalId) })),
        );
    }
  });
  await file.share();
}
