import fs from 'node:fs';
import path from 'node:path';

import { CATALOGUES } from '@/i18n/catalogues';

const LOCALES_DIRECTORY = path.join(__dirname, 'locales');
const LOCALES = fs
  .readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const ANDROID_SUFFIX = /_android$/;
const MAX_TOOLBAR_WORD_LENGTH = 11;

/** Returns a [dotted key, text] pair for each text in `catalogue`. */
function listEntries(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getTexts(locale) {
  return Object.fromEntries(listEntries(CATALOGUES[locale]));
}

/** Returns the English keys, with each plural key expanded to the CLDR categories of `locale`. */
function getRequiredKeys(locale) {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = Object.keys(getTexts('en')).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : removeAndroidSuffix(key),
  );
  return [...new Set(keys)];
}

function getAndroidKeys(locale) {
  return Object.keys(getTexts(locale)).filter((key) => ANDROID_SUFFIX.test(key));
}

function removeAndroidSuffix(key) {
  return key.replace(ANDROID_SUFFIX, '');
}

function serializePlaceholders(text = '') {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

test('has 12 catalogues', () => {
  expect(Object.keys(CATALOGUES)).toHaveLength(12);
});

test.each(LOCALES)('registers %s.json under its locale', (locale) => {
  const fileContent = fs.readFileSync(path.join(LOCALES_DIRECTORY, `${locale}.json`), 'utf8');

  expect(CATALOGUES[locale]).toEqual(JSON.parse(fileContent));
});

describe('keys', () => {
  test.each(LOCALES)('%s has no missing key', (locale) => {
    const texts = getTexts(locale);

    const missingKeys = getRequiredKeys(locale).filter((key) => !(key in texts));

    expect(missingKeys).toEqual([]);
  });

  test.each(LOCALES)('%s has no unknown key', (locale) => {
    const requiredKeys = getRequiredKeys(locale);

    const unknownKeys = Object.keys(getTexts(locale)).filter(
      (key) => !requiredKeys.includes(removeAndroidSuffix(key)),
    );

    expect(unknownKeys).toEqual([]);
  });
});

describe('Android overrides', () => {
  test.each(LOCALES)('%s overrides only existing keys', (locale) => {
    const texts = getTexts(locale);

    const orphanKeys = getAndroidKeys(locale).filter((key) => !(removeAndroidSuffix(key) in texts));

    expect(orphanKeys).toEqual([]);
  });

  test.each(LOCALES)('%s overrides no plural or field key', (locale) => {
    const invalidKeys = getAndroidKeys(locale).filter(
      (key) => key.startsWith('fields.') || PLURAL_SUFFIX.test(removeAndroidSuffix(key)),
    );

    expect(invalidKeys).toEqual([]);
  });

  test.each(LOCALES)('%s has no override that equals the iOS text', (locale) => {
    const texts = getTexts(locale);

    const redundantKeys = getAndroidKeys(locale).filter(
      (key) => texts[key] === texts[removeAndroidSuffix(key)],
    );

    expect(redundantKeys).toEqual([]);
  });
});

describe('texts', () => {
  test.each(LOCALES)('%s has the same placeholders as English', (locale) => {
    const texts = getTexts(locale);
    const englishTexts = getTexts('en');

    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishKey = removeAndroidSuffix(key).replace(PLURAL_SUFFIX, '_other');
      return serializePlaceholders(texts[key]) !== serializePlaceholders(englishTexts[englishKey]);
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test.each(LOCALES)('%s has no empty text', (locale) => {
    const texts = getTexts(locale);

    const emptyKeys = Object.keys(texts).filter((key) => texts[key].trim() === '');

    expect(emptyKeys).toEqual([]);
  });

  // Expo writes this text into InfoPlist.strings without escaping it.
  test.each(LOCALES)('%s has no ASCII double quote in the contacts permission', (locale) => {
    expect(CATALOGUES[locale].system.contactsPermission).not.toContain('"');
  });

  test.each(LOCALES)('%s has no toolbar word that overflows its button', (locale) => {
    const { changeContact, refreshContact, syncToWatch } = CATALOGUES[locale].toolbar;

    const longWords = [changeContact, refreshContact, syncToWatch]
      .flatMap((label) => label.split(' '))
      .filter((word) => word.length > MAX_TOOLBAR_WORD_LENGTH);

    expect(longWords).toEqual([]);
  });

  test.each(LOCALES)('%s quotes the refresh button by its label', (locale) => {
    const { codes, toolbar } = CATALOGUES[locale];

    expect(codes.nameMissing.message).toContain(toolbar.refreshContact);
  });

  test.each(LOCALES)('%s quotes the sync button by its label', (locale) => {
    const { sync } = CATALOGUES[locale];

    expect(sync.status.failed.message).toContain(sync.syncNow);
  });
});
