import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { SAMPLE_CONTACTS } from '../../dev/sampleContacts';
import { buildContactOfPayloadSize } from '../support/builders';
import {
  getSelectedTabName,
  launchApp,
  pressButton,
  pressTab,
  runAction,
  saveToggledFields,
  scanCode,
  toggleField,
} from '../support/launchApp';

async function openEditor(options) {
  const device = await launchApp({ selections: { work: ['name'] }, ...options });
  await pressButton('Edit');
  return device;
}

test('lists every shareable field, unselected', async () => {
  await openEditor({ selections: {} });

  const rows = screen.getAllByRole('switch', { checked: false });

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Name, Ana Rivera',
    'Company, Northwind',
    'Department, Design',
    'Job title, Lead',
    'Mobile, +1 555 0100',
    'Home phone, +1 555 0142',
    'Work email, ana@example.test',
    'Home email, ana.rivera@example.org',
    'Home address, 1 Elm St, Springfield, 01010, US',
    'Website (Homepage), https://example.test',
  ]);
});

test('updates the count with each toggle', async () => {
  await openEditor();

  await toggleField(/^Mobile/);

  expect(screen.getByText('2 fields selected')).toBeOnTheScreen();
});

test.each([
  [450, 'Easy to scan', false],
  [451, 'Dense code', false],
  [2300, 'Dense code', false],
  [2301, 'Too much selected; deselect some fields', true],
])('at %i bytes shows "%s", with Save disabled: %s', async (byteCount, expectedText, disabled) => {
  await openEditor({ contact: buildContactOfPayloadSize(byteCount) });

  await toggleField(/^Job title/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save', disabled })).toBeOnTheScreen();
});

test.each([
  ['paired', 'It may not scan from your watch. Fewer fields make it easier.'],
  ['unpaired', 'Fewer fields make it easier to scan.'],
])('words the dense hint for a watch that is %s', async (watchPairing, expectedHint) => {
  await openEditor({ contact: buildContactOfPayloadSize(451), switches: { watchPairing } });

  await toggleField(/^Job title/);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test.each([
  ['Phone (Estudio), 555 01 03', 1],
  ['iPhone, +34 555 01 02', 0],
])('selecting "%s" shows %i country code hints', async (fieldName, hintCount) => {
  await openEditor({ contact: SAMPLE_CONTACTS.accented });

  await toggleField(fieldName);

  expect(screen.queryAllByText(/^No country code/)).toHaveLength(hintCount);
});

test('says how to add a missing name', async () => {
  await openEditor({ contact: SAMPLE_CONTACTS.noName });

  expect(screen.getByRole('alert')).toHaveTextContent(/Add a first or last name/);
});

test('Cancel discards the changes', async () => {
  const device = await openEditor();
  await toggleField(/^Company/);

  await pressButton('Cancel');

  expect(screen).toHavePathname('/codes');
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('returns to the page that was edited', async () => {
  await launchApp({ selections: { work: ['name'] } });
  await pressTab('Both');

  await saveToggledFields(/^Name/);

  expect(getSelectedTabName()).toBe('Both');
});

test('ignores a toggle while the write is in progress', async () => {
  await openEditor({ switches: { storageWrite: 'stalls' } });
  await pressButton('Save');

  await toggleField(/^Name/);

  expect(screen.getByRole('switch', { name: /^Name/ })).toBeChecked();
});

describe('a failed write', () => {
  async function failSave() {
    const device = await openEditor({ switches: { storageWrite: 'fails' } });
    await toggleField(/^Company/);
    await pressButton('Save');
    return device;
  }

  test('keeps the editor open with its changes', async () => {
    await failSave();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Company/ })).toBeChecked();
  });

  test('changes neither the code nor the stored record', async () => {
    const device = await failSave();

    await pressButton('Cancel');

    expect(await scanCode()).not.toContain('Northwind');
    expect(device.getStoredJson()).toBe(device.initialJson);
  });

  test('can be retried', async () => {
    const device = await failSave();
    device.setSwitches({ storageWrite: 'succeeds' });

    await pressButton('Save');

    expect(device.getStoredRecord().profiles.work.includeCompany).toBe(true);
  });
});

describe('the system back gesture', () => {
  test('closes an unchanged editor', async () => {
    await openEditor();

    await runAction(router.back);

    expect(screen).toHavePathname('/codes');
  });

  test('is ignored while the write is in progress', async () => {
    await openEditor({ switches: { storageWrite: 'stalls' } });
    await toggleField(/^Company/);
    await pressButton('Save');

    await runAction(router.back);

    expect(screen).toHavePathname('/profile/work');
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  test('keeps the changes after Keep editing', async () => {
    await openEditor();
    await toggleField(/^Company/);

    await runAction(router.back);
    await pressButton('Keep editing');

    expect(screen.getByRole('switch', { name: /^Company/ })).toBeChecked();
  });

  test('closes a changed editor after Discard', async () => {
    await openEditor();
    await toggleField(/^Company/);

    await runAction(router.back);
    await pressButton('Discard');

    expect(screen).toHavePathname('/codes');
  });
});
