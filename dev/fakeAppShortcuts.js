import { createEventChannel } from './eventChannel';

/** App shortcuts with the home screen behind them. `homeScreen` is the user's side. */
export function createFakeAppShortcuts() {
  const shortcutChannel = createEventChannel();
  const homeScreen = {
    shortcuts: [],
    launchPageName: undefined,
    tapShortcut: shortcutChannel.emitEvent,
  };

  return {
    getLaunchPageName: () => homeScreen.launchPageName,
    async setShortcuts(shortcuts) {
      homeScreen.shortcuts = shortcuts;
    },
    onShortcut: shortcutChannel.addListener,
    homeScreen,
  };
}
