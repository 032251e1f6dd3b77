export { SyncQueueScreen as default } from '@/features/sync-queue/sync-queue-screen';
