import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serialQueue';

const KEEP_AWAKE_TAG = 'sidecard.code';

/**
 * Raises the brightness and keeps the display awake until `restoreBrightness`. Neither call
 * rejects: Android refuses them without an activity, and a code is usable at any brightness.
 */
export function createBrightness() {
  const enqueue = createSerialQueue();
  let savedLevel = null;

  async function raiseLevel() {
    savedLevel ??= await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  async function restoreLevel() {
    if (Platform.OS === 'android') {
      // Writing savedLevel back would leave the window's override in place.
      await Brightness.restoreSystemBrightnessAsync();
    } else if (savedLevel !== null) {
      await Brightness.setBrightnessAsync(savedLevel);
    }
    savedLevel = null;
  }

  return {
    raiseBrightness: () =>
      enqueue(() => Promise.allSettled([raiseLevel(), activateKeepAwakeAsync(KEEP_AWAKE_TAG)])),
    restoreBrightness: () =>
      enqueue(() => Promise.allSettled([restoreLevel(), deactivateKeepAwake(KEEP_AWAKE_TAG)])),
  };
}
