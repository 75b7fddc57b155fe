import { APP_URL_SCHEME } from '@hoa/contract';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { darkColors, lightColors } from '../../src/ui/tokens';
import { APP_DIRECTORY, createTemporaryDirectory, runExpo } from './expo-cli';

const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '../..');
const PROJECT_ENTRIES = [
  'app.json',
  'app.config.js',
  'package.json',
  'assets',
  'plugins',
  'dev/phone/app.config.js',
  'dev/phone/package.json',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

const { expo: appConfig } = JSON.parse(await readFile(path.join(APP_DIRECTORY, 'app.json'), 'utf8'));
const workspaceDirectory = await createTemporaryDirectory();

const PRODUCTION = {
  name: 'production',
  directory: path.join(workspaceDirectory, 'apps/mobile'),
  iosTarget: 'HOABoard',
  androidPackage: appConfig.android.package,
  scheme: APP_URL_SCHEME,
};
const DEVELOPMENT = {
  name: 'development',
  directory: path.join(PRODUCTION.directory, 'dev/phone'),
  iosTarget: 'HOABoardDev',
  androidPackage: `${appConfig.android.package}.dev`,
  scheme: `${APP_URL_SCHEME}-dev`,
};

function readProjectFile(build, filePath) {
  return readFile(path.join(build.directory, filePath), 'utf8');
}

async function findMatches(build, filePath, pattern) {
  const text = await readProjectFile(build, filePath);
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function readMainActivity(build) {
  const packagePath = build.androidPackage.replaceAll('.', '/');
  return readProjectFile(build, `android/app/src/main/java/${packagePath}/MainActivity.kt`);
}

/** Gives the project its own copy of the compressor, so that the prebuild does not patch the repository's. */
async function runPrebuild({ directory }) {
  const compressorPath = 'node_modules/react-native-compressor';
  await cp(path.join(REPOSITORY_DIRECTORY, compressorPath), path.join(directory, compressorPath), {
    recursive: true,
  });
  await runExpo(['prebuild', '--no-install'], directory);
}

beforeAll(async () => {
  for (const entry of PROJECT_ENTRIES) {
    await cp(path.join(APP_DIRECTORY, entry), path.join(PRODUCTION.directory, entry), { recursive: true });
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(workspaceDirectory, 'node_modules'),
  );
  await runPrebuild(PRODUCTION);
  // Resizing the icons is the slowest step, and Expo caches the results in this directory.
  await symlink(path.join(PRODUCTION.directory, '.expo'), path.join(DEVELOPMENT.directory, '.expo'));
  await runPrebuild(DEVELOPMENT);
});

describe.each([PRODUCTION, DEVELOPMENT])('the $name iOS project', (build) => {
  const infoPlistPath = `ios/${build.iosTarget}/Info.plist`;

  test('has usage texts only for what the app uses', async () => {
    expect(await findMatches(build, infoPlistPath, /<key>(\w+UsageDescription)<\/key>/g)).toEqual([
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      // Expo adds this for debug builds, with a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      // Without this, iOS ends the app when the share sheet saves an image.
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('runs in the background only for pushes', async () => {
    const pattern = /<key>UIBackgroundModes<\/key>\s*<array>\s*(.*?)\s*<\/array>/gs;

    expect(await findMatches(build, infoPlistPath, pattern)).toEqual([
      '<string>remote-notification</string>',
    ]);
  });

  test("installs Stripe's SDK with CocoaPods", async () => {
    expect(await readProjectFile(build, 'ios/Podfile')).toMatch(/^\$StripeDisableSPM = true$.*^target /ms);
  });

  test.each(['maxWidth', 'maxHeight'])("reads the compressor's %s option from a Double", async (option) => {
    const sourcePath = 'node_modules/react-native-compressor/ios/Image/ImageCompressorOptions.swift';

    expect(await readProjectFile(build, sourcePath)).toContain(
      `options.${option} = (value as? NSNumber)?.intValue ?? 1280`,
    );
  });

  test('registers its URL scheme', async () => {
    expect(await readProjectFile(build, infoPlistPath)).toContain(`<string>${build.scheme}</string>`);
  });
});

describe.each([PRODUCTION, DEVELOPMENT])('the $name Android project', (build) => {
  test('requests only the permissions that the app uses', async () => {
    const pattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;

    expect(await findMatches(build, MANIFEST_PATH, pattern)).toEqual(['INTERNET', 'VIBRATE']);
  });

  test("disallows backups whatever a library's manifest says", async () => {
    const [attributes] = await findMatches(build, MANIFEST_PATH, /<application ([^>]*)>/g);

    expect(attributes).toContain('android:allowBackup="false"');
    expect(attributes).toContain('tools:replace="android:allowBackup"');
  });

  test.each([
    '-dontwarn com.stripe.android.pushProvisioning.**',
    '-dontwarn com.naman14.androidlame.**',
    '-dontwarn javazoom.jl.**',
    '-dontwarn org.slf4j.impl.**',
    '-keep interface com.facebook.react.uimanager.HasChildPressedStateDelay { *; }',
  ])('has the R8 rule %s', async (rule) => {
    const rules = await readProjectFile(build, 'android/app/proguard-rules.pro');

    expect(rules.split('\n')).toContain(rule);
  });

  test.each([
    ['play-services-tapandpay', 'subprojects'],
    ['TAndroidLame', "project(':app')"],
    ['jlayer', "project(':app')"],
  ])('excludes %s from %s before the root plugins apply', async (moduleName, scope) => {
    const [beforePlugins] = (await readProjectFile(build, 'android/build.gradle')).split('apply plugin:');
    const scopeBlock = beforePlugins.split(/^}$/m).find((block) => block.includes(`\n${scope} {`));

    expect(scopeBlock).toContain(`module: '${moduleName}'`);
  });

  test('takes its accent from a color resource', async () => {
    expect(await readProjectFile(build, 'android/app/src/main/res/values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });

  test.each([
    ['values', lightColors.primary],
    ['values-night', darkColors.primary],
  ])('has the brand color as the accent in %s', async (resourceDirectory, color) => {
    const colorsPath = `android/app/src/main/res/${resourceDirectory}/colors.xml`;

    expect(await readProjectFile(build, colorsPath)).toContain(`<color name="colorAccent">${color}</color>`);
  });

  test('clears a replayed link before React Native starts', async () => {
    expect(await readMainActivity(build)).toMatch(
      /savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
    );
  });

  test("leaves the splash screen's exit to Android 12 and 13", async () => {
    expect(await readMainActivity(build)).toMatch(
      /import android\.os\.Build.*registerOnActivity.*TIRAMISU\) {\s+splashScreen\.clearOnExitAnimationListener/s,
    );
  });

  test('stores a link that arrives before React Native has started', async () => {
    expect(await readMainActivity(build)).toMatch(
      /fun onNewIntent\(intent: Intent\) {\s+setIntent\(intent\)/,
    );
  });

  test('registers its URL scheme', async () => {
    expect(await readProjectFile(build, MANIFEST_PATH)).toContain(`<data android:scheme="${build.scheme}"/>`);
  });
});

describe('the production app', () => {
  test("has universal links for the server's host", async () => {
    expect(await readProjectFile(PRODUCTION, 'ios/HOABoard/HOABoard.entitlements')).toContain(
      '<string>applinks:hoa.example.com</string>',
    );
  });

  test("has verified Android app links only for the server's /open/ paths", async () => {
    const pattern = /<intent-filter android:autoVerify="true".*?<data ([^>]*)\/>/gs;

    expect(await findMatches(PRODUCTION, MANIFEST_PATH, pattern)).toEqual([
      'android:scheme="https" android:host="hoa.example.com" android:pathPrefix="/open/"',
    ]);
  });
});

describe('the development build', () => {
  test('shares no custom URL scheme with the production app', async () => {
    const pattern = /android:scheme="(?!https")([^"]+)"/g;
    const productionSchemes = await findMatches(PRODUCTION, MANIFEST_PATH, pattern);
    const developmentSchemes = await findMatches(DEVELOPMENT, MANIFEST_PATH, pattern);

    expect(developmentSchemes.filter((scheme) => productionSchemes.includes(scheme))).toEqual([]);
  });

  test.each([MANIFEST_PATH, 'ios/HOABoardDev/HOABoardDev.entitlements'])(
    "does not claim the server's links in %s",
    async (filePath) => {
      expect(await readProjectFile(DEVELOPMENT, filePath)).not.toContain('hoa.example.com');
    },
  );
});

test("keyboard-controller is 1.25 or later, which fixes iOS's scroll jump and caret lag", async () => {
  const packagePath = path.join(
    REPOSITORY_DIRECTORY,
    'node_modules/react-native-keyboard-controller/package.json',
  );
  const { version } = JSON.parse(await readFile(packagePath, 'utf8'));

  expect(version.localeCompare('1.25.0', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
