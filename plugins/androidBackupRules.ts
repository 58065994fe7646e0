import type { XML } from 'expo/config-plugins';

import { DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../src/device/storageNames';

/** path is relative to Context.getFilesDir(). Android excludes every path that no rule includes. */
function createRule(path: string, attributes: Record<string, string> = {}): XML.XMLObject {
  return { $: { domain: 'file', path, ...attributes } };
}

// Commits stay in the WAL file until a checkpoint.
const DATABASE_RULES = [
  createRule(`SQLite/${DATABASE_FILE_NAME}`),
  createRule(`SQLite/${DATABASE_FILE_NAME}-wal`),
];

export const EXTRACTION_RULES_NAME = 'data_extraction_rules';
export const BACKUP_CONTENT_NAME = 'full_backup_content';

/** Android skips a whole cloud backup above 25 MB, so only device transfer includes the photos. */
export const BACKUP_RULES_BY_RESOURCE_PATH: Record<string, XML.XMLObject> = {
  // Android 12 and later.
  [`xml/${EXTRACTION_RULES_NAME}.xml`]: {
    'data-extraction-rules': {
      'cloud-backup': { include: DATABASE_RULES },
      'device-transfer': { include: [...DATABASE_RULES, createRule(PHOTO_DIRECTORY_NAME)] },
    },
  },
  // Android 9 to 11.
  [`xml-v28/${BACKUP_CONTENT_NAME}.xml`]: {
    'full-backup-content': {
      include: [
        ...DATABASE_RULES,
        createRule(PHOTO_DIRECTORY_NAME, { requireFlags: 'deviceToDeviceTransfer' }),
      ],
    },
  },
  // Android 8 and earlier, which do not support requireFlags.
  [`xml/${BACKUP_CONTENT_NAME}.xml`]: { 'full-backup-content': { include: DATABASE_RULES } },
};
