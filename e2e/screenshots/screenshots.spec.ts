import path from 'node:path';

import { test } from '../support/fixtures';
import { TOURS } from '../tours';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 690 },
];
const ANIMATION_MS = 300;
const LAYOUT_MS = 120;

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(tourName, async ({ app, page }) => {
    await runTour(app, async (stateName, text) => {
      await app.getText(text).waitFor();
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(LAYOUT_MS);
          await page.screenshot({
            path: path.join(
              OUTPUT_DIRECTORY,
              `${colorScheme}-${viewport.width}`,
              `${stateName}.png`,
            ),
          });
        }
      }
      await page.setViewportSize(VIEWPORTS[0]);
    });
  });
}
