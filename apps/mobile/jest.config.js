const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that need Expo's Babel preset, for Flow or for `process.env.EXPO_OS`. */
const BABEL_PACKAGES = ['react-native/', '@react-native', 'expo', '@expo'];

/** Prefixes of the other packages that ship JSX or only ES modules. */
const SWC_PACKAGES = [
  'react-native-',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'redux-remember',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'node-diff3',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const BABEL_PACKAGE_PATTERN = `/node_modules/(${BABEL_PACKAGES.join('|')}).*${SCRIPT_PATTERN}`;
/** Reanimated's hooks throw in a file that its Babel plugin has not transformed. */
const WORKLET_FILE_PATTERN = '/ZoomableView\\.tsx$';

/** Matches the source of a test that has an Android case, reads the platform or imports an adapter. */
const PLATFORM_SPECIFIC_PATTERN = /testOnAndroid|Platform\.|src\/adapters\//;

function listPlatformSpecificTests() {
  const testDirectory = path.join(module.path, 'test');
  return readdirSync(testDirectory, { recursive: true })
    .filter((filePath) => /\.test\.tsx?$/.test(filePath))
    .filter((filePath) =>
      PLATFORM_SPECIFIC_PATTERN.test(readFileSync(path.join(testDirectory, filePath), 'utf8')),
    )
    .map((filePath) => `<rootDir>/test/${filePath}`);
}

/** With an empty cache, Babel would take over a minute for these files in each worker. */
function createSwcTransform(parser) {
  const jsc = { parser, transform: { react: { runtime: 'automatic' } } };
  // Every test file loads the whole app, but uses only a few of its libraries.
  return ['@swc/jest', { jsc, module: { lazy: true }, inputSourceMap: false, swcrc: false }];
}

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJestPath, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const presets = babelOptions.presets.map((babelPreset) => [babelPreset, { lazyImports: true }]);
  const babelTransform = [babelJestPath, { ...babelOptions, presets }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testPathIgnorePatterns: ['/phone-build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/vendor-setup.ts', '<rootDir>/test/support/console-setup.ts'],
    transform: {
      [BABEL_PACKAGE_PATTERN]: babelTransform,
      [WORKLET_FILE_PATTERN]: babelTransform,
      '\\.ts$': createSwcTransform({ syntax: 'typescript' }),
      '\\.tsx$': createSwcTransform({ syntax: 'typescript', tsx: true }),
      '\\.(mjs|jsx?)$': createSwcTransform({ syntax: 'ecmascript', jsx: true }),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    globals: { __DEV__: true },
    // Reading a global is slow in Jest's sandbox, and React reads several for each element.
    sandboxInjectedGlobals: [
      '__DEV__',
      'globalThis',
      'Array',
      'Boolean',
      'Error',
      'Math',
      'Number',
      'Object',
      'Reflect',
      'String',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), { ...createProject('android'), testMatch: listPlatformSpecificTests() }],
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker keeps about 100 MB for each file that it has run, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1500MB',
  // On a busy machine, a worker with such a heap can take longer to exit than the default half second.
  workerGracefulExitTimeout: 10_000,
};
