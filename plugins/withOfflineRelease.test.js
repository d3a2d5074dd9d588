const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { runMod } = require('../tests/prebuild/runMod');
const withOfflineRelease = require('./withOfflineRelease');

let platformProjectRoot;

beforeEach(() => {
  platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'sidecard-plugin-'));
});

afterEach(() => {
  fs.rmSync(platformProjectRoot, { recursive: true });
});

function applyPlugin() {
  return runMod(withOfflineRelease, {
    platform: 'android',
    modName: 'dangerous',
    modRequest: { platformProjectRoot },
  });
}

test('marks INTERNET for removal in the release manifest', async () => {
  await applyPlugin();

  const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
  expect(fs.readFileSync(manifestPath, 'utf8')).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>',
  );
});

test('writes to no source set other than release', async () => {
  await applyPlugin();

  expect(fs.readdirSync(path.join(platformProjectRoot, 'app/src'))).toEqual(['release']);
});
