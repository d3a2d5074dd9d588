const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');

// Copied rather than linked, because prebuild writes to package.json and targets/.
const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/i18n/locales',
  'targets',
  'wear',
];

function runNodeScript(projectRoot, scriptName, args) {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'TEAM123456' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the app into the empty directory `projectRoot`, and generates its native projects. */
function runPrebuild(projectRoot) {
  for (const inputPath of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(projectRoot, inputPath), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  runNodeScript(projectRoot, 'expo/bin/cli', ['prebuild', '--no-install']);
}

/** Returns what `expo-modules-autolinking <command>` reports to CocoaPods or Gradle. */
function runAutolinking(projectRoot, command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript(projectRoot, 'expo/bin/autolinking', args));
}

module.exports = { runAutolinking, runPrebuild };
