import type { Files, PickedFile, Printer } from '@/services/files';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  pickFile,
  createOutputFile: (fileName, type) => {
    const parts: string[] = [];
    return Promise.resolve({
      appendText: (text) => Promise.resolve(void parts.push(text)),
      share: () => {
        const href = URL.createObjectURL(new Blob(parts, { type }));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        return Promise.resolve();
      },
    });
  },
};

/** Opens the page in a new tab, where the browser can print it. */
export const browserPrinter: Printer = {
  sharePdf: (_fileName, html) => {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    return Promise.resolve();
  },
};
