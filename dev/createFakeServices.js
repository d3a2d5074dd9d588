import { version } from '../package.json';
import { createFakeAppShortcuts } from './fakeAppShortcuts';
import { createFakeContacts } from './fakeContacts';
import { createFakeHinge } from './fakeHinge';
import { createFakeStorage } from './fakeStorage';
import { createFakeWatchLink } from './fakeWatchLink';
import { simulateCall } from './switches';

const EXAMPLE_STORE_URL = 'https://example.test/sidecard';

/**
 * Creates a stand-in for every device service. Services whose effect is outside the app report
 * each call to `recordCall(name, ...callArguments)`.
 */
export function createFakeServices({ switches, backingStorage, Pager, recordCall }) {
  const storeUrl = switches.getState().storePage === 'listed' ? EXAMPLE_STORE_URL : null;

  async function openLink(name, argument) {
    await simulateCall(switches, 'linkOpen');
    recordCall(name, argument);
  }

  return {
    appInfo: { version, storeUrl },
    appShortcuts: createFakeAppShortcuts(),
    brightness: {
      raiseBrightness: async () => recordCall('raiseBrightness'),
      restoreBrightness: async () => recordCall('restoreBrightness'),
    },
    contacts: createFakeContacts(switches),
    haptics: {
      playSelection: async () => recordCall('playSelection'),
      playSuccess: async () => recordCall('playSuccess'),
    },
    hinge: createFakeHinge(switches),
    links: {
      openUrl: (url) => openLink('openUrl', url),
      openSettings: async () => recordCall('openSettings'),
      shareText: (message) => openLink('shareText', message),
    },
    Pager,
    screenReader: { announceText: (text) => recordCall('announceText', text) },
    storage: createFakeStorage(switches, backingStorage),
    watchLink: createFakeWatchLink(switches),
  };
}
