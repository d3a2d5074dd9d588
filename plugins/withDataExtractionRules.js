const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

// Android traverses each domain separately, so excluding `root` does not cover the others.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

async function writeRulesResource(modConfig) {
  const { platformProjectRoot } = modConfig.modRequest;
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  await XML.writeXMLAsync({
    path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: {
      'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
    },
  });
  return modConfig;
}

function referenceRulesResource(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return modConfig;
}

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * `allowBackup="false"` alone does not stop device transfer.
 */
function withDataExtractionRules(config) {
  const configWithResource = withDangerousMod(config, ['android', writeRulesResource]);
  return withAndroidManifest(configWithResource, referenceRulesResource);
}

module.exports = withDataExtractionRules;
