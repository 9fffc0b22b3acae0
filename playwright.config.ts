import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/viewports';
import { findChromium } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  projects: [
    { name: 'app', testIgnore: '**/e2e/scratch/**' },
    { name: 'scratch', testDir: 'e2e/scratch' },
  ],
  // Each worker runs a server and a browser.
  workers: Math.min(4, Math.max(1, Math.floor(availableParallelism() / 2))),
  // A test that passes on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        // A stray request fails its test, and this keeps it from leaving the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
