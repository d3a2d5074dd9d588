import { SAMPLE_CONTACTS } from '../../../dev/sampleContacts';
import { DEVICES } from './devices';
import { pressButton, setSwitch, toggleField, TYPICAL_SELECTIONS } from './preview';
import { ALL_FIELD_TYPES } from '../builders';

const { accented, japanese, noName, veryLarge } = SAMPLE_CONTACTS;
const selections = TYPICAL_SELECTIONS;
const everyField = { work: ALL_FIELD_TYPES };
const denseSelections = { work: ['name', 'company', 'email'], personal: ['name'] };

function defineWelcome(switches) {
  return { switches, buttons: ['Choose my contact'] };
}

function defineRefresh(switches) {
  return { selections, switches, buttons: ['Refresh contact'] };
}

function defineSync(switches) {
  return { selections, switches, buttons: ['Sync to watch'] };
}

const DEVICE_SCENARIOS = Object.entries(DEVICES).flatMap(([deviceName, device]) => {
  const switches = { fontScale: 3.1, language: 'de' };
  return [
    [`layout-${deviceName}`, { device, selections }],
    [`layout-${deviceName}-empty`, { device, selections: {} }],
    [`layout-${deviceName}-welcome`, { device }],
    [`layout-${deviceName}-editor`, { device, selections, buttons: ['Edit'] }],
    [`large-text-${deviceName}`, { device, selections, switches }],
    [`large-text-${deviceName}-editor`, { device, selections, switches, path: '/profile/work' }],
  ];
});

/** Each scenario holds openPreview's options, then `runSteps` and `buttons` to reach its state. */
export const STATE_SCENARIOS = {
  welcome: {},
  'welcome-busy': defineWelcome({ contactRead: 'stalls' }),
  'welcome-cancelled': defineWelcome({ systemPicker: 'cancels' }),
  'welcome-denied': defineWelcome({ contactAccess: 'denied' }),
  'welcome-failed': defineWelcome({ contactRead: 'fails' }),
  'welcome-limited': defineWelcome({ contactAccess: 'limited' }),
  'welcome-save-failed': defineWelcome({ storageWrite: 'fails' }),
  'welcome-too-large': defineWelcome({ pickedContact: 'overLimit' }),

  'codes-work': { selections },
  'codes-personal': { selections, path: '/codes?page=personal' },
  'codes-empty': { selections, path: '/codes?page=both' },
  'codes-share': { selections, path: '/codes?page=share' },
  'codes-share-unlisted': {
    selections,
    path: '/codes?page=share',
    switches: { storePage: 'unlisted' },
  },
  'codes-share-failed': {
    selections,
    path: '/codes?page=share',
    switches: { linkOpen: 'fails' },
    buttons: ['Share Sidecard'],
  },
  'codes-no-name': { contact: noName, selections: {}, switches: { watchPairing: 'unpaired' } },
  'codes-dense': {
    contact: veryLarge,
    selections: denseSelections,
    switches: { watchConnection: 'unreachable' },
  },
  'codes-german': { contact: accented, selections: everyField, switches: { language: 'de' } },
  'codes-japanese': { contact: japanese, selections: everyField, switches: { language: 'ja' } },
  'codes-change-contact': { selections, buttons: ['Change contact'] },

  editor: { selections, buttons: ['Edit'] },
  'editor-empty': { selections: {}, buttons: ['Edit'] },
  'editor-country-code': { contact: accented, selections: everyField, buttons: ['Edit'] },
  'editor-dense': { contact: veryLarge, selections: denseSelections, buttons: ['Edit'] },
  'editor-too-large': {
    contact: veryLarge,
    selections: { both: ALL_FIELD_TYPES },
    path: '/profile/both',
  },
  'editor-discard': {
    selections,
    async runSteps(page) {
      await pressButton(page, 'Edit');
      await toggleField(page, 'Department');
    },
    buttons: ['Open dev panel', 'Android back button'],
  },
  'editor-no-name': { contact: noName, selections: {}, buttons: ['Edit'] },
  'editor-save-failed': {
    selections,
    switches: { storageWrite: 'fails' },
    buttons: ['Edit', 'Save'],
  },

  'refresh-busy': defineRefresh({ contactRead: 'stalls' }),
  'refresh-up-to-date': defineRefresh({}),
  'refresh-updated': defineRefresh({ contactEdit: 'phoneAdded' }),
  'refresh-removed': defineRefresh({ contactEdit: 'phoneRemoved' }),
  'refresh-renamed': defineRefresh({ contactEdit: 'renamed' }),
  'refresh-oversized': defineRefresh({ contactEdit: 'companyOversized' }),
  'refresh-deleted': defineRefresh({ contactEdit: 'deleted' }),
  'refresh-denied': defineRefresh({ contactAccess: 'denied' }),
  'refresh-limited': defineRefresh({ contactAccess: 'limited' }),
  'refresh-failed': defineRefresh({ contactRead: 'fails' }),

  'sync-up-to-date': defineSync({}),
  'sync-never': defineSync({ watchConnection: 'unreachable' }),
  'sync-sending': defineSync({ watchSend: 'stalls' }),
  'sync-failed': defineSync({ watchSend: 'fails' }),
  'sync-not-installed': defineSync({ watchApp: 'notInstalled' }),
  'sync-dense': { contact: veryLarge, selections: denseSelections, buttons: ['Sync to watch'] },
  'sync-resent': {
    ...defineSync({}),
    runSteps: (page) => setSwitch(page, 'watchConnection', 'unreachable'),
  },
  'sync-not-paired': {
    selections,
    async runSteps(page) {
      await pressButton(page, 'Sync to watch');
      await setSwitch(page, 'watchPairing', 'unpaired');
    },
  },
  'sync-waiting': {
    selections,
    async runSteps(page) {
      await setSwitch(page, 'watchConnection', 'unreachable');
      await pressButton(page, 'Edit');
      await toggleField(page, 'Department');
    },
    buttons: ['Save', 'Sync to watch'],
  },

  about: { selections, buttons: ['About'] },
  'about-erase': { selections, buttons: ['About', 'Erase everything'] },
  'about-erase-failed': {
    selections,
    switches: { storageWrite: 'fails' },
    buttons: ['About', 'Erase everything', 'Erase'],
  },

  'error-unreadable': { switches: { storageRead: 'corrupt' } },
  'error-newer-format': { switches: { storageRead: 'newerFormat' } },
  'error-render': { selections, switches: { pagerRender: 'fails' } },
  'error-unknown-route': { path: '/missing' },
};

export const LAYOUT_SCENARIOS = {
  ...Object.fromEntries(DEVICE_SCENARIOS),
  'large-text-welcome': { switches: { fontScale: 3.1 } },
  'large-text-dialog': { selections, switches: { fontScale: 3.1 }, buttons: ['Change contact'] },
  'large-text-notice': defineRefresh({ fontScale: 2, contactEdit: 'phoneRemoved' }),
  'large-text-sync': defineSync({ fontScale: 2 }),
};
