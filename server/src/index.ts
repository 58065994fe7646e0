export { listBoardWeeks } from './board';
export { buildPostgresServer } from './buildPostgresServer';
export { buildServer, type ServerOptions } from './buildServer';
export { DAY_MS, systemClock } from './clock';
export { openDatabase, withConnection } from './postgres/database';
export { createPostgresStores } from './postgres/postgresStores';
export { prepareDatabase } from './postgres/prepareDatabase';
export { insertMissingItems } from './postgres/seedContent';
export { runServer } from './runServer';
export type {
  ContentStore,
  CounterKey,
  DeckStore,
  ResultStore,
  SignalStore,
  Stores,
} from './stores';
