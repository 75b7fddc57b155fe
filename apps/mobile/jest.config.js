process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Prefixes of the packages that ship untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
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

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformerPath, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Every test file loads the whole app, but uses only a few of its libraries.
  const presets = babelOptions.presets.map((babelPreset) => [babelPreset, { lazyImports: true }]);
  const transform = [transformerPath, { ...babelOptions, presets }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testPathIgnorePatterns: ['/phone-build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/vendor-setup.ts'],
    transform: { '\\.mjs$': transform, [SCRIPT_PATTERN]: transform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker keeps about 100 MB for each file that it has run, and would reach Node's heap limit.
  workerIdleMemoryLimit: '1500MB',
};
