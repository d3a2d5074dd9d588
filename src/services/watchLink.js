import { requireNativeModule } from 'expo';

import { subscribeToEvent } from '@/services/subscribeToEvent';

/** Wraps modules/watch-link. Each `on…` call returns the function that unsubscribes. */
export function createWatchLink() {
  const nativeModule = requireNativeModule('WatchLink');

  return {
    /** Resolves to `{ paired, reachable, appInstalled, lastSentAt, ackedSentAt, pending }`. */
    getState: () => nativeModule.getState(),
    // One JSON string, because an application context accepts only property-list values.
    sendCodes: (message) => nativeModule.sendCodes(JSON.stringify(message), message.sentAt),
    onAck: (callback) => subscribeToEvent(nativeModule, 'onAck', callback),
    onMessage: (callback) => subscribeToEvent(nativeModule, 'onMessage', callback),
    onStateChange: (callback) => subscribeToEvent(nativeModule, 'onStateChange', callback),
  };
}
