import { buildPostgresServer } from '@penside/server';
import { expect } from '@playwright/test';

import type { AppPage } from './support/AppPage';
import { test as baseTest } from './support/fixtures';
import { createTemporaryDatabase } from '../dev/localDatabase';

const test = baseTest.extend({
  apiBaseUrl: async ({ clock }, provide) => {
    const database = await createTemporaryDatabase();
    const api = await buildPostgresServer({ databaseUrl: database.url, clock, cacheTtlMs: 0 });
    await provide(await api.listen({ host: '127.0.0.1', port: 0 }));
    api.server.closeAllConnections();
    await api.close();
    await database.drop();
  },
});

async function openAndCloseCase(app: AppPage) {
  await app.pressButtons('New case');
  await app.chooseOptions('Lameness', 'Mild');
  await app.pressButtons('Save and examine');
  await app.fillFields({ Temperature: '39.5' });
  await app.pressButtons('Save examination', 'Close case', /^Final diagnosis/, /^Foot rot/);
  await app.chooseOptions('Recovered');
  await app.pressButtons('Close case');
  await app.getControl('Reopen').waitFor();
  await app.pressButtons('Back');
}

test('five closed cases, two of them offline, reach a board served from PostgreSQL', async ({
  app,
  page,
  context,
}) => {
  let acceptedCount = 0;
  page.on('response', (response) => {
    if (response.request().method() === 'POST' && response.status() === 204) acceptedCount += 1;
  });
  await app.pressButtons('Add animal');
  await app.fillFields({ 'Ear tag': 'A-101' });
  await app.pressButtons('Save');
  await app.openTab('More');
  await app.pressButtons(/^Signal board/);
  await app.getControl('Contribute my closed cases', 'switch').click();
  await app.fillFields({ District: 'Tulare County' });
  await app.pressButtons('Start contributing', 'Back');
  await app.openAnimal('A-101');

  for (const isOffline of [false, false, false, true, true]) {
    if (isOffline) await expect.poll(() => acceptedCount).toBe(3);
    await context.setOffline(isOffline);
    await openAndCloseCase(app);
  }
  await context.setOffline(false);
  await expect.poll(() => acceptedCount).toBe(5);

  await app.pressButtons('Back');
  await app.openTab('More');
  await app.pressButtons(/^Signal board/);
  await expect(app.getControl(/^Foot rot.* 5 this week/)).toBeVisible();
});
