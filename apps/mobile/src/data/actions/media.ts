import { MAX_PHOTO_SIDE_PX, type MediaItem } from '@field-visit/domain';
import { listLocalRecords } from '@/sync/merge';
import { appendEntry, getMediaFileName } from '@/sync/outbox';
import { getVisitChanges } from '@/sync/partitions';
import type { VisitDetail } from '../plan';
import type { UserRuntime } from '../user-runtime';
import { copyVisit } from './visit-copies';

type MediaRuntime = Pick<UserRuntime, 'services' | 'localStore'>;

/** A capture in a temporary file. Its `id` is assigned at capture, so keeping it twice is safe. */
export interface CapturedMedia extends Omit<MediaItem, 'visitId' | 'sizeBytes'> {
  temporaryUri: string;
}

/** The file is durable before its entry exists. After a failure, the same capture can be kept. */
export async function keepMedia(
  { services, localStore }: MediaRuntime,
  detail: VisitDetail,
  { temporaryUri, ...fields }: CapturedMedia,
): Promise<void> {
  function isKept(): boolean {
    const changes = getVisitChanges(localStore.state.getState(), detail.visit.id);
    return listLocalRecords('media_items', changes).some(({ id }) => id === fields.id);
  }
  if (isKept()) return;

  const finalUri =
    fields.kind === 'photo'
      ? await services.images.resizePhoto(temporaryUri, MAX_PHOTO_SIDE_PX)
      : temporaryUri;
  const sizeBytes = await services.files.keepFile(finalUri, getMediaFileName(fields));
  await localStore.transact((transaction) => {
    if (isKept()) return;
    const record = { ...fields, visitId: detail.visit.id, sizeBytes };
    copyVisit(transaction, detail);
    appendEntry(transaction, { table: 'media_items', op: 'upsert', record });
  });
}

/** The delete is always queued, because an upload may have reached the server unacknowledged. */
export async function removeMediaItem(
  { services, localStore }: MediaRuntime,
  detail: VisitDetail,
  item: MediaItem,
): Promise<void> {
  await localStore.transact((transaction) => {
    for (const entry of getVisitChanges(transaction.state, item.visitId).outbox.values()) {
      if (entry.record.id === item.id) transaction.removeEntry(entry);
    }
    copyVisit(transaction, detail);
    appendEntry(transaction, { table: 'media_items', op: 'delete', record: item });
  });
  await services.files.deleteFile(getMediaFileName(item));
}
