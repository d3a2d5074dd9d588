const { withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_STATEMENT = "include ':wear'";

// The module stays in wear/ rather than being copied, because prebuild deletes android/ and with
// it any edit made from Android Studio.
const PROJECT_DIRECTORY_STATEMENT = "project(':wear').projectDir = new File(rootDir, '../wear')";

/** Returns the Groovy source `settingsGradle` with the `:wear` module included exactly once. */
function includeWearModule(settingsGradle) {
  if (settingsGradle.includes(INCLUDE_STATEMENT)) {
    return settingsGradle;
  }
  return `${settingsGradle.trimEnd()}\n\n${INCLUDE_STATEMENT}\n${PROJECT_DIRECTORY_STATEMENT}\n`;
}

/**
 * Adds the Wear OS app to the generated Android project. wear/build.gradle reads its application
 * id, version and signing configuration from `:app`, so none of them is written here.
 */
function withWearApp(config) {
  return withSettingsGradle(config, (modConfig) => {
    const { language, contents } = modConfig.modResults;
    if (language !== 'groovy') {
      throw new Error(
        `withWearApp requires a Groovy settings.gradle, but language is "${language}"`,
      );
    }
    modConfig.modResults.contents = includeWearModule(contents);
    return modConfig;
  });
}

module.exports = withWearApp;
