import { createStore } from 'zustand/vanilla';

import { SHARE_PAGE } from '@/constants/profiles';
import { SYNC_STORAGE_KEY } from '@/constants/storageKeys';
import { listValidCodes } from '@/lib/code';
import { hashText } from '@/lib/hash';
import { createSerialQueue } from '@/lib/serialQueue';
import { parseRecord, serializeRecord, syncRecordSchema } from '@/lib/storageFormat';
import {
  applyLinkAck,
  EMPTY_SYNC_RECORD,
  hasUnsentChanges,
  isSyncPending,
  startRevision,
  UNKNOWN_SYNC_RECORD,
} from '@/lib/syncRecord';
import { buildCodesMessage } from '@/lib/watchMessage';

const UNPAIRED_LINK = { paired: false, reachable: false, appInstalled: false };

function parseSyncRecord(json) {
  try {
    return json === null ? EMPTY_SYNC_RECORD : parseRecord(json, syncRecordSchema);
  } catch {
    return UNKNOWN_SYNC_RECORD;
  }
}

/** Keeps the watch's codes equal to the valid codes in `contactStore`. */
export function createSyncStore({ watchLink, storage, contactStore, shareCode }) {
  const enqueue = createSerialQueue();
  let isRecordLoaded = false;

  function getValidCodes() {
    return listValidCodes(contactStore.getState().codes);
  }

  function computeHashes() {
    const entries = getValidCodes().map((code) => [code.profileKind, hashText(code.payload)]);
    if (shareCode.valid && entries.length > 0) {
      entries.push([SHARE_PAGE, hashText(shareCode.payload)]);
    }
    return Object.fromEntries(entries);
  }

  return createStore((set, get) => {
    // A read failure defers an automatic sync, whose new sentAt would undo an erase on the watch.
    async function loadRecord({ isForced }) {
      try {
        set({ record: parseSyncRecord(await storage.getItem(SYNC_STORAGE_KEY)) });
      } catch (error) {
        if (!isForced) {
          throw error;
        }
        set({ record: UNKNOWN_SYNC_RECORD });
      }
      isRecordLoaded = true;
    }

    async function writeRecord(record) {
      if (record !== get().record) {
        await storage.setItem(SYNC_STORAGE_KEY, serializeRecord(record));
        set({ record });
      }
    }

    async function sendPendingCodes(isForced) {
      const { record, hashes } = get();
      const codes = getValidCodes();
      // The record is written first, so that one sentAt never stands for two sets of codes.
      if (isForced || hasUnsentChanges(record, hashes)) {
        await writeRecord(startRevision(record, hashes, Date.now()));
      }
      if (isSyncPending(get().record, hashes)) {
        await watchLink.sendCodes(
          buildCodesMessage({
            sentAt: get().record.sentAt,
            codes: codes.map((code) => ({ ...code, matrix: code.getMatrix() })),
            shareMatrix: shareCode.valid ? shareCode.getMatrix() : null,
          }),
        );
      }
    }

    async function reconcileWatch({ isForced }) {
      try {
        const link = await watchLink.getState();
        set({ link });
        if (!isRecordLoaded) {
          await loadRecord({ isForced });
        }
        await writeRecord(applyLinkAck(get().record, link.ackedSentAt));

        // An earlier message may still wait in the native queue after its watch is unpaired.
        const hasRecipient = link.paired || link.lastSentAt !== null;
        if ((isForced || hasRecipient) && contactStore.getState().loadStatus === 'ready') {
          await sendPendingCodes(isForced);
        }
        set({ hasFailed: false });
      } catch {
        set({ hasFailed: true });
      }
    }

    function syncChanges() {
      return enqueue(() => reconcileWatch({ isForced: false }));
    }

    async function syncNow() {
      set({ isSending: true });
      await enqueue(() => reconcileWatch({ isForced: true }));
      set({ isSending: false });
    }

    function handleCodesChange() {
      set({ hashes: computeHashes() });
      syncChanges();
    }

    function startSync() {
      const unsubscribers = [
        contactStore.subscribe(handleCodesChange),
        watchLink.onAck(syncChanges),
        watchLink.onStateChange(syncChanges),
        watchLink.onMessage(({ type }) => console.info(`Received watch message "${type}"`)),
      ];
      // The first sync follows from the contact store's load, whether it succeeds or fails.
      set({ hashes: computeHashes() });
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    return {
      link: UNPAIRED_LINK,
      record: EMPTY_SYNC_RECORD,
      /** The payload hash of each page that the watch should show. */
      hashes: {},
      isSending: false,
      hasFailed: false,

      /** Follows the codes and the link until the returned function is called. */
      startSync,
      /** Sends only what is pending. A retry keeps its sentAt, so an erase on the watch lasts. */
      syncChanges,
      /** Sends the current codes under a new sentAt. */
      syncNow,
    };
  });
}
