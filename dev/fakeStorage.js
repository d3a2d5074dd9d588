import { simulateCall } from './switches';

/** Adds the storage switches' faults to `backingStorage`. A read fault leaves its data intact. */
export function createFakeStorage(switches, backingStorage) {
  return {
    async getItem(key) {
      await simulateCall(switches, 'storageRead');
      switch (switches.getState().storageRead) {
        case 'corrupt':
          return '{"version":1,"snaps';
        case 'newerFormat':
          return '{"version":2}';
        default:
          return backingStorage.getItem(key);
      }
    },

    async setItem(key, value) {
      await simulateCall(switches, 'storageWrite');
      backingStorage.setItem(key, value);
    },
  };
}
