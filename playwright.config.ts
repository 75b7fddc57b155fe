import { defineConfig } from '@playwright/test';
import which from 'which';
import { readDevConfiguration } from './apps/server/dev/environment';

readDevConfiguration();
const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
if (executablePath === null) {
  console.error('Chromium was not found: put `chromium` on PATH or set CHROMIUM_PATH.');
  process.exit(1);
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true, use: { deviceScaleFactor: 1.5 } },
  ],
});
