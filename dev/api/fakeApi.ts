import { buildServer, type ServerOptions, systemClock } from '@penside/server';
import type { FastifyInstance } from 'fastify';

import { createDemoNotes } from './demoNotes';
import { seedDemoReports } from './demoReports';
import { seedDemoResults } from './demoResults';
import { addFaultInjection } from './faultInjection';
import { createMemoryStores } from './memoryStores';

interface FakeApiOptions extends Omit<ServerOptions, 'stores'> {
  withDemoData?: boolean;
}

/** Builds the real routes on in-memory stores. Caching is off by default, so a write shows at once. */
export function buildFakeApi({
  clock = systemClock,
  withDemoData = false,
  ...options
}: FakeApiOptions = {}): FastifyInstance {
  const stores = createMemoryStores(withDemoData ? createDemoNotes(clock.getNow()) : []);
  const server = buildServer({ cacheTtlMs: 0, ...options, stores, clock });
  addFaultInjection(server);
  if (withDemoData) {
    server.addHook('onReady', async () => {
      await seedDemoReports(stores.signal, clock.getNow());
      await seedDemoResults(stores.results, clock.getNow());
    });
  }
  return server;
}
