import type { MediaItem } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';

export function listMediaItems(database: Database, visitIds: string[]): Promise<MediaItem[]> {
  return database
    .selectFrom('mediaItems')
    .select([
      'id',
      'visitId',
      'responseId',
      'questionId',
      'kind',
      'sizeBytes',
      'durationS',
      'capturedAt',
    ])
    .where('visitId', '=', anyOf(visitIds))
    .where('deletedAt', 'is', null)
    .orderBy('capturedAt')
    .orderBy('id')
    .execute();
}

/** Includes tombstones. */
export function findMediaRow(database: Database, mediaId: string) {
  return database
    .selectFrom('mediaItems')
    .select(['id', 'visitId', 'kind', 'sha256', 'deletedAt'])
    .where('id', '=', mediaId)
    .executeTakeFirst();
}
