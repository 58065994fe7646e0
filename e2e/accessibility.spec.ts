import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { TOURS } from './tours';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = [
  'button',
  'link',
  'radio',
  'checkbox',
  'switch',
  'tab',
  'menuitem',
  'slider',
]
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();
const FADE_MS = 300;

/** Includes unlabelled controls and low contrast. */
async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName} has no axe violation and no small touch target`, async ({ app, page }) => {
    await runTour(app, async (stateName, text) => {
      await app.getText(text).waitFor();
      await page.waitForTimeout(FADE_MS);

      expect.soft(await listAxeViolations(page), stateName).toEqual([]);
      expect.soft(await listSmallTargets(page), stateName).toEqual([]);
    });
  });
}
