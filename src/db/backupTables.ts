import {
  type BackupCounts,
  createEmptyCounts,
  RECORD_TYPES,
  type RecordType,
} from '@/domain/backup/format';

import { ANIMALS, listPhotoFileNames } from './animals';
import { CASES } from './cases';
import type { SqlExecutor } from './database';
import { DRILL_ATTEMPTS } from './drillAttempts';
import { EXAMINATIONS } from './examinations';
import { deleteReportQueue, SIGNAL_REPORTS } from './signalReports';
import { countRecords, type Table } from './table';
import { TASKS } from './tasks';
import { COURSES, TREATMENTS } from './treatments';

export const BACKUP_TABLES: Record<RecordType, Table<unknown>> = {
  animal: ANIMALS,
  case: CASES,
  examination: EXAMINATIONS,
  course: COURSES,
  treatment: TREATMENTS,
  task: TASKS,
  report: SIGNAL_REPORTS,
  drillAttempt: DRILL_ATTEMPTS,
};

export async function countBackupRecords(executor: SqlExecutor): Promise<BackupCounts> {
  const counts = createEmptyCounts();
  counts.photo = (await listPhotoFileNames(executor)).length;
  for (const type of RECORD_TYPES) counts[type] = await countRecords(executor, BACKUP_TABLES[type]);
  return counts;
}

/** Sent reports stay, so that a restored case is not reported a second time. */
export async function deleteBackupRecords(executor: SqlExecutor): Promise<void> {
  for (const type of [...RECORD_TYPES].reverse()) {
    if (type === 'report') await deleteReportQueue(executor);
    else await executor.run(`DELETE FROM ${BACKUP_TABLES[type].name}`);
  }
}
