import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

const SF_SYMBOLS = { work: 'briefcase', personal: 'heart', both: 'square.3.layers.3d' };

function getIconName(pageName) {
  return Platform.OS === 'ios' ? `symbol:${SF_SYMBOLS[pageName]}` : `shortcut_${pageName}`;
}

/** Home-screen shortcuts. A shortcut holds a page name and its title, and no contact data. */
export const appShortcuts = {
  /** Returns the page of the shortcut that launched the app, if one did. */
  getLaunchPageName: () => QuickActions.initial?.id,

  setShortcuts: (shortcuts) =>
    QuickActions.setItems(
      shortcuts.map(({ pageName, title }) => ({
        id: pageName,
        title,
        icon: getIconName(pageName),
      })),
    ),

  onShortcut(callback) {
    const subscription = QuickActions.addListener((action) => callback(action.id));
    return () => subscription.remove();
  },
};
