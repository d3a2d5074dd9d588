const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  ['app', 'src/App.jsx', 'src/AppProviders.jsx'],
  ['src/components'],
  ['src/features'],
  ['src/hooks'],
  ['src/providers'],
  ['src/theme', 'src/i18n'],
  ['src/lib'],
  ['src/constants'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const boundaryZones = [
  { target: 'src/services', from: LAYERS.slice(0, -2).flat() },
  { target: LAYERS.flat(), from: ['src/services', 'modules'] },
  { target: ['index.js', 'app', 'src', 'modules'], from: ['dev', 'tests'] },
];

const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/support/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/build', 'ios', 'android', 'test-results', 'coverage']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        alias: { map: [['@', './src']], extensions: ['.js', '.jsx', '.json'] },
      },
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['index.js', '{app,src,modules}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{plugins,scripts,tests}/**'],
    languageOptions: { globals: globals.node },
  },
]);
