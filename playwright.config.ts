import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { browserPath } from './e2e/find-browser';

const PORT = 8099;

// Set E2E_URL to test a running dev server instead of a fresh export.
const runningApp = process.env.E2E_URL;

export default defineConfig({
  testDir: 'e2e',
  // In CI the tests share as few as two cores with every other stage.
  timeout: 360_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  reporter: 'list',
  use: {
    baseURL: runningApp ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: browserPath },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: runningApp
    ? undefined
    : {
        // Compressing the engine afresh for each test would cost more than most tests do.
        command: `expo export --platform web --output-dir dist/web && serve dist/web --single --no-compression --no-clipboard --listen tcp://localhost:${PORT}`,
        url: `http://localhost:${PORT}`,
        env: { EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
        timeout: 900_000,
      },
});
