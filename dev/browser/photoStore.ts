import { randomUUID } from 'expo-crypto';

import type { PhotoStore } from '@/services/photos';

const KEY_PREFIX = 'photo.';
const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

function saveBase64(base64: string): Promise<string> {
  const fileName = `${randomUUID()}.jpg`;
  localStorage.setItem(KEY_PREFIX + fileName, base64);
  return Promise.resolve(fileName);
}

export const browserPhotoStore: PhotoStore = {
  saveBase64,
  savePhoto: async (uri) => {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return saveBase64(btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')));
  },
  readBase64: (fileName) => Promise.resolve(localStorage.getItem(KEY_PREFIX + fileName)),
  getUri: (fileName) => DATA_URI_PREFIX + localStorage.getItem(KEY_PREFIX + fileName),
  listFileNames: () =>
    Promise.resolve(
      Object.keys(localStorage)
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
    ),
  deletePhoto: (fileName) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + fileName)),
};
