const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { runMod } = require('../tests/prebuild/runMod');
const withDataExtractionRules = require('./withDataExtractionRules');

let platformProjectRoot;

beforeEach(() => {
  platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'sidecard-plugin-'));
});

afterEach(() => {
  fs.rmSync(platformProjectRoot, { recursive: true });
});

test('references the rules from the application element', async () => {
  const { manifest } = await runMod(withDataExtractionRules, {
    platform: 'android',
    modName: 'manifest',
    modResults: { manifest: { application: [{ $: { 'android:name': '.MainApplication' } }] } },
  });

  expect(manifest.application[0].$).toEqual({
    'android:name': '.MainApplication',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', async (section) => {
  await runMod(withDataExtractionRules, {
    platform: 'android',
    modName: 'dangerous',
    modRequest: { platformProjectRoot },
  });

  const rules = await XML.readXMLAsync({
    path: path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
  });
  expect(rules['data-extraction-rules'][section][0].exclude.map((element) => element.$)).toEqual([
    { domain: 'root', path: '.' },
    { domain: 'file', path: '.' },
    { domain: 'database', path: '.' },
    { domain: 'sharedpref', path: '.' },
    { domain: 'external', path: '.' },
    { domain: 'device_root', path: '.' },
    { domain: 'device_file', path: '.' },
    { domain: 'device_database', path: '.' },
    { domain: 'device_sharedpref', path: '.' },
  ]);
});
