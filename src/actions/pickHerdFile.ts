import { assertImportSize, type HerdTable, parseHerdTable } from '@/domain/herdImport';

import type { ActionContext } from './context';

export interface HerdFile {
  name: string;
  table: HerdTable;
}

/** Resolves to null when the user cancels. */
export async function pickHerdFile({ files }: ActionContext): Promise<HerdFile | null> {
  const file = await files.pickFile();
  if (!file) return null;
  assertImportSize(file.sizeBytes);
  return { name: file.name, table: parseHerdTable(await file.readBytes(0, file.sizeBytes)) };
}
