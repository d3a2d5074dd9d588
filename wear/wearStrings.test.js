const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const SOURCE_DIRECTORY = path.join(__dirname, 'src/main');
const PHONE_LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

const RESOURCE_DIRECTORIES = {
  en: 'values',
  'en-GB': 'values-en-rGB',
  de: 'values-de',
  es: 'values-es',
  'es-MX': 'values-es-rMX',
  fr: 'values-fr',
  it: 'values-it',
  nl: 'values-nl',
  'pt-BR': 'values-pt-rBR',
  ja: 'values-ja',
  ko: 'values-ko',
  'zh-Hans': 'values-b+zh+Hans',
};

/** Resolves to the translatable strings of `locale`, by key. */
async function readStrings(locale) {
  const filePath = path.join(SOURCE_DIRECTORY, 'res', RESOURCE_DIRECTORIES[locale], 'strings.xml');
  const { resources } = await XML.parseXMLAsync(fs.readFileSync(filePath, 'utf8'));
  const elements = resources.string.filter((element) => element.$.translatable !== 'false');
  return Object.fromEntries(elements.map((element) => [element.$.name, element._ ?? '']));
}

function getPlaceholdersByKey(strings) {
  return Object.fromEntries(
    Object.entries(strings).map(([key, text]) => [key, (text.match(/%(\d+\$)?./g) ?? []).sort()]),
  );
}

function findReferencedKeys() {
  const kotlinSource = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.kt'))
    .map((filePath) => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .join('\n');
  return new Set(kotlinSource.match(/(?<=\bR\.string\.)\w+/g));
}

test('has a resource directory for every locale of the phone app', () => {
  const phoneLocales = fs.readdirSync(PHONE_LOCALES_DIRECTORY).map((name) => path.parse(name).name);

  expect(Object.keys(RESOURCE_DIRECTORIES)).toEqual(expect.arrayContaining(phoneLocales));
});

test('defines exactly the keys that the Kotlin sources reference', async () => {
  const strings = await readStrings('en');

  expect(new Set(Object.keys(strings))).toEqual(findReferencedKeys());
});

describe.each(Object.keys(RESOURCE_DIRECTORIES))('%s', (locale) => {
  test('has the keys and placeholders of the default strings', async () => {
    const expectedPlaceholders = getPlaceholdersByKey(await readStrings('en'));

    expect(getPlaceholdersByKey(await readStrings(locale))).toEqual(expectedPlaceholders);
  });

  test('has no blank string and no unescaped quote', async () => {
    const texts = Object.values(await readStrings(locale));

    expect(texts.filter((text) => /^\s*$|(?<!\\)['"]/.test(text))).toEqual([]);
  });
});

test.each([
  ['en', ['Work', 'Personal', 'Both', 'Share']],
  ['en-GB', ['Work', 'Personal', 'Both', 'Share']],
  ['de', ['Arbeit', 'Privat', 'Beides', 'Teilen']],
  ['es', ['Trabajo', 'Personal', 'Ambos', 'Compartir']],
  ['es-MX', ['Trabajo', 'Personal', 'Ambos', 'Compartir']],
  ['fr', ['Travail', 'Personnel', 'Les deux', 'Partager']],
  ['it', ['Lavoro', 'Personale', 'Entrambi', 'Condividi']],
  ['nl', ['Werk', 'Privé', 'Beide', 'Delen']],
  ['pt-BR', ['Trabalho', 'Pessoal', 'Ambos', 'Compartilhar']],
  ['ja', ['仕事', '個人', '両方', '共有']],
  ['ko', ['업무', '개인', '둘 다', '공유']],
  ['zh-Hans', ['工作', '个人', '两者', '分享']],
])('%s names the pages as the phone app does', async (locale, expectedNames) => {
  const strings = await readStrings(locale);

  const names = ['work', 'personal', 'both', 'share'].map((page) => strings[`page_${page}`]);

  expect(names).toEqual(expectedNames);
});
