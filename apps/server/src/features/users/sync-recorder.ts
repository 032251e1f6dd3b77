import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';

const WRITE_INTERVAL_MS = 60_000;
const MAX_CACHED_USER_COUNT = 20_000;

/** Stores a user's `lastSyncAt` at most once a minute, which is the precision that is shown. */
export function createSyncRecorder(database: Database) {
  const recentUserIds = new LRUCache<string, true>({
    max: MAX_CACHED_USER_COUNT,
    ttl: WRITE_INTERVAL_MS,
  });

  return async function recordSync(userId: string): Promise<void> {
    if (recentUserIds.has(userId)) return;
    await database
      .updateTable('users')
      .set({ lastSyncAt: sql`now()` })
      .where('id', '=', userId)
      .execute();
    recentUserIds.set(userId, true);
  };
}
