import type { ApiClient } from '@/api/api-client';
import { uploadMediaItem } from '@/api/upload-media';
import type { Services } from '@/services/services';
import type { OutboxEntry } from './local-state';
import { getMediaFileName } from './outbox';
import type { Outcome } from './outcomes';

type FileEntry = OutboxEntry<'media_items'>;

/** The oldest photo, or the oldest video once no photo is due. */
export function selectFile(dueEntries: FileEntry[]): FileEntry | undefined {
  return dueEntries.find(({ record }) => record.kind === 'photo') ?? dueEntries[0];
}

export async function sendFile(
  api: ApiClient,
  { files, mediaUploader }: Pick<Services, 'files' | 'mediaUploader'>,
  { record: item }: FileEntry,
  onProgress: (fraction: number) => void,
): Promise<Outcome> {
  const fileName = getMediaFileName(item);
  const fileUri = await files.findFileUri(fileName);
  if (fileUri === undefined) {
    const message = `fileName ${fileName} is not on the device`;
    return { type: 'rejected', failure: { code: 'file_missing', message } };
  }
  await uploadMediaItem(api, mediaUploader, { item, fileUri, onProgress });
  return { type: 'acknowledged' };
}
