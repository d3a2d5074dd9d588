const { runMod } = require('../tests/prebuild/runMod');
const withInitialQuickAction = require('./withInitialQuickAction');

const APP_DELEGATE = `import React

class AppDelegate: ExpoAppDelegate {
  var window: UIWindow?
}
`;

async function applyPlugin(contents) {
  const modResults = await runMod(withInitialQuickAction, {
    platform: 'ios',
    modName: 'appDelegate',
    modResults: { contents },
  });
  return modResults.contents;
}

test('imports ExpoQuickActions', async () => {
  const appDelegate = await applyPlugin(APP_DELEGATE);

  expect(appDelegate.split('\n')).toContain('internal import ExpoQuickActions');
});

test('overrides performActionFor inside the AppDelegate class', async () => {
  const appDelegate = await applyPlugin(APP_DELEGATE);

  expect(appDelegate).toMatch(/class AppDelegate.*performActionFor shortcutItem.*var window/s);
});

test('leaves an AppDelegate that already has the override unchanged', async () => {
  const firstResult = await applyPlugin(APP_DELEGATE);

  const secondResult = await applyPlugin(firstResult);

  expect(secondResult).toBe(firstResult);
});

test('rejects a source without the AppDelegate class', async () => {
  await expect(applyPlugin('import React\n')).rejects.toThrow('Failed to match');
});
