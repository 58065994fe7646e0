import { BACKUP_TABLES, deleteBackupRecords } from '@/db/backupTables';
import { saveSettings } from '@/db/settings';
import { insertRecords } from '@/db/table';
import { type BackupLine, RECORD_TYPES } from '@/domain/backup/format';
import type { ProgressListener } from '@/domain/progress';
import type { PickedFile } from '@/services/files';

import type { ActionContext } from './context';
import { runPhotoWrite } from './photos';
import { readBackup } from './readBackup';

/** An animal names its staged photo, and nothing that was waiting to be sent is sent again. */
function getRestoredRecord(
  line: BackupLine,
  stagedFileNames: ReadonlyMap<string | null, string>,
): unknown {
  switch (line.type) {
    case 'animal':
      return { ...line.data, photoFileName: stagedFileNames.get(line.data.photoFileName) ?? null };
    case 'report':
      return line.data.status === 'queued' ? { ...line.data, status: 'restored' } : line.data;
    case 'drillAttempt':
      return { ...line.data, status: 'finished' };
    default:
      return line.data;
  }
}

/** Replaces the records with those of file, or changes nothing. */
export function restoreBackup(
  context: ActionContext,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, photoStore } = context;
  // Photos are staged under new names, so the present ones survive a failure.
  const stagedFileNames = new Map<string, string>();

  return runPhotoWrite(context, () =>
    database.runTransaction(async (transaction) => {
      await deleteBackupRecords(transaction);
      await readBackup(file, onProgress, async (lines) => {
        for (const { type, data } of lines) {
          if (type === 'settings') await saveSettings(transaction, data);
          if (type === 'photo')
            stagedFileNames.set(data.fileName, await photoStore.saveBase64(data.base64));
        }
        for (const type of RECORD_TYPES) {
          const records = lines
            .filter((line) => line.type === type)
            .map((line) => getRestoredRecord(line, stagedFileNames));
          await insertRecords(transaction, BACKUP_TABLES[type], records);
        }
      });
    }),
  );
}
