import { areHashesEqual, isSyncPending } from '@/lib/syncRecord';

export function selectIsPending({ record, hashes }) {
  return isSyncPending(record, hashes);
}

export function selectSyncStatus(state) {
  const { link, record, hashes, isSending, hasFailed } = state;
  if (!link.paired) return 'notPaired';
  if (!link.appInstalled) return 'appNotInstalled';
  if (isSending) return 'sending';
  if (hasFailed) return 'failed';
  if (record.ackedSentAt === null) return 'neverSynced';
  if (!selectIsPending(state)) return 'upToDate';
  return areHashesEqual(hashes, record.ackedHashes) ? 'resent' : 'waiting';
}

export function selectCodeSyncStatus({ record, hashes }, profileKind) {
  if (!hashes[profileKind]) return 'noCode';
  return hashes[profileKind] === record.ackedHashes[profileKind] ? 'synced' : 'waiting';
}
