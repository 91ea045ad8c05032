const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

const LAYER_ZONES = [
  {
    target: 'src/theme',
    from: 'src',
    except: ['./theme', './testing'],
    message: 'src/theme must not import another layer.',
  },
  {
    target: 'src/lib',
    from: ['src/components', 'src/screens'],
    message: 'src/lib must not import components or screens.',
  },
  {
    target: 'src/components',
    from: 'src/screens',
    message: 'src/components must not import screens.',
  },
];

const PRODUCTION_ZONE = {
  target: ['src', 'index.tsx'],
  from: ['dev', 'src/testing'],
  message: 'Production code must not import stand-ins or test helpers.',
};

function restrictImports(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: path.dirname(module.filename), zones }] };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '.data/',
    'playwright-report/',
    'test-results/',
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, which may be empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([...LAYER_ZONES, PRODUCTION_ZONE]),
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
]);
