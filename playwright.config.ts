import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/find-browser';

const port = Number(process.env.E2E_PORT ?? 4173);
const [width, height] = (process.env.E2E_SIZE ?? '390x844').split('x').map(Number);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width, height },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findBrowser() },
  },
  projects: [
    { name: 'app', testIgnore: 'sync.spec.ts' },
    { name: 'drive-build', testMatch: 'support/drive.setup.ts', timeout: 600_000 },
    { name: 'drive', testMatch: 'sync.spec.ts', dependencies: ['drive-build'] },
  ],
  webServer: { command: `sirv dist/web --host 127.0.0.1 --port ${port} --quiet`, port },
});
