import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { PORTS, PREVIEW_URL } from './test/e2e/support/addresses';

function findChromium() {
  try {
    return execSync(
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
      { encoding: 'utf8' },
    ).trim();
  } catch {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
}

export default defineConfig({
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'screens', testDir: 'test/screens', timeout: 300_000 },
  ],
  // Journeys share one fake register and one agent queue.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: `test-results/${PORTS.api}`,
  globalSetup: './test/e2e/support/global-setup.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    command: 'tsx test/e2e/support/start-stack.ts',
    wait: { stdout: /Stack is ready/ },
    stdout: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
