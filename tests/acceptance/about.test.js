import { screen } from 'expo-router/testing-library';

import { launchApp, pressButton, runAction } from '../support/launchApp';

const selections = { work: ['name', 'phone'] };

async function openAbout(switches) {
  const device = await launchApp({ selections, switches });
  await pressButton('About');
  return device;
}

async function confirmErase() {
  await pressButton('Erase everything');
  await pressButton('Erase');
}

test('shows the version', async () => {
  const device = await openAbout();

  expect(screen.getByText(`Version ${device.services.appInfo.version}`)).toBeOnTheScreen();
});

test('opens the system settings from the Language row', async () => {
  const device = await openAbout();

  await pressButton(/^Language/);

  expect(device.getCallArguments('openSettings')).toHaveLength(1);
});

test('closes with Done', async () => {
  await openAbout();

  await pressButton('Done');

  expect(screen).toHavePathname('/codes');
});

describe('Erase everything', () => {
  test('leads to Welcome', async () => {
    await openAbout();

    await confirmErase();

    expect(screen.getByRole('button', { name: 'Choose my contact' })).toBeOnTheScreen();
  });

  test('leaves no contact value in storage', async () => {
    const device = await openAbout();

    await confirmErase();

    expect(JSON.stringify(device.storedItems)).not.toMatch(/Rivera|555 0100|typical/);
  });

  test('says that a paired watch clears when it next connects', async () => {
    await openAbout();

    await pressButton('Erase everything');

    expect(screen.getByText(/Your watch clears when it next connects/)).toBeOnTheScreen();
  });

  test('changes nothing when cancelled', async () => {
    const device = await openAbout();

    await pressButton('Erase everything');
    await pressButton('Cancel');

    expect(device.getStoredJson()).toBe(device.initialJson);
  });

  test('reports a failed write and changes nothing', async () => {
    const device = await openAbout({ storageWrite: 'fails' });

    await confirmErase();

    expect(screen.getByText(/^Couldn’t erase/)).toBeOnTheScreen();
    expect(device.getStoredJson()).toBe(device.initialJson);
  });

  test('is not undone by a slow refresh', async () => {
    const device = await launchApp({ selections, switches: { contactRead: 'stalls' } });
    await pressButton('Refresh contact');
    await pressButton('About');
    await confirmErase();

    await runAction(() => device.setSwitches({ contactRead: 'succeeds' }));

    expect(device.getStoredRecord().snapshot).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
