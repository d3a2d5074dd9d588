// These tests share one file so that they share one run of `expo prebuild`.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { XcodeProject } = require('@bacons/xcode');
const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

const { listMergedPermissions } = require('./androidPermissions');
const { runAutolinking, runPrebuild } = require('./temporaryProject');

const PREBUILD_TIMEOUT_MS = 180_000;
const LOCALES = 'en en-GB de es es-MX fr it nl pt-BR ja ko zh-Hans'.split(' ');

let projectRoot;

beforeAll(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'sidecard-prebuild-'));
  runPrebuild(projectRoot);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => {
  fs.rmSync(projectRoot, { recursive: true });
});

function readText(relativePath) {
  return fs.readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

async function readManifest(moduleDirectory) {
  const xml = await XML.parseXMLAsync(readText(`${moduleDirectory}/src/main/AndroidManifest.xml`));
  return xml.manifest;
}

function findXcodeTarget(targetName) {
  const project = XcodeProject.open(
    path.join(projectRoot, 'ios/Sidecard.xcodeproj/project.pbxproj'),
  );
  return project.rootObject.props.targets.find(({ props }) => props.name === targetName);
}

function readReleaseSettings(targetName) {
  const { buildConfigurations } = findXcodeTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

function findBuildPhase(phaseName) {
  return findXcodeTarget('Sidecard').props.buildPhases.find(
    ({ props }) => props.name === phaseName,
  );
}

function listFilePaths(buildPhase) {
  return buildPhase.props.files.map(({ props }) => props.fileRef.props.path);
}

describe('Android permissions', () => {
  test('a release has only READ_CONTACTS', async () => {
    expect(await listMergedPermissions(projectRoot, 'release')).toEqual([
      'android.permission.READ_CONTACTS',
    ]);
  });

  test('a development build keeps INTERNET', async () => {
    expect(await listMergedPermissions(projectRoot, 'debug')).toContain(
      'android.permission.INTERNET',
    );
  });

  test('the Wear OS app declares none, and removes INTERNET', async () => {
    const manifest = await readManifest('wear');

    expect(manifest['uses-permission']).toEqual([
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ]);
  });
});

describe.each(['android/app', 'wear'])('backups of %s', (moduleDirectory) => {
  test('the manifest disables backup', async () => {
    const { application } = await readManifest(moduleDirectory);

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('the manifest references the data extraction rules', async () => {
    const { application } = await readManifest(moduleDirectory);

    expect(application[0].$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'the rules exclude app data from %s',
    async (section) => {
      const rules = await XML.parseXMLAsync(
        readText(`${moduleDirectory}/src/main/res/xml/data_extraction_rules.xml`),
      );

      const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
      expect(domains).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']));
    },
  );
});

describe('iOS privacy', () => {
  test('the only usage description is for contacts', () => {
    const keys = Object.keys(readPlist('ios/Sidecard/Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSContactsUsageDescription',
    ]);
  });

  test('the app has no entitlements', () => {
    expect(readPlist('ios/Sidecard/Sidecard.entitlements')).toEqual({});
  });

  test('AsyncStorage is excluded from backups', () => {
    expect(readPlist('ios/Sidecard/Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('the privacy manifest is a resource of the app', () => {
    const buildPhase = findXcodeTarget('Sidecard').getResourcesBuildPhase();

    expect(listFilePaths(buildPhase)).toContain('Sidecard/PrivacyInfo.xcprivacy');
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('ios/Sidecard/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['NSPrivacyAccessedAPICategoryUserDefaults', 'CA92.1'],
    ['NSPrivacyAccessedAPICategoryFileTimestamp', 'C617.1'],
    ['NSPrivacyAccessedAPICategorySystemBootTime', '35F9.1'],
    ['NSPrivacyAccessedAPICategoryDiskSpace', 'E174.1'],
  ])('the privacy manifest declares %s with reason %s', (category, reasonCode) => {
    expect(
      readPlist('ios/Sidecard/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: [reasonCode],
    });
  });
});

describe('launch', () => {
  test('iOS uses the scene life cycle', () => {
    const { UISceneConfigurations } =
      readPlist('ios/Sidecard/Info.plist').UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('the iOS app delegate passes a shortcut on as a launch option', () => {
    expect(readText('ios/Sidecard/AppDelegate.swift')).toContain(
      'didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem]',
    );
  });

  test.each(['shortcut_work', 'shortcut_personal', 'shortcut_both'])(
    'Android has the icon %s',
    (iconName) => {
      expect(readText(`android/app/src/main/res/mipmap-anydpi-v26/${iconName}.xml`)).toContain(
        `@mipmap/${iconName}_foreground`,
      );
    },
  );
});

describe.each(LOCALES)('locale %s', (locale) => {
  test('the iOS contacts prompt is the text in the catalogue', () => {
    const { contactsPermission } = require(`../../src/i18n/locales/${locale}.json`).system;

    expect(readText(`ios/Sidecard/Supporting/${locale}.lproj/InfoPlist.strings`)).toBe(
      `NSContactsUsageDescription = ${JSON.stringify(contactsPermission)};`,
    );
  });

  test('iOS offers it as an app language', () => {
    expect(readPlist('ios/Sidecard/Info.plist').CFBundleLocalizations).toContain(locale);
  });

  test('Android offers it as an app language', () => {
    expect(readText('android/app/src/main/res/xml/locales_config.xml')).toContain(
      `<locale android:name="${locale}"/>`,
    );
  });
});

describe('watch apps', () => {
  test('the iOS app embeds the Apple Watch app', () => {
    expect(listFilePaths(findBuildPhase('Embed Watch Content'))).toEqual(['SidecardWatch.app']);
  });

  test('the Apple Watch app is a companion of the iOS app', () => {
    expect(readReleaseSettings('SidecardWatch')).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'com.sidecard.app.watch',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'com.sidecard.app',
    });
  });

  test.each(['Sidecard', 'SidecardWatch'])('%s is signed by APPLE_TEAM_ID', (targetName) => {
    expect(readReleaseSettings(targetName).DEVELOPMENT_TEAM).toBe('TEAM123456');
  });

  test('the Android project includes the Wear OS module', () => {
    expect(readText('android/settings.gradle').split('\n')).toContain("include ':wear'");
  });
});

describe('autolinking', () => {
  test.each(['WatchLinkModule', 'HingeModule'])('iOS links %s', (className) => {
    const { modules: packages } = runAutolinking(projectRoot, 'resolve', 'apple');

    const nativeModules = packages.flatMap(({ modules }) => modules);
    expect(nativeModules.map((nativeModule) => nativeModule.class)).toContain(className);
  });

  test.each(['com.sidecard.watchlink.WatchLinkModule', 'com.sidecard.hinge.HingeModule'])(
    'Android links %s',
    (className) => {
      const { modules: packages } = runAutolinking(projectRoot, 'resolve', 'android');

      const nativeModules = packages
        .flatMap(({ projects }) => projects)
        .flatMap(({ modules }) => modules);
      expect(nativeModules.map(({ classifier }) => classifier)).toContain(className);
    },
  );
});
