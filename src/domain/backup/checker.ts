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

const PARENT_FIELDS = Object.entries({ animal: 'animalId', case: 'caseId', course: 'courseId' });

/** The values of line that must be unique, each with the name of its kind. */
function getUniqueKeys({ type, data }: BackupLine): [kind: string, key: string][] {
  const keys: [string, string][] = 'id' in data ? [[type, data.id]] : [];
  if (type === 'animal') keys.push(['tag', getIdentityKey(data.tag)]);
  if (type === 'animal' && data.eid !== null) keys.push(['EID', data.eid]);
  if (type === 'drillAttempt' && data.mode === 'ranked') keys.push(['ranked drill', data.date]);
  return keys;
}

/** Checks what no single line can show: order, uniqueness, references and the closing counts. */
export function createBackupChecker(): BackupChecker {
  const counts = createEmptyCounts();
  const keysByKind: Record<string, Set<string>> = {};
  let typeIndex = 0;
  let createdAt: number | undefined;
  let expectedCounts: BackupCounts | undefined;

  function checkLine(line: BackupLine, lineNumber: number): void {
    if (LINE_TYPES.indexOf(line.type) < typeIndex)
      throw createDamageError(lineNumber, `the ${line.type} is out of order`);
    typeIndex = LINE_TYPES.indexOf(line.type);

    const fields: Record<string, unknown> = line.data;
    for (const [parentType, field] of PARENT_FIELDS) {
      const parentId = fields[field];
      if (typeof parentId === 'string' && !keysByKind[parentType]?.has(parentId)) {
        throw createDamageError(lineNumber, `the ${line.type}’s ${parentType} is missing`);
      }
    }
    for (const [kind, key] of getUniqueKeys(line)) {
      const keys = (keysByKind[kind] ??= new Set());
      if (keys.has(key)) throw createDamageError(lineNumber, `${kind} ${key} appears twice`);
      keys.add(key);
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
