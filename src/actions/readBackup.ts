import { type BackupSummary, createBackupChecker } from '@/domain/backup/checker';
import type { BackupLine } from '@/domain/backup/format';
import {
  createDamageError,
  NOT_A_BACKUP_MESSAGE,
  parseBackupLine,
} from '@/domain/backup/parseLine';
import { UserError } from '@/domain/errors';
import type { ProgressListener } from '@/domain/progress';
import type { PickedFile } from '@/services/files';

import type { ActionContext } from './context';

const CHUNK_BYTES = 512 * 1024;
const MAX_LINE_BYTES = 16 * 1024 * 1024;
const LINE_FEED = 0x0a;

/** Reads from offset to the end of a line, which is also the end of a UTF-8 sequence. */
async function readWholeLines(file: PickedFile, offset: number): Promise<Uint8Array> {
  for (let length = CHUNK_BYTES; length <= MAX_LINE_BYTES; length *= 2) {
    const bytes = await file.readBytes(offset, length);
    if (offset + length >= file.sizeBytes) return bytes;
    const lineEnd = bytes.lastIndexOf(LINE_FEED);
    if (lineEnd !== -1) return bytes.subarray(0, lineEnd);
  }
  throw new UserError(NOT_A_BACKUP_MESSAGE);
}

function decodeLines(bytes: Uint8Array, lineNumber: number): string[] {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).split('\n');
  } catch {
    throw createDamageError(lineNumber, 'the text from there on is cut short or is not UTF-8');
  }
}

/** Checks the whole file, with one chunk in memory at a time, and passes each chunk to onLines. */
export async function readBackup(
  file: PickedFile,
  onProgress: ProgressListener,
  onLines?: (lines: BackupLine[]) => Promise<void>,
): Promise<BackupSummary> {
  const checker = createBackupChecker();
  let offset = 0;
  let lineNumber = 0;

  while (offset < file.sizeBytes) {
    const bytes = await readWholeLines(file, offset);
    const lines: BackupLine[] = [];
    for (const text of decodeLines(bytes, lineNumber + 1)) {
      lineNumber += 1;
      if (text.trim() === '' && lineNumber > 1) continue;
      const line = parseBackupLine(text, lineNumber);
      checker.checkLine(line, lineNumber);
      lines.push(line);
    }
    await onLines?.(lines);

    offset += bytes.length + 1;
    onProgress(offset / file.sizeBytes);
    // Reading blocks JavaScript, so it yields to the event loop after each chunk.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return checker.getSummary();
}

/** Lets the user choose a backup and checks it. Resolves to null when the user cancels. */
export async function pickBackup(
  { files }: ActionContext,
  onProgress: ProgressListener,
): Promise<{ file: PickedFile; summary: BackupSummary } | null> {
  const file = await files.pickFile();
  return file && { file, summary: await readBackup(file, onProgress) };
}
