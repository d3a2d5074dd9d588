import { PAGE_NAMES } from '@/constants/profiles';

const SAME_INSTANT_MS = 1000;

/**
 * The sync record says what was last sent and what the watch acknowledged. Both hash maps are
 * keyed by page name, and a page without a code has no entry.
 */
export const EMPTY_SYNC_RECORD = {
  sentAt: null,
  sentHashes: {},
  ackedSentAt: null,
  ackedHashes: {},
};

export function hasUnsentChanges(record, hashes) {
  return PAGE_NAMES.some((pageName) => hashes[pageName] !== record.sentHashes[pageName]);
}

export function isSyncPending(record, hashes) {
  return hasUnsentChanges(record, hashes) || record.ackedSentAt !== record.sentAt;
}

// The watch ignores a repeated sentAt, so messages created in the same instant must differ.
function createSentAt(previousSentAt, nowMs) {
  const leadMs = Date.parse(previousSentAt) - nowMs;
  const isSameInstant = leadMs >= 0 && leadMs < SAME_INSTANT_MS;
  return new Date(isSameInstant ? nowMs + leadMs + 1 : nowMs).toISOString();
}

/** Starts a message for `hashes`. A page stays acknowledged only if the message leaves it as is. */
export function startRevision(record, hashes, nowMs) {
  const unchangedEntries = Object.entries(record.ackedHashes).filter(
    ([pageName, hash]) => hashes[pageName] === hash,
  );
  return {
    ...record,
    sentAt: createSentAt(record.sentAt, nowMs),
    sentHashes: hashes,
    ackedHashes: Object.fromEntries(unchangedEntries),
  };
}

/**
 * Applies the `ackedSentAt` that the native link reports, which is null for a new watch or a newly
 * installed watch app. Returns `record` itself when nothing changes.
 */
export function applyLinkAck(record, ackedSentAt) {
  if (record.sentAt === null || ackedSentAt === record.ackedSentAt) {
    return record;
  }
  return {
    ...record,
    ackedSentAt,
    ackedHashes: ackedSentAt === record.sentAt ? record.sentHashes : {},
  };
}
