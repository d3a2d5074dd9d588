// Exports the production bundles, prints their sizes, and fails if they break bundleRules.js.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findBundleViolations, findFontViolations } = require('./bundleRules');

const PLATFORMS = ['ios', 'android'];

function exportBundles(outputDirectory, flags = []) {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const args = ['export', '--output-dir', outputDirectory, ...platformArgs, ...flags];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function readBundlePath(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

function readAssetPaths(outputDirectory) {
  const assetsByHash = readJson(path.join(outputDirectory, 'assetmap.json'));
  return Object.values(assetsByHash).flatMap((asset) => asset.files);
}

function checkBundles(temporaryDirectory) {
  // A source map takes about 0.9 MB of debug information out of the bytecode. Xcode builds
  // without one, so the size limit applies to a separate, plain export.
  const plainDirectory = path.join(temporaryDirectory, 'plain');
  const mappedDirectory = path.join(temporaryDirectory, 'mapped');
  exportBundles(plainDirectory);
  exportBundles(mappedDirectory, ['--source-maps', '--dump-assetmap']);

  const bundles = PLATFORMS.map((platform) => ({
    platform,
    byteCount: fs.statSync(readBundlePath(plainDirectory, platform)).size,
    sourcePaths: readJson(`${readBundlePath(mappedDirectory, platform)}.map`).sources,
  }));
  for (const { platform, byteCount } of bundles) {
    console.log(`${platform}: ${byteCount.toLocaleString('en')} bytes of Hermes bytecode`);
  }

  const violations = [
    ...bundles.flatMap(findBundleViolations),
    ...findFontViolations(readAssetPaths(mappedDirectory)),
  ];
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
  }
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sidecard-export-'));
try {
  checkBundles(temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
