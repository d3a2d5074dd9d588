const path = require('node:path');

const BYTECODE_LIMIT_BYTES = 5_500_000;
const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_SOURCE = /^\/(dev|tests)\//;

// Importing the root of one of these packages exports every font in it.
const FONT_PACKAGE_FILE = /(@expo-google-fonts[\\/](sora|dm-sans)|vector-icons)[\\/].*\.[ot]tf$/;
const USED_FONTS = [
  'DMSans_500Medium.ttf',
  'DMSans_600SemiBold.ttf',
  'DMSans_700Bold.ttf',
  'Feather.ttf',
  'Sora_600SemiBold.ttf',
  'Sora_700Bold.ttf',
];

/** `sourcePaths` are the source map's `sources`, in which `/` is the project root. */
function findBundleViolations({ platform, byteCount, sourcePaths }) {
  const violations = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath))
    .map((sourcePath) => `${platform} bundle includes ${sourcePath}`);
  // A change in the path format would otherwise make the check above pass for any bundle.
  if (!sourcePaths.includes(ENTRY_SOURCE)) {
    violations.push(`${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  if (byteCount >= BYTECODE_LIMIT_BYTES) {
    violations.push(
      `${platform} bytecode has ${byteCount} bytes; it must be under ${BYTECODE_LIMIT_BYTES}`,
    );
  }
  return violations;
}

function findFontViolations(assetPaths) {
  return assetPaths
    .filter((assetPath) => FONT_PACKAGE_FILE.test(assetPath))
    .map((assetPath) => path.basename(assetPath))
    .filter((fileName) => !USED_FONTS.includes(fileName))
    .map((fileName) => `export includes the unused font ${fileName}`);
}

module.exports = { findBundleViolations, findFontViolations };
