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

/** Applies the ack that the native link reports. Returns `record` itself when nothing changes. */
export function applyLinkAck(record, link) {
  const isAckedInRecord = record.ackedSentAt === record.sentAt;
  const isAckedByWatch = link.ackedSentAt === record.sentAt;
  if (!link.paired || record.sentAt === null || isAckedInRecord === isAckedByWatch) {
    return record;
  }
  // The link withdraws an ack when there is a new watch or a newly installed watch app.
  return isAckedByWatch
    ? { ...record, ackedSentAt: record.sentAt, ackedHashes: record.sentHashes }
    : { ...record, ackedSentAt: null, ackedHashes: {} };
}
