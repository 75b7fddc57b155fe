// Each comment names the fault, and the library version or change that makes its workaround unnecessary.
const { withBuildProperties } = require('expo-build-properties');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withMainActivity,
  withPlugins,
  withProjectBuildGradle,
} = require('expo/config-plugins');
const { readFile, rename, writeFile } = require('node:fs/promises');
const path = require('node:path');

const R8_RULES = [
  // Stripe refers to its optional push-provisioning SDK. Fixed after @stripe/stripe-react-native 0.81.
  '-dontwarn com.stripe.android.pushProvisioning.**',
  // The audio codecs that `GRADLE_EXCLUSIONS` removes.
  '-dontwarn com.naman14.androidlame.**',
  '-dontwarn javazoom.jl.**',
  // The compressor's MP4 parser uses SLF4J without a binding. Needed while the compressor depends on isoparser.
  '-dontwarn org.slf4j.impl.**',
  // Gesture Handler calls this by reflection. Version 3.5.2 ships the rule itself.
  '-keep interface com.facebook.react.uimanager.HasChildPressedStateDelay { *; }',
];

const GRADLE_EXCLUSIONS = `
// Release lint resolves this private dependency of Stripe's. Fixed after @stripe/stripe-react-native 0.81.
subprojects {
  configurations.configureEach {
    exclude group: 'com.google.android.gms', module: 'play-services-tapandpay'
  }
}

// react-native-compressor compiles against these GPL and LGPL audio codecs, which compressing a photo never loads.
// Needed while it depends on them.
project(':app') {
  configurations.configureEach {
    exclude group: 'com.github.kaushik-naik', module: 'TAndroidLame'
    exclude group: 'javazoom', module: 'jlayer'
  }
}
`;

const SPLASH_LISTENER_REMOVAL = `    if (Build.VERSION.SDK_INT in Build.VERSION_CODES.S..Build.VERSION_CODES.TIRAMISU) {
      splashScreen.clearOnExitAnimationListener()
    }`;

/** The root plugins evaluate `:app`, so the exclusions must come before them. */
function withGradleExclusions(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    gradleConfig.modResults.contents = CodeGenerator.mergeContents({
      src: gradleConfig.modResults.contents,
      newSrc: GRADLE_EXCLUSIONS.trim(),
      anchor: /apply plugin: "expo-root-project"/,
      offset: 0,
      tag: 'dependency-exclusions',
      comment: '//',
    }).contents;
    return gradleConfig;
  });
}

/** The manifest merger fails if a library allows backups, as TAndroidLame does. Remove it with that exclusion. */
function withAllowBackupOverride(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
}

/**
 * The splash screen's exit animation can crash the launch on Android 12 and 13, so those use the system's.
 * expo-splash-screen 59 has the option `android.exitAnimation` for this.
 */
function withSystemSplashExit(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: SPLASH_LISTENER_REMOVAL,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'system-splash-exit',
      comment: '//',
    }).contents;
    return activityConfig;
  });
}

/** App Review can reject an unused background mode. Needed while expo-task-manager always declares `fetch`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = (plist.UIBackgroundModes ?? []).filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/**
 * On iOS the compressor casts each numeric option from Double to Int, which fails, and so resizes every photo to its
 * default of 1280 pixels. Fixed in react-native-compressor 2.0.4.
 */
async function patchCompressorOptions(config) {
  const packagePath = require.resolve('react-native-compressor/package.json', {
    paths: [config.modRequest.projectRoot],
  });
  const { version } = require(packagePath);
  if (version !== '2.0.3') {
    throw new Error(`patchCompressorOptions is only for react-native-compressor 2.0.3: version=${version}`);
  }
  const sourcePath = path.join(path.dirname(packagePath), 'ios/Image/ImageCompressorOptions.swift');
  const patchedSource = (await readFile(sourcePath, 'utf8'))
    .replaceAll('(value as? Int)', '(value as? NSNumber)?.intValue')
    .replaceAll('(value as? Float)', '(value as? NSNumber)?.floatValue');
  // The installed file can be a hard link to a shared copy, so it is replaced instead of written to.
  await writeFile(`${sourcePath}.patched`, patchedSource);
  await rename(`${sourcePath}.patched`, sourcePath);
  return config;
}

module.exports = function withLibraryWorkarounds(config) {
  return withPlugins(config, [
    // Stripe's Swift package needs dynamic frameworks, which can break react-native-nitro-modules 0.37.
    // Stripe 0.84 drops this option: upgrade both, and set `useFrameworks: 'dynamic'` in the build properties.
    ['@stripe/stripe-react-native', { disableSPM: true }],
    [withBuildProperties, { android: { extraProguardRules: R8_RULES.join('\n') } }],
    withGradleExclusions,
    withAllowBackupOverride,
    withSystemSplashExit,
    withoutBackgroundFetch,
    [withDangerousMod, ['ios', patchCompressorOptions]],
  ]);
};
