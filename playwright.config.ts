import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/find-chromium';

const port = process.env.E2E_PORT ?? '8099';

export default defineConfig({
  testDir: 'e2e',
  timeout: 420_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  projects: [{ name: 'journeys' }, { name: 'screenshots', testMatch: 'readme-screenshots.ts' }],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
