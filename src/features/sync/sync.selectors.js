import { isSyncPending } from '@/lib/syncRecord';

export function selectIsPending({ record, hashes }) {
  return isSyncPending(record, hashes);
}

export function selectSyncStatus(state) {
  const { link, record, isSending, hasFailed } = state;
  if (!link.paired) return 'notPaired';
  if (!link.appInstalled) return 'appNotInstalled';
  if (isSending) return 'sending';
  if (hasFailed) return 'failed';
  if (record.ackedSentAt === null) return 'neverSynced';
  return selectIsPending(state) ? 'waiting' : 'upToDate';
}

export function selectCodeSyncStatus({ record, hashes }, profileKind) {
  if (!hashes[profileKind]) return 'noCode';
  return hashes[profileKind] === record.ackedHashes[profileKind] ? 'synced' : 'waiting';
}
