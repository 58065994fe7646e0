import { getIsoWeek, getIsoWeekStart, getUtcDate } from '@penside/contract';
import { DAY_MS, type ResultStore } from '@penside/server';

const NICKNAMES = [
  'RumenRanger',
  'ChuteBoss',
  'CudCounter',
  'HoofSleuth',
  'ColostrumKid',
  'PingFinder',
  'BolusBandit',
  'HeiferHelper',
];

/** Stores a result per invented player for each day of the current week so far. */
export async function seedDemoResults(store: ResultStore, nowMs: number): Promise<void> {
  const isoWeek = getIsoWeek(nowMs);
  const weekStartMs = getIsoWeekStart(isoWeek);
  for (let dayIndex = 0; weekStartMs + dayIndex * DAY_MS <= nowMs; dayIndex += 1) {
    for (const [playerIndex, nickname] of NICKNAMES.entries()) {
      const variation = (dayIndex * 7 + playerIndex * 5) % 17;
      const result = {
        date: getUtcDate(weekStartMs + dayIndex * DAY_MS),
        score: 195 - playerIndex * 16 + variation,
        durationMs: 84_000 + playerIndex * 11_300 - variation * 900,
        nickname,
        deviceKey: `00000000-0000-4000-8000-${String(playerIndex).padStart(12, 'd')}`,
      };
      await store.insertResult(result, isoWeek);
    }
  }
}
