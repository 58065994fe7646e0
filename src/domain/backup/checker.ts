import {
  type BackupCounts,
  type BackupLine,
  COUNTED_TYPES,
  createEmptyCounts,
  LINE_TYPES,
} from './format';
import { createDamageError, NOT_A_BACKUP_MESSAGE } from './parseLine';
import { UserError } from '../errors';
import { getIdentityKey } from '../text';

export interface BackupSummary {
  createdAt: number;
  counts: BackupCounts;
}

interface BackupChecker {
  checkLine: (line: BackupLine, lineNumber: number) => void;
  /** Call after the last line. */
  getSummary: () => BackupSummary;
}

const PARENT_TYPES = ['animal', 'case', 'course'] as const;

function getUniqueKeys(line: BackupLine): string[] {
  const keys = 'id' in line.data ? [`${line.type} ${line.data.id}`] : [];
  if (line.type === 'animal') {
    keys.push(`tag ${getIdentityKey(line.data.tag)}`);
    if (line.data.eid !== null) keys.push(`EID ${line.data.eid}`);
  }
  if (line.type === 'drillAttempt' && line.data.mode === 'ranked')
    keys.push(`the ranked drill of ${line.data.date}`);
  return keys;
}

/** Checks what no single line can show: order, uniqueness, references and the closing counts. */
export function createBackupChecker(): BackupChecker {
  const counts = createEmptyCounts();
  const usedKeys = new Set<string>();
  let typeIndex = 0;
  let createdAt: number | undefined;
  let expectedCounts: BackupCounts | undefined;

  function checkLine(line: BackupLine, lineNumber: number): void {
    if (LINE_TYPES.indexOf(line.type) < typeIndex)
      throw createDamageError(lineNumber, `the ${line.type} is out of order`);
    typeIndex = LINE_TYPES.indexOf(line.type);

    const fields: Record<string, unknown> = line.data;
    for (const parentType of PARENT_TYPES) {
      const parentId = fields[`${parentType}Id`];
      if (typeof parentId === 'string' && !usedKeys.has(`${parentType} ${parentId}`)) {
        throw createDamageError(lineNumber, `the ${line.type}’s ${parentType} is missing`);
      }
    }
    for (const key of getUniqueKeys(line)) {
      if (usedKeys.has(key)) throw createDamageError(lineNumber, `${key} appears twice`);
      usedKeys.add(key);
    }

    if (line.type === 'header') createdAt = line.data.createdAt;
    else if (line.type === 'end') expectedCounts = line.data;
    else if (line.type !== 'settings') counts[line.type] += 1;
  }

  function getSummary(): BackupSummary {
    if (createdAt === undefined) throw new UserError(NOT_A_BACKUP_MESSAGE);
    if (!expectedCounts)
      throw new UserError('This backup is cut short: its closing line is missing.');
    for (const type of COUNTED_TYPES) {
      if (counts[type] !== expectedCounts[type]) {
        throw new UserError(
          `This backup is incomplete: it should hold ${expectedCounts[type]} ${type} records, and holds ${counts[type]}.`,
        );
      }
    }
    return { createdAt, counts };
  }

  return { checkLine, getSummary };
}
