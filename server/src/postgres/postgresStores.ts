import type { Stores } from '../stores';
import { createContentStore } from './contentStore';
import type { Database } from './database';
import { createDeckStore } from './deckStore';
import { createResultStore } from './resultStore';
import { createSignalStore } from './signalStore';

export function createPostgresStores(database: Database): Stores {
  return {
    signal: createSignalStore(database),
    content: createContentStore(database),
    decks: createDeckStore(database),
    results: createResultStore(database),
    async checkHealth() {
      await database.query('SELECT 1');
    },
  };
}
