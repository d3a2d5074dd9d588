const { withSettingsGradle } = require('expo/config-plugins');

// The modules are referenced rather than copied, because prebuild deletes android/ and with it any
// edit made from Android Studio. Each directory is relative to android/.
const GRADLE_MODULES = [
  { name: ':wear', directory: '../wear' },
  { name: ':watch-protocol', directory: '../modules/watch-link/android/protocol' },
];

/** Returns the Groovy source `settingsGradle` with the module `name` included exactly once. */
function includeModule(settingsGradle, { name, directory }) {
  const includeStatement = `include '${name}'`;
  if (settingsGradle.includes(includeStatement)) {
    return settingsGradle;
  }
  const directoryStatement = `project('${name}').projectDir = new File(rootDir, '${directory}')`;
  return `${settingsGradle.trimEnd()}\n\n${includeStatement}\n${directoryStatement}\n`;
}

/**
 * Adds the Wear OS app, and the library that it shares with modules/watch-link, to the generated
 * Android project. wear/build.gradle reads its application id, version and signing from `:app`.
 */
function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    const { language, contents } = modConfig.modResults;
    if (language !== 'groovy') {
      throw new Error(
        `withWearApp requires a Groovy settings.gradle, but language is "${language}"`,
      );
    }
    modConfig.modResults.contents = GRADLE_MODULES.reduce(includeModule, contents);
    return modConfig;
  });
}

module.exports = withWearApp;
