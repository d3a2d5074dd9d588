const { findBundleViolations, findFontViolations } = require('./bundleRules');

function buildBundle(overrides) {
  return { platform: 'ios', byteCount: 4_000_000, sourcePaths: ['/index.js'], ...overrides };
}

test.each([
  ['/dev/fakeContacts.js', 'ios bundle includes /dev/fakeContacts.js'],
  ['/tests/support/builders.js', 'ios bundle includes /tests/support/builders.js'],
])('reports the development source %s', (sourcePath, expectedViolation) => {
  const bundle = buildBundle({ sourcePaths: ['/index.js', sourcePath] });

  expect(findBundleViolations(bundle)).toEqual([expectedViolation]);
});

test('accepts a dev directory inside a library', () => {
  const bundle = buildBundle({ sourcePaths: ['/index.js', '/node_modules/library/dev/index.js'] });

  expect(findBundleViolations(bundle)).toEqual([]);
});

test('reports source paths that do not start at the project root', () => {
  const bundle = buildBundle({ sourcePaths: ['/sidecard/index.js'] });

  expect(findBundleViolations(bundle)).toEqual(['ios source map does not list /index.js']);
});

test('accepts 5,499,999 bytes of bytecode', () => {
  expect(findBundleViolations(buildBundle({ byteCount: 5_499_999 }))).toEqual([]);
});

test('reports 5,500,000 bytes of bytecode', () => {
  expect(findBundleViolations(buildBundle({ byteCount: 5_500_000 }))).toEqual([
    'ios bytecode has 5500000 bytes; it must be under 5500000',
  ]);
});

test.each([
  ['@expo-google-fonts/sora/100Thin', 'Sora_100Thin.ttf'],
  ['@expo-google-fonts/dm-sans/700Bold_Italic', 'DMSans_700Bold_Italic.ttf'],
  ['@expo/vector-icons/build/Fonts', 'Ionicons.ttf'],
])('reports the unused font %s/%s', (directory, fileName) => {
  expect(findFontViolations([`/node_modules/${directory}/${fileName}`])).toEqual([
    `export includes the unused font ${fileName}`,
  ]);
});

test('accepts a font that the app uses', () => {
  const assetPath = '/node_modules/@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf';

  expect(findFontViolations([assetPath])).toEqual([]);
});
