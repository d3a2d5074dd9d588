import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

const SF_SYMBOLS = { work: 'briefcase', personal: 'heart', both: 'square.3.layers.3d' };

function getIconName(pageName) {
  return Platform.OS === 'ios' ? `symbol:${SF_SYMBOLS[pageName]}` : `shortcut_${pageName}`;
}

function setShortcuts(shortcuts) {
  const items = shortcuts.map(({ pageName, title }) => ({
    id: pageName,
    title,
    icon: getIconName(pageName),
    params: { url: `sidecard://codes?page=${pageName}` },
  }));
  // Android rejects without an activity, and the next launch sets the shortcuts again.
  return QuickActions.setItems(items).catch(() => {});
}

/**
 * Home-screen shortcuts, which hold a page name and no contact data. On Android, a patch makes a
 * shortcut open `params.url` as a link: `initial` is fixed for the life of the process, so a new
 * activity would open the page of an earlier shortcut.
 */
export const appShortcuts = {
  /** Returns the page of the iOS shortcut that launched the app, if one did. */
  getLaunchPageName: () => QuickActions.initial?.id,

  setShortcuts,

  onShortcut(callback) {
    const subscription = QuickActions.addListener((action) => callback(action.id));
    return () => subscription.remove();
  },
};
