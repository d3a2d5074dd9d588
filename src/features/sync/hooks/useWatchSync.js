import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSyncStore } from '@/providers/StoresContext';

/** Runs the watch sync while mounted, and retries whenever the app returns to the foreground. */
export function useWatchSync() {
  const startSync = useSyncStore((state) => state.startSync);
  const syncChanges = useSyncStore((state) => state.syncChanges);
  const isAppActive = useIsAppActive();

  useEffect(() => startSync(), [startSync]);

  useEffect(() => {
    if (isAppActive) {
      syncChanges();
    }
  }, [isAppActive, syncChanges]);
}
