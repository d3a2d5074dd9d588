const pluralRulesDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
let createI18n;

// Hermes has no Intl.PluralRules. A static import would be hoisted above the deletion.
beforeAll(() => {
  delete Intl.PluralRules;
  ({ createI18n } = require('@/i18n/createI18n'));
});

afterAll(() => {
  Object.defineProperty(Intl, 'PluralRules', pluralRulesDescriptor);
});

test.each([
  ['en', 0, '0 fields'],
  ['en', 1, '1 field'],
  ['ja', 1, '1項目'],
  ['fr', 0, '0 champ'],
  ['fr', 2, '2 champs'],
  ['de', 1, '1 Feld'],
  ['de', 2, '2 Felder'],
  ['es-MX', 2, '2 campos'],
  ['zh-Hans', 1, '1 项信息'],
])(
  'selects the %s plural for count %i without built-in plural rules',
  (locale, count, expected) => {
    const i18n = createI18n(locale);

    const text = i18n.t('codes.fieldCount', { count });

    expect(text).toBe(expected);
  },
);

test('does not HTML-escape an interpolated value', () => {
  const i18n = createI18n('en');

  const text = i18n.t('fields.withLabel', { type: 'Phone', label: "O'Brien" });

  expect(text).toBe("Phone (O'Brien)");
});
