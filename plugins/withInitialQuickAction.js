const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const IMPORT_INSERTION = {
  tag: 'initial-quick-action-import',
  anchor: /^import React$/,
  newSrc: 'internal import ExpoQuickActions',
};

const OVERRIDE_INSERTION = {
  tag: 'initial-quick-action-override',
  anchor: /^class AppDelegate: .*\{$/,
  newSrc: `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    let subscriber = ExpoAppDelegateSubscriberRepository.getSubscriberOfType(ExpoQuickActionsAppDelegate.self)
    _ = subscriber?.application(application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }`,
};

function insertAfterAnchor(source, insertion) {
  return CodeGenerator.mergeContents({ ...insertion, src: source, offset: 1, comment: '//' })
    .contents;
}

/**
 * Makes `QuickActions.initial` hold the shortcut that launched the iOS app.
 *
 * expo-quick-actions 6 reads it from the launch options, which are empty under the scene life
 * cycle. Expo delivers it to `performActionFor` instead, before JavaScript has a listener, so the
 * override passes it on as a launch option.
 */
function withInitialQuickAction(config) {
  return withAppDelegate(config, (modConfig) => {
    const sourceWithImport = insertAfterAnchor(modConfig.modResults.contents, IMPORT_INSERTION);
    modConfig.modResults.contents = insertAfterAnchor(sourceWithImport, OVERRIDE_INSERTION);
    return modConfig;
  });
}

module.exports = withInitialQuickAction;
