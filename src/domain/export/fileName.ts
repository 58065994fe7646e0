import { getLocalDate } from '../time';

/** "penside-backup-2027-01-08.jsonl". subject may be a tag, so only safe characters are kept. */
export function getExportFileName(subject: string, now: number, extension: string): string {
  return `penside-${subject.replace(/[^\p{L}\p{N}]+/gu, '-')}-${getLocalDate(now)}.${extension}`;
}
