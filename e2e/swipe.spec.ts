import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a swipe to the right completes a task', async ({ app, page }) => {
  await app.runCommand('loadDemoHerd');
  await app.openTab('Tasks');
  const rechecks = page.getByRole('button', { name: /^Recheck/ });
  const { x, y, height } = (await rechecks.first().boundingBox())!;
  const taskText = (await rechecks.first().textContent())!;

  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 250, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(rechecks.filter({ hasText: taskText })).toHaveCount(0);
});
