import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: '100%',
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
          testTimeout: 60_000,
          hookTimeout: 60_000,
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
