import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { getDefaultSwitches } from '../switches';

const MAX_LOGGED_CALLS = 6;

// The app reads these switches only at launch.
const LAUNCH_SWITCH_NAMES = ['fontScale', 'storePage'];

export const switches = createStore(
  persist(getDefaultSwitches, {
    name: 'dev.switches',
    storage: createJSONStorage(() => localStorage),
  }),
);

switches.subscribe((state, previousState) => {
  const hasChanged = (name) => state[name] !== previousState[name];
  const hasNewReadFault = hasChanged('storageRead') && state.storageRead !== 'succeeds';
  if (hasNewReadFault || LAUNCH_SWITCH_NAMES.some(hasChanged)) {
    window.location.reload();
  }
});

export const callLog = createStore(() => ({ calls: [] }));

export function recordCall(...call) {
  callLog.setState(({ calls }) => ({
    calls: [call.join(' '), ...calls].slice(0, MAX_LOGGED_CALLS),
  }));
}
