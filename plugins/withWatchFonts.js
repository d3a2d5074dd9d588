const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// Xcode copies resources to the root of the bundle, so each file name must be unique.
const SOURCES_BY_FILE_NAME = {
  'DMSans_500Medium.ttf': '@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf',
  'DMSans_LICENSE.txt': '@expo-google-fonts/dm-sans/LICENSE_FONT',
  'Sora_600SemiBold.ttf': '@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf',
  'Sora_LICENSE.txt': '@expo-google-fonts/sora/LICENSE_FONT',
};

/**
 * Copies the fonts that targets/watch/Info.plist lists, and their licenses, into the Apple Watch
 * target. The target includes every file in its directory and no other.
 */
function withWatchFonts(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.projectRoot, 'targets/watch/Fonts');
      await fs.mkdir(outputDirectory, { recursive: true });
      for (const [fileName, source] of Object.entries(SOURCES_BY_FILE_NAME)) {
        await fs.copyFile(require.resolve(source), path.join(outputDirectory, fileName));
      }
      return modConfig;
    },
  ]);
}

module.exports = withWatchFonts;
