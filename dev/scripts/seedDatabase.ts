import {
  createPostgresStores,
  insertMissingItems,
  openDatabase,
  prepareDatabase,
} from '@penside/server';

import { createDemoNotes } from '../api/demoNotes';
import { seedDemoReports } from '../api/demoReports';
import { seedDemoResults } from '../api/demoResults';
import { getDatabaseUrl } from '../localDatabase';

async function seedDatabase(databaseUrl: string): Promise<void> {
  await prepareDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  try {
    const stores = createPostgresStores(database);
    const nowMs = Date.now();
    await insertMissingItems(database, 'protocol_notes', createDemoNotes(nowMs));
    await seedDemoReports(stores.signal, nowMs);
    await seedDemoResults(stores.results, nowMs);
    console.log('The database now holds the demo reports, protocol notes and drill results.');
  } finally {
    await database.close();
  }
}

seedDatabase(getDatabaseUrl()).catch((error: unknown) => {
  console.error(`Seeding failed: ${String(error)}`);
  process.exitCode = 1;
});
