import { DRUGS, MONOGRAPHS, QUESTIONS } from '@penside/content';
import { type Deck, drawDeck, type DrillResult, type ProtocolNote } from '@penside/contract';
import type {
  ContentStore,
  CounterKey,
  DeckStore,
  ResultStore,
  SignalStore,
  Stores,
} from '@penside/server';

function createSignalStore(): SignalStore {
  const reports: CounterKey[] = [];
  return {
    incrementCounter(key) {
      reports.push(key);
      return Promise.resolve();
    },
    listCounts: (isoWeeks, districtKey) =>
      Promise.resolve(
        reports
          .filter((report) => isoWeeks.includes(report.isoWeek))
          .filter((report) => districtKey === null || report.districtKey === districtKey)
          .map((report) => ({ ...report, reportCount: 1 })),
      ),
  };
}

function createContentStore(notes: readonly ProtocolNote[]): ContentStore {
  let version = 0;
  function assignVersion<Item>(item: Item): Item & { version: number; isRetired: boolean } {
    version += 1;
    return { ...item, version, isRetired: false };
  }
  const drugs = DRUGS.map(assignVersion);
  const monographs = MONOGRAPHS.map(assignVersion);
  const protocolNotes = notes.map(assignVersion);

  return {
    getVersion: () => Promise.resolve(version),
    getUpdate(sinceVersion) {
      const isChanged = (item: { version: number }): boolean => item.version > sinceVersion;
      return Promise.resolve({
        version,
        monographs: monographs.filter(isChanged),
        protocolNotes: protocolNotes.filter(isChanged),
        drugs: drugs.filter(isChanged),
      });
    },
  };
}

/** Every date gets the same questions. */
function createFixedDeckStore(): DeckStore {
  const decksByDate = new Map<string, Deck>();
  return {
    findDeck: (date) => Promise.resolve(decksByDate.get(date) ?? null),
    findOrDrawDeck(date) {
      const deck = drawDeck({ date, questions: QUESTIONS, monographs: MONOGRAPHS, seed: 'fixed' });
      decksByDate.set(date, deck);
      return Promise.resolve(deck);
    },
  };
}

/** Returns one total per device, with the date and nickname of its latest result. */
function sumByDevice(results: DrillResult[]): (DrillResult & { playCount: number })[] {
  const totals = new Map<string, DrillResult & { playCount: number }>();
  for (const result of [...results].sort((a, b) => a.date.localeCompare(b.date))) {
    const total = totals.get(result.deviceKey) ?? { score: 0, durationMs: 0, playCount: 0 };
    totals.set(result.deviceKey, {
      ...result,
      score: total.score + result.score,
      durationMs: total.durationMs + result.durationMs,
      playCount: total.playCount + 1,
    });
  }
  return [...totals.values()];
}

function createResultStore(): ResultStore {
  const results = new Map<string, DrillResult & { isoWeek: string }>();
  return {
    insertResult(result, isoWeek) {
      const key = `${result.deviceKey}:${result.date}`;
      const isFirst = !results.has(key);
      if (isFirst) results.set(key, { ...result, isoWeek });
      return Promise.resolve(isFirst);
    },
    getLeaderboard(week, maxEntryCount) {
      const totals = sumByDevice([...results.values()].filter(({ isoWeek }) => isoWeek === week));
      const entries = totals
        .sort((a, b) => b.score - a.score || a.durationMs - b.durationMs)
        .slice(0, maxEntryCount)
        .map((total, index) => ({
          rank: index + 1,
          nickname: total.nickname,
          score: total.score,
          durationMs: total.durationMs,
          playCount: total.playCount,
        }));
      return Promise.resolve({ week, playerCount: totals.length, entries });
    },
  };
}

export function createMemoryStores(protocolNotes: readonly ProtocolNote[] = []): Stores {
  return {
    signal: createSignalStore(),
    content: createContentStore(protocolNotes),
    decks: createFixedDeckStore(),
    results: createResultStore(),
    checkHealth: () => Promise.resolve(),
  };
}
