import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import PagerView from 'react-native-pager-view';

import { getStoreUrl } from '@/lib/storeUrl';
import { appShortcuts } from '@/services/appShortcuts';
import { createBrightness } from '@/services/brightness';
import { contacts } from '@/services/contacts';
import { createHaptics } from '@/services/haptics';
import { createHinge } from '@/services/hinge';
import { links } from '@/services/links';
import { screenReader } from '@/services/screenReader';
import { createWatchLink } from '@/services/watchLink';

/** Creates everything that the app needs from the phone. */
export function createDeviceServices() {
  const appConfig = Constants.expoConfig;

  return {
    appInfo: { version: appConfig.version, storeUrl: getStoreUrl(Platform.OS, appConfig) },
    appShortcuts,
    brightness: createBrightness(),
    contacts,
    haptics: createHaptics(),
    hinge: createHinge(),
    links,
    Pager: PagerView,
    screenReader,
    storage: AsyncStorage,
    watchLink: createWatchLink(),
  };
}
