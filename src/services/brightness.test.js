import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createBrightness } from '@/services/brightness';

jest.mock('expo-brightness');
jest.mock('expo-keep-awake');

let level;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  level = 0.4;
  Brightness.getBrightnessAsync.mockImplementation(async () => level);
  Brightness.setBrightnessAsync.mockImplementation(async (nextLevel) => {
    level = nextLevel;
  });
});

test('raises the level to the maximum', async () => {
  await createBrightness().raiseBrightness();

  expect(level).toBe(1);
});

test('restores the original level on iOS after overlapping calls', async () => {
  const { raiseBrightness, restoreBrightness } = createBrightness();

  await Promise.all([raiseBrightness(), raiseBrightness(), restoreBrightness()]);

  expect(level).toBe(0.4);
});

test('restores a level that the user set between two codes', async () => {
  const { raiseBrightness, restoreBrightness } = createBrightness();
  await Promise.all([raiseBrightness(), restoreBrightness()]);
  level = 0.7;

  await Promise.all([raiseBrightness(), restoreBrightness()]);

  expect(level).toBe(0.7);
});

test('returns control to the system on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { raiseBrightness, restoreBrightness } = createBrightness();

  await Promise.all([raiseBrightness(), restoreBrightness()]);

  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

test('releases the keep-awake tag that it took', async () => {
  const { raiseBrightness, restoreBrightness } = createBrightness();

  await Promise.all([raiseBrightness(), restoreBrightness()]);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('sidecard.code');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('sidecard.code');
});

test('raises the level even when keep-awake rejects', async () => {
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('no activity'));

  await createBrightness().raiseBrightness();

  expect(level).toBe(1);
});
