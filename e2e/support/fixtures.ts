import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { buildFakeApi } from '../../dev/api/fakeApi';
import { NOW } from '../../test/support/builders';

interface Fixtures {
  clock: { getNow: () => number };
  apiBaseUrl: string;
  /** A fresh install whose clock starts at NOW. */
  app: AppPage;
}

export const test = baseTest.extend<Fixtures>({
  clock: async ({ context }, provide) => {
    const offsetMs = NOW - Date.now();
    await context.addInitScript(`localStorage['dev.clockOffsetMs'] ??= '${offsetMs}'`);
    await provide({ getNow: () => Date.now() + offsetMs });
  },
  apiBaseUrl: async ({ clock }, provide) => {
    const api = buildFakeApi({ clock, withDemoData: true });
    await provide(await api.listen({ host: '127.0.0.1', port: 0 }));
    api.server.closeAllConnections();
    await api.close();
  },
  app: async ({ page, apiBaseUrl }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppPage(page);
    await app.openPreview(String(process.env.PREVIEW_URL), {
      'dev.apiBaseUrl': apiBaseUrl,
    });
    await provide(app);
    expect(pageErrors).toEqual([]);
  },
});
