import { createStore } from 'zustand/vanilla';

import { CATALOGUES } from '@/i18n/catalogues';

import { CONTACT_EDITS, SAMPLE_CONTACTS } from './sampleContacts';

/** The switches of the fakes, by group, with their values. The first value is the default. */
export const SWITCH_GROUPS = {
  Contacts: {
    pickedContact: Object.keys(SAMPLE_CONTACTS),
    contactEdit: Object.keys(CONTACT_EDITS),
    contactAccess: ['full', 'limited', 'denied'],
    systemPicker: ['picks', 'cancels'],
    contactRead: ['succeeds', 'stalls', 'fails'],
  },
  Watch: {
    watchPairing: ['paired', 'unpaired'],
    watchApp: ['installed', 'notInstalled'],
    watchConnection: ['reachable', 'unreachable'],
    watchSend: ['succeeds', 'stalls', 'fails'],
  },
  Storage: {
    storageRead: ['succeeds', 'fails', 'corrupt', 'newerFormat'],
    storageWrite: ['succeeds', 'stalls', 'fails'],
  },
  Device: {
    hinge: ['none', 'vertical', 'horizontal'],
    fontScale: [1, 1.3, 2, 3.1, 3.571],
    language: ['browser', ...Object.keys(CATALOGUES)],
    storePage: ['listed', 'unlisted'],
    linkOpen: ['succeeds', 'fails'],
    pagerRender: ['succeeds', 'fails'],
  },
};

export function getDefaultSwitches() {
  const entries = Object.values(SWITCH_GROUPS).flatMap(Object.entries);
  return Object.fromEntries(entries.map(([name, values]) => [name, values[0]]));
}

export function createSwitchStore(overrides) {
  return createStore(() => ({ ...getDefaultSwitches(), ...overrides }));
}

/** Waits while the switch `name` is 'stalls', then throws if it is 'fails'. */
export async function simulateCall(switches, name) {
  while (switches.getState()[name] === 'stalls') {
    await new Promise((resolve) => {
      const unsubscribe = switches.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
  if (switches.getState()[name] === 'fails') {
    throw new Error(`the ${name} switch is "fails"`);
  }
}
