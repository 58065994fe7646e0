import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from '@/services/photos';

import { runAsPromise } from './runAsPromise';
import { PHOTO_DIRECTORY_NAME } from './storageNames';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

/** Drops any directory part of fileName, so that it cannot address the database. */
function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), Paths.basename(fileName));
}

function allocatePhotoFile(): File {
  getPhotoDirectory().create({ idempotent: true });
  return getPhotoFile(`${randomUUID()}.jpg`);
}

export const photoStore: PhotoStore = {
  savePhoto: async (uri) => {
    const file = allocatePhotoFile();
    await new File(uri).copy(file);
    return file.name;
  },

  saveBase64: (base64) =>
    runAsPromise(() => {
      const file = allocatePhotoFile();
      file.write(base64, { encoding: 'base64' });
      return file.name;
    }),

  readBase64: async (fileName) => {
    const file = getPhotoFile(fileName);
    return file.exists ? await file.base64() : null;
  },

  getUri: (fileName) => getPhotoFile(fileName).uri,

  listFileNames: () =>
    runAsPromise(() => {
      const directory = getPhotoDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    }),

  deletePhoto: (fileName) =>
    runAsPromise(() => {
      const file = getPhotoFile(fileName);
      if (file.exists) file.delete();
    }),
};
