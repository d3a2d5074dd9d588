const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { default: plist } = require('@expo/plist');

const { runMod } = require('../tests/prebuild/runMod');
const withWatchFonts = require('./withWatchFonts');

let projectRoot;

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'sidecard-plugin-'));
});

afterEach(() => {
  fs.rmSync(projectRoot, { recursive: true });
});

function applyPlugin() {
  return runMod(withWatchFonts, {
    platform: 'ios',
    modName: 'dangerous',
    modRequest: { projectRoot },
  });
}

function listCopiedFiles(extension) {
  const fileNames = fs.readdirSync(path.join(projectRoot, 'targets/watch/Fonts'));
  return fileNames.filter((fileName) => fileName.endsWith(extension)).sort();
}

test('copies exactly the fonts in UIAppFonts', async () => {
  const infoPlist = plist.parse(
    fs.readFileSync(path.join(__dirname, '../targets/watch/Info.plist'), 'utf8'),
  );

  await applyPlugin();

  expect(listCopiedFiles('.ttf')).toEqual(infoPlist.UIAppFonts);
});

test('copies the license of each font', async () => {
  await applyPlugin();

  expect(listCopiedFiles('.txt')).toEqual(['DMSans_LICENSE.txt', 'Sora_LICENSE.txt']);
});
