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

function createNativeStrings(locale) {
  // Expo writes the value between double quotes in InfoPlist.strings without escaping it.
  const escapedPrompt = readContactsPermission(locale).replaceAll('"', '\\"');
  return { ios: { NSContactsUsageDescription: escapedPrompt } };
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

function declareApiUsage(category, reasonCode) {
  return { NSPrivacyAccessedAPIType: category, NSPrivacyAccessedAPITypeReasons: [reasonCode] };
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
    supportedLocales.map((locale) => [locale, createNativeStrings(locale)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', tinted: './assets/images/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // docs/privacy.md names the code that uses each API.
      NSPrivacyAccessedAPITypes: [
        declareApiUsage('NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'),
        declareApiUsage('NSPrivacyAccessedAPICategoryFileTimestamp', 'C617.1'),
        declareApiUsage('NSPrivacyAccessedAPICategorySystemBootTime', '35F9.1'),
        declareApiUsage('NSPrivacyAccessedAPICategoryDiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    // The Expo template and the contacts, brightness and haptics packages declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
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
    './plugins/withWatchFonts',
    './plugins/withWearApp',
    './plugins/withInitialQuickAction',
    './plugins/withOfflineRelease',
    './plugins/withoutLocalNetworkKeys',
    './plugins/withDataExtractionRules',
  ],
  extra: { appStoreId: readAppStoreId() },
};
