import { z } from 'zod';

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupLine, LINE_SCHEMAS, LINE_TYPES } from './format';
import { UserError } from '../errors';

export const NOT_A_BACKUP_MESSAGE = 'This file is not a Penside backup.';

const envelopeSchema = z.object({ type: z.enum(LINE_TYPES), data: z.unknown() });

/** The part of the first line that every version of the format keeps. */
const signatureSchema = z.object({
  data: z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() }),
});

export function createDamageError(lineNumber: number, cause: string): UserError {
  return new UserError(`This backup is damaged at line ${lineNumber}: ${cause}.`);
}

function parseJson(text: string, lineNumber: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw lineNumber === 1
      ? new UserError(NOT_A_BACKUP_MESSAGE)
      : createDamageError(lineNumber, 'the line is cut short or unreadable');
  }
}

function assertSupportedVersion(firstLine: unknown): void {
  const version = signatureSchema.safeParse(firstLine).data?.data.version;
  if (version === undefined) throw new UserError(NOT_A_BACKUP_MESSAGE);
  if (version > BACKUP_VERSION) {
    throw new UserError(
      'This backup was made by a newer version of Penside. Update the app, then restore it.',
    );
  }
}

/** Throws a UserError that names the line and the field. */
export function parseBackupLine(text: string, lineNumber: number): BackupLine {
  const json = parseJson(text, lineNumber);
  if (lineNumber === 1) assertSupportedVersion(json);

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) throw createDamageError(lineNumber, 'the kind of record is unknown');
  const { type } = envelope;
  const { data, error } = LINE_SCHEMAS[type].safeParse(envelope.data);
  if (error) {
    throw createDamageError(
      lineNumber,
      `the ${type} has an invalid ${error.issues[0]?.path.join('.') || 'form'}`,
    );
  }
  return { type, data } as BackupLine;
}
