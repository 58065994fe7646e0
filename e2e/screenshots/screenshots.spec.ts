import path from 'node:path';

import { test } from '../support/fixtures';
import { TOURS } from '../tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_MS = 300;
const THEME_CHANGE_MS = 120;

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page, viewport }) => {
    await runTour(app, async (stateName, text) => {
      await app.getText(text).waitFor();
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(THEME_CHANGE_MS);
        const directory = path.join(OUTPUT_DIRECTORY, `${colorScheme}-${viewport?.width}`);
        await page.screenshot({ path: path.join(directory, `${stateName}.png`) });
      }
    });
  });
}
