import { fireEvent, screen } from 'expo-router/testing-library';

import { joinVCardLines } from '../support/builders';
import {
  launchApp,
  pressButton,
  pressTab,
  relaunchApp,
  runAction,
  saveToggledFields,
  scanCode,
  swipeToPage,
} from '../support/launchApp';

const EMPTY_STATE_TEXT = 'Select at least your name to create a code';
const NAME_LINES = ['N:Rivera;Ana;;;', 'FN:Ana Rivera'];

test('check 1: a fresh install shows Welcome and no code', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Choose my contact' })).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('check 2: denied permission shows the settings message and stays on Welcome', async () => {
  await launchApp({ switches: { contactAccess: 'denied' } });

  await pressButton('Choose my contact');

  expect(
    screen.getByText('Allow it in Settings so Sidecard can read your card.'),
  ).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test.each(['Work', 'Personal', 'Both'])('check 3: %s starts empty', async (tabName) => {
  await launchApp();

  await pressButton('Choose my contact');
  await pressTab(tabName);

  expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
});

test('check 4: the company alone leaves the empty state', async () => {
  await launchApp({ selections: {} });

  await saveToggledFields(/^Company/);

  expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
});

test('check 4: adding the name makes a code appear', async () => {
  await launchApp({ selections: { work: ['company'] } });

  await saveToggledFields(/^Name/);

  expect(screen.getByRole('img', { name: /^Work QR code/ })).toBeOnTheScreen();
});

test('check 5: the code holds only the selected name and company', async () => {
  await launchApp();
  await pressButton('Choose my contact');

  await saveToggledFields(/^Name/, /^Company/);

  expect(await scanCode()).toBe(joinVCardLines([...NAME_LINES, 'ORG:Northwind']));
});

test('check 6: Both stays empty when Work and Personal are configured', async () => {
  await launchApp({ selections: {} });
  await saveToggledFields(/^Name/, /^Company/);
  await pressTab('Personal');
  await saveToggledFields(/^Name/, /^Mobile/);

  await pressTab('Both');

  expect(screen.getByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
});

test('check 7: selecting every field shares no photo, note or birthday', async () => {
  await launchApp();
  await pressButton('Choose my contact');
  await pressButton('Edit');

  await runAction(() => screen.getAllByRole('switch').forEach((row) => fireEvent.press(row)));
  await pressButton('Save');

  expect(await scanCode()).toBe(
    joinVCardLines([
      ...NAME_LINES,
      'ORG:Northwind;Design',
      'TITLE:Lead',
      'TEL;TYPE=CELL:+1 555 0100',
      'TEL;TYPE=HOME:+1 555 0142',
      'EMAIL;TYPE=WORK:ana@example.test',
      'EMAIL;TYPE=HOME:ana.rivera@example.org',
      'ADR;TYPE=HOME:;;1 Elm St;Springfield;;01010;US',
      'URL:https://example.test',
    ]),
  );
});

test('check 8: refreshing after a selected number is deleted reports and drops it', async () => {
  await launchApp({
    selections: { work: ['name', 'phone'] },
    switches: { contactEdit: 'phoneRemoved' },
  });

  await pressButton('Refresh contact');

  expect(screen.getByText('1 field removed')).toBeOnTheScreen();
  expect(await scanCode()).toBe(joinVCardLines([...NAME_LINES, 'TEL;TYPE=CELL:+1 555 0100']));
});

test('check 9: swiping past Both shows a code of the store link', async () => {
  await launchApp({ selections: { both: ['name'] } });

  await swipeToPage(3);

  expect(await scanCode()).toBe('https://example.test/sidecard');
});

test('check 10: an offline watch keeps its synced codes', async () => {
  const device = await launchApp({ selections: { work: ['name'] } });

  await runAction(() => device.setSwitches({ watchConnection: 'unreachable' }));
  await saveToggledFields(/^Company/);

  expect(device.watch.getCodes()).toMatchObject([
    { profileKind: 'work', payload: joinVCardLines(NAME_LINES) },
  ]);
});

test('check 11: an erase on the watch leaves the codes on the phone', async () => {
  const device = await launchApp({ selections: { work: ['name'] } });

  await runAction(device.watch.eraseCodes);

  expect(await scanCode()).toBe(joinVCardLines(NAME_LINES));
  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('check 11: an erase on the watch survives a relaunch of the phone app', async () => {
  const device = await launchApp({ selections: { work: ['name'] } });
  await runAction(device.watch.eraseCodes);

  await relaunchApp(device);

  expect(device.watch.getCodes()).toEqual([]);
});
