import type { UseQueryResult } from '@tanstack/react-query';

import { createBackup } from '@/actions/createBackup';
import { exportCsv } from '@/actions/exportCsv';
import {
  printAnimalHistory,
  printDoNotShipList,
  printTreatmentRecord,
} from '@/actions/printRecords';
import { pickBackup } from '@/actions/readBackup';
import { restoreBackup } from '@/actions/restoreBackup';
import { countBackupRecords } from '@/db/backupTables';
import type { BackupCounts } from '@/domain/backup/format';

import { ATTEMPTS_KEY } from './drill';
import { type Mutation, RECORDS_KEY, useAction, useRecordQuery } from './records';
import { SETTINGS_KEY } from './settings';

export function useRecordCountsQuery(): UseQueryResult<BackupCounts> {
  return useRecordQuery(['counts'], countBackupRecords);
}

export function useExportCsvMutation(): Mutation<typeof exportCsv> {
  return useAction(exportCsv, []);
}

export function usePrintDoNotShipListMutation(): Mutation<typeof printDoNotShipList> {
  return useAction(printDoNotShipList, []);
}

export function usePrintAnimalHistoryMutation(): Mutation<typeof printAnimalHistory> {
  return useAction(printAnimalHistory, []);
}

export function usePrintTreatmentRecordMutation(): Mutation<typeof printTreatmentRecord> {
  return useAction(printTreatmentRecord, []);
}

export function useCreateBackupMutation(): Mutation<typeof createBackup> {
  return useAction(createBackup, [SETTINGS_KEY]);
}

export function usePickBackupMutation(): Mutation<typeof pickBackup> {
  return useAction(pickBackup, []);
}

export function useRestoreBackupMutation(): Mutation<typeof restoreBackup> {
  return useAction(restoreBackup, [RECORDS_KEY, SETTINGS_KEY, ATTEMPTS_KEY]);
}
