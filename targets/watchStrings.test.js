const fs = require('node:fs');
const path = require('node:path');

const WATCH_DIRECTORY = path.join(__dirname, 'watch');
const LOCALES = [
  'en',
  'en-GB',
  'de',
  'es',
  'es-MX',
  'fr',
  'it',
  'nl',
  'pt-BR',
  'ja',
  'ko',
  'zh-Hans',
];

function readWatchFile(fileName) {
  return fs.readFileSync(path.join(WATCH_DIRECTORY, fileName), 'utf8');
}

const { strings } = JSON.parse(readWatchFile('Localizable.xcstrings'));
const catalogueKeys = Object.keys(strings);

function getTranslation(key, locale) {
  return strings[key].localizations?.[locale]?.stringUnit.value ?? '';
}

function getPlaceholders(text) {
  return text.match(/%(\d+\$)?(@|l*[a-z])/g) ?? [];
}

// String(localized:) looks an interpolated String up as %@.
function readSourceKeys() {
  return fs
    .readdirSync(WATCH_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.swift'))
    .flatMap((fileName) => [...readWatchFile(fileName).matchAll(/String\(localized: "(.+?)"\)/g)])
    .map(([, key]) => key.replace(/\\\(\w+\)/g, '%@'));
}

test('the catalogue has exactly the keys that the Swift sources use', () => {
  expect(new Set(catalogueKeys)).toEqual(new Set(readSourceKeys()));
});

describe.each(LOCALES)('%s', (locale) => {
  test('translates every key', () => {
    const missingKeys = catalogueKeys.filter((key) => getTranslation(key, locale).trim() === '');

    expect(missingKeys).toEqual([]);
  });

  test('keeps the placeholders of every key', () => {
    const mismatchedKeys = catalogueKeys.filter(
      (key) => getPlaceholders(getTranslation(key, locale)).join() !== getPlaceholders(key).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});
