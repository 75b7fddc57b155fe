import { partition } from 'es-toolkit';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const SLOW_DIRECTORY_PATTERN = /\/test\/(access|bad-input|dev|production)\//;

/** Without timings from an earlier run, Vitest starts small files last, and one slow file would then run alone. */
class SlowFirstSequencer extends BaseSequencer {
  async sort(files) {
    return partition(await super.sort(files), ({ moduleId }) => SLOW_DIRECTORY_PATTERN.test(moduleId)).flat();
  }
}

export default defineConfig({
  test: {
    maxWorkers: '100%',
    sequence: { sequencer: SlowFirstSequencer },
    projects: [
      { test: { name: 'contract', include: ['packages/contract/test/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          exclude: ['apps/server/test/faults/**'],
          globalSetup: 'apps/server/test/support/global-setup.ts',
          setupFiles: 'apps/server/test/support/file-setup.ts',
          // Loading the server's modules takes longer than most files' tests.
          isolate: false,
          restoreMocks: true,
          unstubEnvs: true,
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 60_000, interval: 20 } },
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/*.test.ts'],
          testTimeout: 1_800_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'phone-build',
          include: ['apps/mobile/test/phone-build/*.test.ts'],
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
