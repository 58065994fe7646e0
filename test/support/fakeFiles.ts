import { randomUUID } from 'node:crypto';

import type { Files, PickedFile, Printer } from '@/services/files';
import type { PhotoStore } from '@/services/photos';

export function buildPickedFile(content: string | Uint8Array, name = 'picked.csv'): PickedFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

interface FakeFiles extends Files, Printer {
  /** What the next pickFile returns. */
  pickedFile: PickedFile | null;
  /** For a PDF, the content is its HTML. */
  sharedFiles: { fileName: string; content: Buffer }[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    pickedFile: null,
    sharedFiles: [],
    pickFile: async () => files.pickedFile,
    createOutputFile: async (fileName) => {
      const chunks: Buffer[] = [];
      return {
        appendText: async (text) => void chunks.push(Buffer.from(text)),
        share: async () =>
          void files.sharedFiles.push({ fileName, content: Buffer.concat(chunks) }),
      };
    },
    sharePdf: async (fileName, html) =>
      void files.sharedFiles.push({ fileName, content: Buffer.from(html) }),
  };
  return files;
}

/** The content of a saved photo is the text of its source uri. */
export function createFakePhotoStore(): PhotoStore {
  const base64ByFileName = new Map<string, string>();

  async function saveBase64(base64: string): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    base64ByFileName.set(fileName, base64);
    return fileName;
  }

  return {
    saveBase64,
    savePhoto: (uri) => saveBase64(btoa(uri)),
    readBase64: async (fileName) => base64ByFileName.get(fileName) ?? null,
    getUri: (fileName) => `file:///photos/${fileName}`,
    listFileNames: async () => [...base64ByFileName.keys()],
    deletePhoto: async (fileName) => void base64ByFileName.delete(fileName),
  };
}
