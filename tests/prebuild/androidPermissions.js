const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { runAutolinking } = require('./temporaryProject');

function listLibraryDirectories(projectRoot) {
  const { modules } = runAutolinking(projectRoot, 'resolve', 'android');
  const { dependencies } = runAutolinking(projectRoot, 'react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/**
 * Returns the sorted permissions of the phone app's `buildType`, merged as Gradle merges them:
 * libraries first, then the app, then the build type. Maven dependencies are not visible here.
 */
async function listMergedPermissions(projectRoot, buildType) {
  const manifestPaths = [
    ...listLibraryDirectories(projectRoot),
    path.join(projectRoot, 'android/app'),
  ]
    .flatMap((directory) => [
      path.join(directory, 'src/main/AndroidManifest.xml'),
      path.join(directory, `src/${buildType}/AndroidManifest.xml`),
    ])
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}

module.exports = { listMergedPermissions };
