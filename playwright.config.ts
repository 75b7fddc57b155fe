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
  // A worker that misses a notification finds its job within 10 seconds, and an e-mail passes through three queues.
  expect: { timeout: 45_000 },
  workers: '100%',
  reporter: 'list',
  use: {
    // Hinting rounds each glyph's width, which spaces and wraps text unlike a phone.
    launchOptions: { executablePath, args: ['--font-render-hinting=none'] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'America/New_York',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', fullyParallel: true },
    { name: 'demo-setup', testDir: 'e2e/screenshots', testMatch: 'demo.setup.ts', teardown: 'demo-teardown' },
    { name: 'demo-teardown', testDir: 'e2e/screenshots', testMatch: 'demo.teardown.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      dependencies: ['demo-setup'],
      fullyParallel: true,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
});
