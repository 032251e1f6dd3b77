import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.screens.ts', fullyParallel: true },
  ],
});
