import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/providers/ServicesContext';

/** Raises the brightness while `isCodeVisible`. On iOS it would otherwise outlast the app. */
export function useBrightnessOverride(isCodeVisible) {
  const { brightness } = useServices();
  const shouldRaise = useIsAppActive() && isCodeVisible;

  useEffect(() => {
    if (!shouldRaise) {
      return undefined;
    }
    brightness.raiseBrightness();
    return () => {
      brightness.restoreBrightness();
    };
  }, [brightness, shouldRaise]);
}
