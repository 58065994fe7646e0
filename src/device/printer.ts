import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '@/services/files';

import { allocateSharedFile } from './allocateSharedFile';

// Android ignores this option and takes its margins from the document's @page rule.
const IOS_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };

export const printer: Printer = {
  sharePdf: async (fileName, html) => {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS_PT });
    const file = allocateSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
