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
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testPathIgnorePatterns: ['/phone-build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/vendor-setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
};
