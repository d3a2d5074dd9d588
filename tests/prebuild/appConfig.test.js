function loadAppConfig(environment) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  jest.resetModules();
  return require('../../app.config');
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.dontMock('../../src/i18n/locales/en.json');
});

test('exposes APP_STORE_ID as extra.appStoreId', () => {
  const config = loadAppConfig({ APP_STORE_ID: '1234567890' });

  expect(config.extra.appStoreId).toBe('1234567890');
});

test.each([undefined, ''])('has no appStoreId when APP_STORE_ID is %p', (value) => {
  const config = loadAppConfig({ APP_STORE_ID: value });

  expect(config.extra.appStoreId).toBeUndefined();
});

test.each(['id1234567890', '1234567890 ', '0', 'https://apps.apple.com/app/id1234567890'])(
  'rejects the APP_STORE_ID %p',
  (value) => {
    expect(() => loadAppConfig({ APP_STORE_ID: value })).toThrow(
      "APP_STORE_ID must be the app's numeric Apple ID",
    );
  },
);

test('escapes double quotes in a localized contacts prompt', () => {
  jest.doMock('../../src/i18n/locales/en.json', () => ({
    system: { contactsPermission: 'Allow "Sidecard"' },
  }));

  const config = loadAppConfig({});

  expect(config.locales.en.ios.NSContactsUsageDescription).toBe('Allow \\"Sidecard\\"');
});
