const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.sidecard.app';
const DARK_BACKGROUND = '#09090E';
const LIGHT_BACKGROUND = '#F3F3F8';
const LOCALES_DIRECTORY = path.join(__dirname, 'src', 'i18n', 'locales');

const supportedLocales = fs
  .readdirSync(LOCALES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

function readContactsPermission(locale) {
  return require(path.join(LOCALES_DIRECTORY, `${locale}.json`)).system.contactsPermission;
}

function readAppStoreId() {
  const appStoreId = process.env.APP_STORE_ID;
  if (!appStoreId) {
    return undefined;
  }
  if (!/^[1-9]\d*$/.test(appStoreId)) {
    throw new Error(
      `APP_STORE_ID must be the app's numeric Apple ID, such as 1234567890; received "${appStoreId}"`,
    );
  }
  return appStoreId;
}

function createShortcutIcon(profileKind) {
  return {
    foregroundImage: `./assets/images/shortcut-${profileKind}.png`,
    backgroundColor: DARK_BACKGROUND,
  };
}

module.exports = {
  name: 'Sidecard',
  slug: 'sidecard',
  scheme: 'sidecard',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    supportedLocales.map((locale) => [
      locale,
      { ios: { NSContactsUsageDescription: readContactsPermission(locale) } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', tinted: './assets/images/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 144,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    // An app built with Xcode 27 crashes at launch without the UIKit scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-contacts', { contactsPermission: readContactsPermission('en') }],
    ['expo-localization', { supportedLocales }],
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_work: createShortcutIcon('work'),
          shortcut_personal: createShortcutIcon('personal'),
          shortcut_both: createShortcutIcon('both'),
        },
      },
    ],
    '@bacons/apple-targets',
    './plugins/withWearApp',
  ],
  extra: { appStoreId: readAppStoreId() },
};
