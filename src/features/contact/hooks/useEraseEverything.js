import { useContactFlowStore, useContactStore, useSyncStore } from '@/providers/StoresContext';

/** Returns a function that erases the phone and then the watch. It rejects if the write fails. */
export function useEraseEverything() {
  const abortFlow = useContactFlowStore((state) => state.abortFlow);
  const eraseRecord = useContactStore((state) => state.eraseRecord);
  const syncNow = useSyncStore((state) => state.syncNow);

  return async function eraseEverything() {
    abortFlow();
    await eraseRecord();
    // Forced, because the watch may hold codes from before the phone app was reinstalled.
    syncNow();
  };
}
