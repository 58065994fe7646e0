import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, OutputFile, PickedFile } from '@/services/files';

import { allocateSharedFile } from './allocateSharedFile';
import { runAsPromise } from './runAsPromise';

/**
 * Android returns a content URI that ends in a document id and may not be seekable. A copy into a
 * directory is seekable and has the display name. It replaces the previously picked file.
 */
async function copyToCache(source: File): Promise<File> {
  const directory = new Directory(Paths.cache, 'incoming');
  if (directory.exists) directory.delete();
  directory.create();
  await source.copy(directory);

  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`Copying ${source.uri} produced no file`);
  return copy;
}

function readByteRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Document providers disagree on the MIME type of a CSV file, so every type is selectable.
  const selection = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (selection.canceled) return null;

  const file = await copyToCache(selection.result);
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: (offset, length) => runAsPromise(() => readByteRange(file, offset, length)),
  };
}

function createOutputFile(fileName: string, mimeType: string): OutputFile {
  const file = allocateSharedFile(fileName);
  file.create();
  return {
    appendText: (text) => runAsPromise(() => file.write(text, { append: true })),
    share: () => shareAsync(file.uri, { mimeType }),
  };
}

export const files: Files = {
  pickFile,
  createOutputFile: (fileName, mimeType) =>
    runAsPromise(() => createOutputFile(fileName, mimeType)),
};
