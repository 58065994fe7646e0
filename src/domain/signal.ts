import {
  type Board,
  type BoardDiagnosis,
  findDistrictProblem,
  getIsoWeek,
  getIsoWeekStart,
  getReportableDiagnosis,
  getUtcDate,
  type SignalReport,
  severitySchema,
} from '@penside/contract';
import { z } from 'zod';

import { idSchema } from './animal';
import type { Case } from './case';
import { roundDecimal, sumNumbers } from './decimal';
import type { Settings } from './settings';
import { formatCount } from './text';
import { type CalendarDate, DAY_MS, instantSchema } from './time';
import { formatDate, type TimeFormat } from './timeFormat';
import { getCurrentCount, getTrend, getTrendBaselineMean, isWellAboveUsual } from './trend';

/** A report as the phone keeps it. Only the four SignalReport fields are ever sent. */
export const storedReportSchema = z.object({
  caseId: idSchema,
  district: z.string(),
  diagnosis: z.string(),
  isoWeek: z.string(),
  severity: severitySchema,
  /** `restored` was queued in a backup. It may have been sent since, so it is not sent again. */
  status: z.enum(['queued', 'sent', 'restored']),
  queuedAt: instantSchema,
});
export type StoredReport = z.infer<typeof storedReportSchema>;

export interface CachedBoard {
  board: Board;
  fetchedAt: number;
}

/** The report for closing the case at closedAt, or null while contribution is off. */
export function createSignalReport(
  { bodySystem, severity }: Pick<Case, 'bodySystem' | 'severity'>,
  finalDiagnosis: string,
  { isContributing, district }: Pick<Settings, 'isContributing' | 'district'>,
  closedAt: number,
): SignalReport | null {
  if (!isContributing || district === '') return null;
  return {
    district,
    diagnosis: getReportableDiagnosis(finalDiagnosis, bodySystem),
    isoWeek: getIsoWeek(closedAt),
    severity,
  };
}

const DISTRICT_MESSAGES = {
  tooShort: 'Enter a county or area, at least 2 characters',
  tooLong: 'Use at most 60 characters',
  noLetterOrDigit: 'A district needs a letter or a digit',
  controlCharacter: 'Remove the hidden characters and type it again',
  emailAddress: 'This looks like an email address. Enter a county or area.',
  phoneNumber: 'This looks like a phone number. Enter a county or area.',
};

export function validateDistrict(district: string): string | null {
  const problem = findDistrictProblem(district);
  return problem && DISTRICT_MESSAGES[problem];
}

function getAlertRank({ weeklyCounts }: BoardDiagnosis): number {
  return isWellAboveUsual(weeklyCounts)
    ? 0
    : { rising: 1, steady: 2, falling: 3 }[getTrend(weeklyCounts)];
}

/** Rising diagnoses first, then by this week's count. */
export function sortBoardDiagnoses({ diagnoses }: Board): BoardDiagnosis[] {
  return [...diagnoses].sort(
    (left, right) =>
      getAlertRank(left) - getAlertRank(right) ||
      getCurrentCount(right.weeklyCounts) - getCurrentCount(left.weeklyCounts),
  );
}

export function getWeekStartDate(isoWeek: string): CalendarDate {
  return getUtcDate(getIsoWeekStart(isoWeek));
}

/** The board's last week, and how much of it the counts cover. */
export function getWeekProgress({ generatedAt }: Board): {
  startDate: CalendarDate;
  dayNumber: number;
} {
  const generatedAtMs = Date.parse(generatedAt);
  const isoWeek = getIsoWeek(generatedAtMs);
  return {
    startDate: getWeekStartDate(isoWeek),
    dayNumber: Math.floor((generatedAtMs - getIsoWeekStart(isoWeek)) / DAY_MS) + 1,
  };
}

export function formatWeekProgress(board: Board, format: TimeFormat): string {
  const { startDate, dayNumber } = getWeekProgress(board);
  return `Week of ${formatDate(startDate, format)} · day ${dayNumber} of 7`;
}

export function formatTrendSummary(weeklyCounts: readonly number[]): string {
  return [
    `The three weeks before averaged ${roundDecimal(getTrendBaselineMean(weeklyCounts), 1)}.`,
    `The last full week was ${getTrend(weeklyCounts.slice(0, -1))}.`,
    `${formatCount(sumNumbers(weeklyCounts), 'report')} in eight weeks.`,
  ].join(' ');
}
