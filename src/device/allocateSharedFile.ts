import { Directory, File, Paths } from 'expo-file-system';

import { DAY_MS } from '@/domain/time';

// On Android the receiving app may read the file after the share sheet has closed.
const RETENTION_MS = DAY_MS;

function deleteExpiredFiles(directory: Directory): void {
  const cutoff = Date.now() - RETENTION_MS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < cutoff) entry.delete();
  }
}

/** Returns an unused cache path named fileName, and deletes expired files of earlier shares. */
export function allocateSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'outgoing');
  directory.create({ idempotent: true });
  deleteExpiredFiles(directory);

  // fileName can contain an ear tag such as "24/101".
  const file = new File(directory, fileName.replace(/[/\\:]/g, '-'));
  if (file.exists) file.delete();
  return file;
}
