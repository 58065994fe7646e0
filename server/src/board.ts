import {
  BOARD_WEEK_COUNT,
  type Board,
  type BoardDiagnosis,
  getIsoWeek,
  MIN_BOARD_REPORT_COUNT,
} from '@penside/contract';

import { WEEK_MS } from './clock';
import type { SignalCount, SignalStore } from './stores';

/** Returns the weeks on the board, oldest first. The last is the week of nowMs. */
export function listBoardWeeks(nowMs: number): string[] {
  return Array.from({ length: BOARD_WEEK_COUNT }, (_, index) =>
    getIsoWeek(nowMs - (BOARD_WEEK_COUNT - 1 - index) * WEEK_MS),
  );
}

function groupByDiagnosis(counts: SignalCount[], weeks: string[]): Required<BoardDiagnosis>[] {
  const entries = new Map<string, Required<BoardDiagnosis>>();
  for (const { diagnosis, isoWeek, severity, reportCount } of counts) {
    const entry = entries.get(diagnosis) ?? {
      diagnosis,
      weeklyCounts: weeks.map(() => 0),
      severityCounts: { mild: 0, moderate: 0, severe: 0 },
    };
    const weekIndex = weeks.indexOf(isoWeek);
    entry.weeklyCounts[weekIndex] = (entry.weeklyCounts[weekIndex] ?? 0) + reportCount;
    entry.severityCounts[severity] += reportCount;
    entries.set(diagnosis, entry);
  }
  return [...entries.values()];
}

function countReports({ weeklyCounts }: BoardDiagnosis): number {
  return weeklyCounts.reduce((sum, count) => sum + count, 0);
}

/** Returns the board of one district, or of all if districtKey is null, most reported first. */
export async function loadBoard(
  store: SignalStore,
  districtKey: string | null,
  nowMs: number,
): Promise<Board> {
  const weeks = listBoardWeeks(nowMs);
  const diagnoses = groupByDiagnosis(await store.listCounts(weeks, districtKey), weeks)
    .filter((entry) => countReports(entry) >= MIN_BOARD_REPORT_COUNT)
    .sort((a, b) => countReports(b) - countReports(a) || (a.diagnosis < b.diagnosis ? -1 : 1))
    // Within one district, a severity could single out a case.
    .map(({ severityCounts, ...entry }) =>
      districtKey === null ? { ...entry, severityCounts } : entry,
    );
  return { generatedAt: new Date(nowMs).toISOString(), weeks, diagnoses };
}
