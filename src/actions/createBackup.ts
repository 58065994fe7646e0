import { listPhotoFileNames } from '@/db/animals';
import { BACKUP_TABLES, countBackupRecords } from '@/db/backupTables';
import { loadSettings, saveSettings } from '@/db/settings';
import { forEachPage } from '@/db/table';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  formatBackupLine,
  RECORD_TYPES,
} from '@/domain/backup/format';
import { sumNumbers } from '@/domain/decimal';
import { getExportFileName } from '@/domain/export/fileName';
import { createProgressCounter, type ProgressListener } from '@/domain/progress';
import { preferencesSchema } from '@/domain/settings';

import type { ActionContext } from './context';

/** Writes every record and photo from one read transaction, then opens the share sheet. */
export async function createBackup(
  context: ActionContext,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, files, photoStore, clock, locale, appVersion } = context;
  const createdAt = clock.getNow();
  const file = await files.createOutputFile(
    getExportFileName('backup', createdAt, 'jsonl'),
    'application/octet-stream',
  );

  await database.runTransaction(async (transaction) => {
    const counts = await countBackupRecords(transaction);
    const addProgress = createProgressCounter(sumNumbers(Object.values(counts)), onProgress);
    const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, appVersion };
    const preferences = preferencesSchema.parse(await loadSettings(transaction, locale));
    await file.appendText(
      formatBackupLine('header', header) + formatBackupLine('settings', preferences),
    );

    for (const fileName of await listPhotoFileNames(transaction)) {
      const base64 = await photoStore.readBase64(fileName);
      if (base64) await file.appendText(formatBackupLine('photo', { fileName, base64 }));
      else counts.photo -= 1;
      addProgress(1);
    }
    for (const type of RECORD_TYPES) {
      await forEachPage(transaction, BACKUP_TABLES[type], async (records) => {
        await file.appendText(records.map((record) => formatBackupLine(type, record)).join(''));
        addProgress(records.length);
      });
    }
    await file.appendText(formatBackupLine('end', counts));
  });

  await file.share();
  await saveSettings(database, { lastBackupAt: createdAt });
}
