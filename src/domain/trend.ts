import { sumNumbers } from './decimal';

type Trend = 'rising' | 'steady' | 'falling';

const TREND_BASELINE_WEEKS = 3;
const ALERT_BASELINE_WEEKS = 7;
const MIN_ALERT_COUNT = 5;

export function getCurrentCount(weeklyCounts: readonly number[]): number {
  return weeklyCounts.at(-1) ?? 0;
}

function getBaseline(weeklyCounts: readonly number[], weekCount: number): number[] {
  return weeklyCounts.slice(-weekCount - 1, -1);
}

export function getTrendBaselineMean(weeklyCounts: readonly number[]): number {
  return sumNumbers(getBaseline(weeklyCounts, TREND_BASELINE_WEEKS)) / TREND_BASELINE_WEEKS;
}

/** Compares the last of weeklyCounts with 1.2 and 0.8 times the mean of the three before it. */
export function getTrend(weeklyCounts: readonly number[]): Trend {
  // Both sides are scaled to integers, because 14 > 1.2 * (35 / 3) in floating point.
  const scaledCount = getCurrentCount(weeklyCounts) * TREND_BASELINE_WEEKS * 10;
  const baselineSum = sumNumbers(getBaseline(weeklyCounts, TREND_BASELINE_WEEKS));
  if (scaledCount > baselineSum * 12) return 'rising';
  return scaledCount < baselineSum * 8 ? 'falling' : 'steady';
}

/** EARS C1: over three sample standard deviations above the mean of the seven weeks before. */
export function isWellAboveUsual(weeklyCounts: readonly number[]): boolean {
  const count = getCurrentCount(weeklyCounts);
  const baseline = getBaseline(weeklyCounts, ALERT_BASELINE_WEEKS);
  const mean = sumNumbers(baseline) / baseline.length;
  const variance = sumNumbers(baseline.map((value) => (value - mean) ** 2)) / (baseline.length - 1);
  return count >= MIN_ALERT_COUNT && count - mean > 3 * Math.max(1, Math.sqrt(variance));
}
