const { runMod } = require('../tests/prebuild/runMod');
const withWearApp = require('./withWearApp');

async function applyPlugin(contents, language = 'groovy') {
  const modResults = await runMod(withWearApp, {
    platform: 'android',
    modName: 'settingsGradle',
    modResults: { contents, language },
  });
  return modResults.contents;
}

test('appends the :wear and :watch-protocol modules with their project directories', async () => {
  const settingsGradle = await applyPlugin("include ':app'\n");

  expect(settingsGradle.split('\n')).toEqual([
    "include ':app'",
    '',
    "include ':wear'",
    "project(':wear').projectDir = new File(rootDir, '../wear')",
    '',
    "include ':watch-protocol'",
    "project(':watch-protocol').projectDir = new File(rootDir, '../modules/watch-link/android/protocol')",
    '',
  ]);
});

test('leaves settings.gradle unchanged when it already includes :wear', async () => {
  const firstResult = await applyPlugin("include ':app'\n");

  const secondResult = await applyPlugin(firstResult);

  expect(secondResult).toBe(firstResult);
});

test('rejects a settings file in the Kotlin DSL', async () => {
  await expect(applyPlugin('include(":app")\n', 'kt')).rejects.toThrow(
    'withWearApp requires a Groovy settings.gradle, but language is "kt"',
  );
});
