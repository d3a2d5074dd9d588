import { requireNativeModule } from 'expo';

import { subscribeToEvent } from '@/services/subscribeToEvent';

/**
 * Wraps modules/hinge. A hinge is `{ orientation, x, y, width, height }` in window points, or null
 * while no fold separates the display.
 */
export function createHinge() {
  const nativeModule = requireNativeModule('Hinge');

  return {
    getHinge: async () => (await nativeModule.getHinge()) ?? null,
    onHingeChange: (callback) =>
      subscribeToEvent(nativeModule, 'onHingeChange', (event) => callback(event.hinge ?? null)),
  };
}
