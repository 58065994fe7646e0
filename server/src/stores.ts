import type { ContentUpdate, Deck, DrillResult, Leaderboard, Severity } from '@penside/contract';

export interface CounterKey {
  districtKey: string;
  diagnosis: string;
  isoWeek: string;
  severity: Severity;
}

export interface SignalCount extends Omit<CounterKey, 'districtKey'> {
  reportCount: number;
}

export interface SignalStore {
  /** Resolves only after the increment is committed. */
  incrementCounter(key: CounterKey): Promise<void>;
  /** Returns the counts of one district, or of all districts if districtKey is null. */
  listCounts(isoWeeks: string[], districtKey: string | null): Promise<SignalCount[]>;
}

export interface ContentStore {
  getVersion(): Promise<number>;
  /** Returns the items above sinceVersion and the current version, from one snapshot. */
  getUpdate(sinceVersion: number): Promise<ContentUpdate>;
}

export interface DeckStore {
  findDeck(date: string): Promise<Deck | null>;
  /** Concurrent calls for one date return the same deck. */
  findOrDrawDeck(date: string): Promise<Deck>;
}

export interface ResultStore {
  /** Returns false, and stores nothing, if the device already has a result for the date. */
  insertResult(result: DrillResult, isoWeek: string): Promise<boolean>;
  getLeaderboard(isoWeek: string, maxEntryCount: number): Promise<Leaderboard>;
}

export interface Stores {
  signal: SignalStore;
  content: ContentStore;
  decks: DeckStore;
  results: ResultStore;
  checkHealth(): Promise<void>;
}

/** Thrown by any store method when the database does not answer. A retry can succeed. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}
