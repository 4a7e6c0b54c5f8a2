import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, BROWSER_OPTIONS } from './e2e/support/environment';

// Tests build records in Node, so its calendar dates must be the browser's.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    launchOptions: BROWSER_OPTIONS,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'large-text', testMatch: 'largeTextScreenshots.ts' },
    { name: 'bench', testDir: 'dev/benchmarks', testMatch: 'app.ts' },
  ],
  webServer: [
    {
      command: 'npm run dev:server',
      env: { API_PORT: String(API_PORT), PUBLIC_URL: API_URL },
      url: `http://127.0.0.1:${API_PORT}/health`,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      timeout: 120_000,
    },
    {
      command: `npm run export:preview && sirv dev/dist --single --dev --quiet --port ${APP_PORT}`,
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
