import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesRestrictions } from './lint/hermes.js';
import { importZones } from './lint/import-zones.js';
import { node20Restrictions } from './lint/node-20.js';

const TEST_FILES = ['**/test/**', 'e2e/**', '*.config.ts'];
const RUNTIME_SWITCH_MESSAGE = 'Pass a service from the entry point instead of switching on the environment.';

const runtimeSwitchRestrictions = [
  { selector: "BinaryExpression[right.value='web']", message: RUNTIME_SWITCH_MESSAGE },
  { selector: "Identifier[name='__DEV__']", message: RUNTIME_SWITCH_MESSAGE },
  {
    selector: "MemberExpression[object.name='process'][property.name='env']",
    message: RUNTIME_SWITCH_MESSAGE,
  },
];

const roleRestriction = {
  selector:
    "BinaryExpression[right.value=/^(board|resident)$/]:matches([left.name='role'], [left.property.name='role'], [left.expression.property.name='role'])",
  message: 'Use a named function from rules/permissions.ts.',
};

const colorRestriction = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a color from ui/tokens.ts.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'media/',
    'screenshots/',
    'test-results/',
    'apps/server/src/db/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'id-length': ['error', { min: 2, exceptions: ['_', 'v'], properties: 'never' }],
      // Playwright requires a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...node20Restrictions],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // The type checker and the bundler report these, and much faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['apps/server/tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Kysely's expression builder is designed to be destructured, and no code here uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      // React Navigation takes its route types through an empty interface in a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  { files: ['{apps,packages}/*/src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['apps/server/test/support/pdf-images.ts'],
    // A polyfill for Node 20.
    rules: { 'no-extend-native': ['error', { exceptions: ['ArrayBuffer'] }] },
  },
  { files: ['apps/server/src/**'], rules: { 'no-restricted-syntax': ['error', roleRestriction] } },
  {
    files: ['apps/mobile/src/**', 'packages/contract/src/**'],
    ignores: ['apps/mobile/src/ui/tokens.ts', '**/permissions.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...hermesRestrictions,
        ...runtimeSwitchRestrictions,
        colorRestriction,
        roleRestriction,
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: the root import adds the whole package to the bundle.',
        })),
      ],
    },
  },
);
