import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig({
  ...tests,
  testDir: '.',
  timeout: 300_000,
  use: { ...tests.use, deviceScaleFactor: 1.5 },
  projects: [{ testMatch: 'month.ts' }],
  webServer: { ...tests.webServer, cwd: '../..' },
});
