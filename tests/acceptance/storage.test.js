import { screen } from 'expo-router/testing-library';

import { joinVCardLines } from '../support/builders';
import {
  launchApp,
  pressButton,
  relaunchApp,
  saveToggledFields,
  scanCode,
} from '../support/launchApp';

const selections = { work: ['name', 'company'] };

test('shows the same code after a restart', async () => {
  const device = await launchApp();
  await pressButton('Choose my contact');
  await saveToggledFields(/^Name/, /^Mobile/);

  await relaunchApp(device);

  expect(await scanCode()).toBe(
    joinVCardLines(['N:Rivera;Ana;;;', 'FN:Ana Rivera', 'TEL;TYPE=CELL:+1 555 0100']),
  );
});

describe.each([
  ['truncated JSON', '{"version":1,"snap', 'Couldn’t open your codes'],
  ['empty text', '', 'Couldn’t open your codes'],
  ['a record of the wrong shape', '{"version":1,"snapshot":[]}', 'Couldn’t open your codes'],
  ['a newer format', '{"version":2}', 'Update Sidecard'],
])('with %s stored', (_, storedJson, expectedTitle) => {
  test('Try again leaves the data untouched', async () => {
    const device = await launchApp({ storedJson });

    await pressButton('Try again');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(device.getStoredJson()).toBe(storedJson);
  });

  test('Start over leads to Welcome after a confirmation', async () => {
    const device = await launchApp({ storedJson });

    await pressButton('Start over');
    await pressButton('Erase');

    expect(screen.getByRole('button', { name: 'Choose my contact' })).toBeOnTheScreen();
    expect(device.getStoredRecord()).toMatchObject({ version: 1, snapshot: null });
  });
});

test('recovers the codes when a failed read succeeds on Try again', async () => {
  const device = await launchApp({ selections, switches: { storageRead: 'fails' } });
  device.setSwitches({ storageRead: 'succeeds' });

  await pressButton('Try again');

  expect(await scanCode()).toContain('ORG:Northwind');
});

describe('an unexpected render error', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
  });

  test('shows an error screen and leaves the data untouched', async () => {
    const device = await launchApp({ selections, switches: { pagerRender: 'fails' } });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(device.getStoredJson()).toBe(device.initialJson);
  });

  test('ends with Try again once its cause has passed', async () => {
    const device = await launchApp({ selections, switches: { pagerRender: 'fails' } });
    device.setSwitches({ pagerRender: 'succeeds' });

    await pressButton('Try again');

    expect(await scanCode()).toContain('ORG:Northwind');
  });
});
