import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 690 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: VIEWPORTS.map((viewport) => ({ name: `${viewport.width} wide`, use: { viewport } })),
});
