import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  BUNDLED_API_HOST,
  findChromium,
  getTestDatabaseUrl,
  PREVIEW_URL,
} from './e2e/harness/settings.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GH',
    timezoneId: 'Africa/Accra',
    contextOptions: { reducedMotion: 'reduce' },
    // Chromium treats a page that was loaded offline as public, and would block its API requests.
    permissions: ['local-network-access'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [`--host-resolver-rules=MAP ${BUNDLED_API_HOST} 127.0.0.1:${API_PORT}`],
    },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      name: 'preview',
      command: 'npx tsx e2e/harness/servePreview.ts',
      url: PREVIEW_URL,
      // An export with an empty Metro cache takes minutes on a slow machine.
      timeout: 600_000,
    },
    {
      name: 'api',
      command: 'npx tsx e2e/harness/serveApi.ts',
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL: getTestDatabaseUrl(),
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        LOG_LEVEL: 'error',
      },
      timeout: 120_000,
    },
  ],
});
