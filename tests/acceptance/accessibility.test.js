import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { launchApp, pressButton, pressTab, runAction } from '../support/launchApp';

const selections = { work: ['name', 'phone'], personal: ['name', 'address'] };

test('a code announces its profile and field types, not their values', async () => {
  await launchApp({ selections });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Work QR code. Shares: Name, Mobile, Home phone',
  );
});

test('offscreen pages are hidden', async () => {
  await launchApp({ selections });

  expect(screen.getAllByRole('img', { includeHiddenElements: true })).toHaveLength(3);
  expect(screen.getAllByRole('img')).toHaveLength(1);
});

test('a page change is announced', async () => {
  const device = await launchApp({ selections });

  await pressTab('Both');

  expect(device.getCallArguments('announceText')).toContain('Both, page 3 of 4');
});

test('a toast is announced', async () => {
  const device = await launchApp({ selections, switches: { contactEdit: 'phoneRemoved' } });

  await pressButton('Refresh contact');

  expect(device.getCallArguments('announceText')).toContain(
    '1 field removed. Home phone is no longer on your card.',
  );
});

test('an expired toast leaves the accessibility tree', async () => {
  await launchApp({ selections });
  await pressButton('Refresh contact');

  await runAction(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Already up to date')).toBeNull();
});

test('an inline notice is announced', async () => {
  const device = await launchApp({ switches: { contactRead: 'fails' } });

  await pressButton('Choose my contact');

  expect(device.getCallArguments('announceText')).toContain(
    'Couldn’t read your card. Nothing has changed. Please try again.',
  );
});

test.each([
  [false, 'left'],
  [true, undefined],
])('with Reduce Motion %s, the indicator transitions %s', async (isEnabled, expectedProperty) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isEnabled);

  await launchApp({ selections });

  const style = StyleSheet.flatten(screen.getByTestId('page-highlight').props.style);
  expect(style.transitionProperty).toBe(expectedProperty);
});
