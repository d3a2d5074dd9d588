export { SyncSheet as default } from '@/components/sync/SyncSheet';
