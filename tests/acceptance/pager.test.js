import { fireEvent, screen } from 'expo-router/testing-library';

import {
  getSelectedTabName,
  launchApp,
  pressButton,
  pressTab,
  runAction,
  setAppState,
  swipeToPage,
} from '../support/launchApp';

const selections = { work: ['name', 'address'], personal: ['name'] };

test('opens on the first profile that has a code', async () => {
  await launchApp({ selections: { work: ['company'], personal: ['name'], both: ['name'] } });

  expect(getSelectedTabName()).toBe('Personal');
});

test('jumps from Work to Share without the pages in between', async () => {
  const device = await launchApp({ selections });

  await pressTab('Share');

  expect(device.getCallArguments('setPageWithoutAnimation')).toEqual([3]);
});

test('moves the indicator with a swipe', async () => {
  await launchApp({ selections });

  await swipeToPage(1);

  expect(getSelectedTabName()).toBe('Personal');
});

test('plays no haptic for the event that Android emits when the pager mounts', async () => {
  const device = await launchApp({ selections });

  await swipeToPage(0);

  expect(device.getCallArguments('playSelection')).toEqual([]);
});

test('shows the name and the field count under the code', async () => {
  await launchApp({ selections });

  expect(screen.getByText('Ana Rivera')).toBeOnTheScreen();
  expect(screen.getByText('2 fields')).toBeOnTheScreen();
});

test('shows the type of a shared field and not its value', async () => {
  await launchApp({ selections });

  expect(screen.getByText('Home address')).toBeOnTheScreen();
  expect(screen.queryByText(/Elm St/)).toBeNull();
});

describe('brightness', () => {
  test('is raised while a code is visible', async () => {
    const device = await launchApp({ selections });

    expect(device.isBrightnessRaised()).toBe(true);
  });

  test.each([
    ['on an empty page', () => pressTab('Both')],
    ['in the editor', () => pressButton('Edit')],
    ['when the app becomes inactive', () => setAppState('inactive')],
  ])('is restored %s', async (_, leaveCode) => {
    const device = await launchApp({ selections });

    await leaveCode();

    expect(device.isBrightnessRaised()).toBe(false);
  });

  test('is raised again when the app returns', async () => {
    const device = await launchApp({ selections });
    await setAppState('background');

    await setAppState('active');

    expect(device.isBrightnessRaised()).toBe(true);
  });
});

describe('the Share page', () => {
  const url = '/codes?page=share';

  test('opens the share sheet with the store link', async () => {
    const device = await launchApp({ selections, url });

    await pressButton('Share Sidecard');

    expect(device.getCallArguments('shareText')).toEqual([
      'Sidecard turns your contact card into QR codes: https://example.test/sidecard',
    ]);
  });

  test('opens the store page', async () => {
    const device = await launchApp({ selections, url });

    await runAction(() =>
      fireEvent.press(screen.getByRole('link', { name: 'Open the store page' })),
    );

    expect(device.getCallArguments('openUrl')).toEqual(['https://example.test/sidecard']);
  });

  test('reports a share sheet that fails to open', async () => {
    await launchApp({ selections, url, switches: { linkOpen: 'fails' } });

    await pressButton('Share Sidecard');

    expect(screen.getByText('Couldn’t open that')).toBeOnTheScreen();
  });

  test('shows no code without a store address', async () => {
    await launchApp({ selections, url, switches: { storePage: 'unlisted' } });

    expect(screen.getByText('Not in the store yet')).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });
});
