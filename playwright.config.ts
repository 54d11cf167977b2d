import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/chromium';
import { API_PORT, APP_PORT, getDatabaseUrl, WATCH_PORT } from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/wait-for-app.ts',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'npm run dev:watch',
    url: `http://127.0.0.1:${API_PORT}/healthz`,
    env: { HOST: '127.0.0.1', PORT: API_PORT, APP_PORT, WATCH_PORT, DATABASE_URL: getDatabaseUrl(), CATALOG_FILE: '' },
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    timeout: 600_000,
  },
});
