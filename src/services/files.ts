export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads up to length bytes from offset. The result is shorter at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
}

/** A temporary file that leaves the phone only through the share sheet. */
export interface OutputFile {
  /** Appends text as UTF-8. */
  appendText: (text: string) => Promise<void>;
  /** Opens the share sheet and resolves when it closes. */
  share: () => Promise<void>;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Creates an empty file, replacing an earlier one with the same fileName. */
  createOutputFile: (fileName: string, mimeType: string) => Promise<OutputFile>;
}

export interface Printer {
  /** Renders html to a PDF named fileName and opens the share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
}
