import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expo-cli';

const MAX_BUNDLE_BYTES = 7_000_000;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = await createTemporaryDirectory();

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function getBundlePath(platform) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

async function listSources(platform) {
  return (await readJson(`${await getBundlePath(platform)}.map`)).sources;
}

beforeAll(async () => {
  const bytecodeOptions = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  // By default, Metro uses one of two cores.
  const workerOptions = ['--max-workers', String(availableParallelism())];
  await runExpo(
    ['export', '--source-maps', '--output-dir', outputDirectory, ...workerOptions, ...bytecodeOptions],
    APP_DIRECTORY,
  );
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('has the device adapters', async () => {
    expect(await listSources(platform)).toContainEqual(
      expect.stringMatching(/apps\/mobile\/src\/adapters\/device-services/),
    );
  });

  test('has nothing from dev/ or test/', async () => {
    const sources = await listSources(platform);

    expect(sources.filter((source) => /apps\/\w+\/(dev|test)\//.test(source))).toEqual([]);
  });

  test('is under 7 MB', async () => {
    const { size } = await stat(await getBundlePath(platform));

    expect(size).toBeLessThan(MAX_BUNDLE_BYTES);
  });
});
