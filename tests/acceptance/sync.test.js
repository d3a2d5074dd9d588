import { screen, within } from 'expo-router/testing-library';

import { SYNC_STORAGE_KEY } from '@/constants/storageKeys';

import { ALL_FIELD_TYPES, buildContactOfPayloadSize } from '../support/builders';
import {
  launchApp,
  pressButton,
  relaunchApp,
  runAction,
  saveToggledFields,
  setAppState,
} from '../support/launchApp';

const selections = { work: ['name'], personal: ['name', 'phone'] };

async function launchWithUndeliveredChange() {
  const device = await launchApp({ selections });
  await runAction(() => device.setSwitches({ watchConnection: 'unreachable' }));
  await saveToggledFields(/^Company/);
  return device;
}

function getSyncButton() {
  return screen.queryByRole('button', { name: 'Sync to watch' });
}

describe('Sync to watch', () => {
  test('is absent without a paired watch', async () => {
    await launchApp({ selections, switches: { watchPairing: 'unpaired' } });

    expect(getSyncButton()).toBeNull();
  });

  test('has a pending badge while a change is undelivered', async () => {
    await launchWithUndeliveredChange();

    expect(getSyncButton()).toHaveAccessibilityValue({ text: 'Changes waiting' });
  });

  test('clears its pending badge when the watch reconnects', async () => {
    const device = await launchWithUndeliveredChange();

    await runAction(() => device.setSwitches({ watchConnection: 'reachable' }));

    expect(getSyncButton()).not.toHaveAccessibilityValue({ text: 'Changes waiting' });
  });

  test('restores codes that were erased on the watch', async () => {
    const device = await launchApp({ selections });
    await runAction(device.watch.eraseCodes);

    await pressButton('Sync to watch');

    expect(device.watch.getCodes().map((code) => code.profileKind)).toEqual(['work', 'personal']);
  });
});

describe('the Sync sheet', () => {
  test.each([
    [{}, 'Up to date'],
    [{ watchConnection: 'unreachable' }, 'Not synced yet'],
    [{ watchSend: 'stalls' }, 'Sending…'],
    [{ watchSend: 'fails' }, 'Couldn’t sync'],
    [{ watchApp: 'notInstalled' }, 'Sidecard isn’t on your watch'],
  ])('with %j, says "%s"', async (switches, expectedTitle) => {
    await launchApp({ selections, switches });

    await pressButton('Sync to watch');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each(['Changes waiting', 'Not reachable', /^(Today|Yesterday), \d+:\d\d$/])(
    'shows %s after an undelivered change',
    async (expectedText) => {
      await launchWithUndeliveredChange();

      await pressButton('Sync to watch');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each([
    ['work', 'Waiting'],
    ['personal', 'Synced'],
    ['both', 'No code'],
  ])('marks %s as "%s" after an undelivered change to Work', async (kind, expectedText) => {
    await launchWithUndeliveredChange();

    await pressButton('Sync to watch');

    expect(
      within(screen.getByTestId(`sync-row-${kind}`)).getByText(expectedText),
    ).toBeOnTheScreen();
  });

  test('claims no change when the same codes are sent to an unreachable watch', async () => {
    const device = await launchApp({ selections });
    await runAction(() => device.setSwitches({ watchConnection: 'unreachable' }));

    await pressButton('Sync to watch');

    expect(screen.getByText('Sent again')).toBeOnTheScreen();
  });

  test('counts a removed code as a change', async () => {
    const device = await launchApp({ selections });
    await runAction(() => device.setSwitches({ watchConnection: 'unreachable' }));
    await saveToggledFields(/^Name/);

    await pressButton('Sync to watch');

    expect(screen.getByText('Changes waiting')).toBeOnTheScreen();
  });

  test('warns about a code that is too dense for a watch', async () => {
    await launchApp({
      contact: buildContactOfPayloadSize(451),
      selections: { work: ALL_FIELD_TYPES },
    });

    await pressButton('Sync to watch');

    expect(screen.getByTestId('sync-row-work')).toHaveTextContent(/Too dense/);
  });
});

test('a refused send changes nothing on the phone', async () => {
  const device = await launchApp({ selections, switches: { watchSend: 'fails' } });

  await pressButton('Sync to watch');

  expect(device.getStoredJson()).toBe(device.initialJson);
});

test('passes a removal to the native queue while the watch is unpaired', async () => {
  const device = await launchApp({ selections: { work: ['name'] } });
  await runAction(() => device.setSwitches({ watchPairing: 'unpaired' }));
  const sendCodes = jest.spyOn(device.services.watchLink, 'sendCodes');

  await saveToggledFields(/^Name/);

  expect(sendCodes).toHaveBeenLastCalledWith(expect.objectContaining({ codes: [] }));
});

test('retries a refused send when the app returns to the foreground', async () => {
  const device = await launchApp({ selections, switches: { watchSend: 'fails' } });
  await setAppState('background');
  device.setSwitches({ watchSend: 'succeeds' });

  await setAppState('active');

  expect(device.watch.getCodes()).toHaveLength(2);
});

test('sends no message while the stored data is unreadable', async () => {
  const device = await launchApp({ selections });
  device.setSwitches({ storageRead: 'corrupt' });

  await relaunchApp(device);

  expect(device.watch.getCodes()).toHaveLength(2);
});

describe('the watch is emptied by', () => {
  test('removing the last code', async () => {
    const device = await launchApp({ selections: { work: ['name'] } });

    await saveToggledFields(/^Name/);

    expect(device.watch.getCodes()).toEqual([]);
  });

  test('removing the last code, even if the sync record is then corrupted', async () => {
    const device = await launchApp({ selections: { work: ['name'] } });
    device.setSwitches({ watchSend: 'fails' });
    await saveToggledFields(/^Name/);
    device.storedItems[SYNC_STORAGE_KEY] = '{';
    device.setSwitches({ watchSend: 'succeeds' });

    await relaunchApp(device);

    expect(device.watch.getCodes()).toEqual([]);
  });

  test('Change contact', async () => {
    const device = await launchApp({ selections, switches: { pickedContact: 'accented' } });

    await pressButton('Change contact');
    await pressButton('Change');

    expect(device.watch.getCodes()).toEqual([]);
  });

  test('Erase everything', async () => {
    const device = await launchApp({ selections });

    await pressButton('About');
    await pressButton('Erase everything');
    await pressButton('Erase');

    expect(device.watch.getCodes()).toEqual([]);
  });

  test('Erase everything, when it is next paired', async () => {
    const device = await launchApp({ selections, switches: { watchPairing: 'unpaired' } });
    await pressButton('About');
    await pressButton('Erase everything');
    await pressButton('Erase');
    const sendCodes = jest.spyOn(device.services.watchLink, 'sendCodes');

    await runAction(() => device.setSwitches({ watchPairing: 'paired' }));

    expect(sendCodes).toHaveBeenCalledWith(expect.objectContaining({ codes: [] }));
  });

  test.each(['corrupt', 'fails'])('Start over, with storageRead "%s"', async (storageRead) => {
    const device = await launchApp({ selections });
    device.setSwitches({ storageRead });
    await relaunchApp(device);

    await pressButton('Start over');
    await pressButton('Erase');

    expect(device.watch.getCodes()).toEqual([]);
  });
});
