import { PAGE_NAMES } from '@/constants/profiles';

const SAME_INSTANT_MS = 1000;

// Differs from the hash of every payload, and from the absence of a code.
const UNKNOWN_HASH = '';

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

/** Replaces a record that cannot be read, and leads to a full resend. */
export const UNKNOWN_SYNC_RECORD = { ...EMPTY_SYNC_RECORD, sentHashes: { work: UNKNOWN_HASH } };

export function areHashesEqual(hashes, otherHashes) {
  return PAGE_NAMES.every((pageName) => hashes[pageName] === otherHashes[pageName]);
}

export function hasUnsentChanges(record, hashes) {
  return !areHashesEqual(hashes, record.sentHashes);
}

export function isSyncPending(record, hashes) {
  return hasUnsentChanges(record, hashes) || record.ackedSentAt !== record.sentAt;
}

// The watch ignores a repeated sentAt, so messages created in the same instant must differ.
function createSentAt(previousSentAt, nowMs) {
  const clockOffsetMs = Date.parse(previousSentAt) - nowMs;
  const isSameInstant = clockOffsetMs >= 0 && clockOffsetMs < SAME_INSTANT_MS;
  return new Date(isSameInstant ? nowMs + clockOffsetMs + 1 : nowMs).toISOString();
}

/** Starts a message for `hashes`. Until its ack, a page that it changes has an unknown code. */
export function startRevision(record, hashes, nowMs) {
  const ackedHashes = { ...record.ackedHashes };
  for (const pageName of PAGE_NAMES) {
    if (hashes[pageName] !== ackedHashes[pageName]) {
      ackedHashes[pageName] = UNKNOWN_HASH;
    }
  }
  return { ...record, sentAt: createSentAt(record.sentAt, nowMs), sentHashes: hashes, ackedHashes };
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
