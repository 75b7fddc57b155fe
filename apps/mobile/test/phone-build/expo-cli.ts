import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function runExpo(commandArguments, projectDirectory) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://hoa.example.com',
    },
  });
}

/** The directory is removed after the tests of the calling file. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'hoa-phone-build-'));
  afterAll(() => rm(directory, { recursive: true }));
  return directory;
}
