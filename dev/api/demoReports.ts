import { getDistrictKey, type Severity } from '@penside/contract';
import { type CounterKey, listBoardWeeks, type SignalStore } from '@penside/server';

// Invented counts, oldest week first. Pneumonia is well above usual, scours and cryptosporidiosis
// are rising, foot rot and pinkeye are falling, and hardware disease is too rare to be shown.
const WEEKLY_COUNTS: Record<string, Record<string, number[]>> = {
  'Tulare County': {
    'Pneumonia (BRD)': [3, 4, 3, 4, 4, 5, 6, 13],
    'Clinical mastitis': [6, 7, 5, 6, 7, 6, 6, 6],
    'Calf scours': [2, 3, 2, 3, 3, 4, 4, 5],
    Ketosis: [2, 2, 3, 2, 2, 3, 2, 2],
    Metritis: [2, 1, 2, 3, 2, 2, 2, 2],
    'Foot rot': [3, 4, 3, 3, 2, 3, 2, 1],
    'Left displaced abomasum': [1, 0, 1, 1, 0, 1, 1, 1],
  },
  'Kings County': {
    'Pneumonia (BRD)': [1, 2, 1, 2, 1, 2, 2, 4],
    'Clinical mastitis': [3, 3, 4, 3, 2, 4, 3, 4],
    'Calf scours': [1, 1, 2, 1, 2, 1, 2, 3],
    Cryptosporidiosis: [0, 1, 1, 0, 1, 2, 2, 3],
    'Milk fever': [2, 1, 2, 2, 1, 2, 3, 2],
    'Hardware disease': [0, 1, 0, 0, 0, 1, 0, 0],
  },
  'Merced County': {
    'Clinical mastitis': [3, 2, 3, 4, 3, 2, 3, 3],
    'Digital dermatitis': [3, 4, 4, 3, 5, 4, 4, 4],
    Ketosis: [1, 2, 1, 2, 2, 1, 2, 2],
    Metritis: [1, 2, 1, 1, 1, 2, 1, 1],
    'Left displaced abomasum': [0, 1, 0, 0, 1, 0, 0, 0],
  },
  'Weld County': {
    'Pneumonia (BRD)': [2, 2, 3, 2, 3, 2, 3, 4],
    'Calf scours': [1, 0, 1, 1, 1, 1, 2, 2],
    'Foot rot': [3, 2, 3, 2, 3, 2, 1, 1],
    Pinkeye: [5, 4, 4, 3, 2, 2, 1, 0],
  },
};

/** Makes about four reports in ten mild, four moderate and two severe. */
function getSeverity(index: number): Severity {
  if (index % 5 === 4) return 'severe';
  return index % 2 === 0 ? 'mild' : 'moderate';
}

function createReports(
  districtKey: string,
  countsByDiagnosis: Record<string, number[]>,
  weeks: string[],
): CounterKey[] {
  return Object.entries(countsByDiagnosis).flatMap(([diagnosis, counts]) =>
    weeks.flatMap((isoWeek, weekIndex) =>
      Array.from({ length: counts[weekIndex] ?? 0 }, (_, reportIndex) => ({
        districtKey,
        diagnosis,
        isoWeek,
        severity: getSeverity(weekIndex + reportIndex),
      })),
    ),
  );
}

/** Fills each demo district's empty weeks on the board, so a second run adds nothing. */
export async function seedDemoReports(store: SignalStore, nowMs: number): Promise<void> {
  const weeks = listBoardWeeks(nowMs);
  for (const [district, countsByDiagnosis] of Object.entries(WEEKLY_COUNTS)) {
    const districtKey = getDistrictKey(district);
    const storedCounts = await store.listCounts(weeks, districtKey);
    const filledWeeks = new Set(storedCounts.map(({ isoWeek }) => isoWeek));
    await Promise.all(
      createReports(districtKey, countsByDiagnosis, weeks)
        .filter(({ isoWeek }) => !filledWeeks.has(isoWeek))
        .map((report) => store.incrementCounter(report)),
    );
  }
}
