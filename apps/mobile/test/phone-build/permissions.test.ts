import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expo-cli';

const workspaceDirectory = await createTemporaryDirectory();
const projectDirectory = path.join(workspaceDirectory, 'apps/mobile');

async function findMatches(filePath, pattern) {
  const text = await readFile(path.join(projectDirectory, filePath), 'utf8');
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

beforeAll(async () => {
  for (const entryName of ['app.json', 'package.json', 'assets']) {
    await cp(path.join(APP_DIRECTORY, entryName), path.join(projectDirectory, entryName), {
      recursive: true,
    });
  }
  await symlink(
    path.join(APP_DIRECTORY, '../../node_modules'),
    path.join(workspaceDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory);
});

test('iOS has usage texts only for what the app uses', async () => {
  const keys = await findMatches('ios/HOABoard/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);

  expect(keys).toEqual([
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    // Expo adds this for debug builds, with a build phase that removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android requests only the permissions that the app uses', async () => {
  const permissions = await findMatches(
    'android/app/src/main/AndroidManifest.xml',
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );

  expect(permissions).toEqual(['INTERNET', 'VIBRATE']);
});
