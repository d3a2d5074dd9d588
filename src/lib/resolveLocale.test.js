import { resolveLocale } from '@/lib/resolveLocale';

test.each([
  [['en-US'], 'en'],
  [['en-AU'], 'en-GB'],
  [['de-AT'], 'de'],
  [['es-ES'], 'es'],
  [['es-DE'], 'es'],
  [['es-AR'], 'es-MX'],
  [['es-419'], 'es-MX'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['sv-SE', 'fr-CA', 'en-US'], 'fr'],
  [['sv-SE'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expectedLocale) => {
  expect(resolveLocale(languageTags)).toBe(expectedLocale);
});
