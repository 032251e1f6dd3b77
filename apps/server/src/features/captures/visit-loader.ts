import { indexById } from '@field-visit/domain';
import { LRUCache } from 'lru-cache';
import { createBatcher } from '../../database/batcher';
import type { Database } from '../../database/connection';
import { anyOfParameter, prepareQuery } from '../../database/prepared-statements';

const MAX_CACHED_OWNER_COUNT = 10_000;

export type VisitLoader = ReturnType<typeof createVisitLoader>;

/** Loads what captures and uploads need to know about their visits. */
export function createVisitLoader(database: Database) {
  // A visit is never deleted and its promoter never changes, so a cached owner is never stale.
  const ownersByVisitId = new LRUCache<string, { promoterId: string }>({
    max: MAX_CACHED_OWNER_COUNT,
  });
  const listVisits = prepareQuery(
    database,
    database
      .selectFrom('visits')
      .innerJoin('stores', 'stores.id', 'visits.storeId')
      .select(['visits.id', 'promoterId', 'lat', 'lng', 'radiusM'])
      .where('visits.id', '=', anyOfParameter(1)),
  );

  const loadVisits = createBatcher(async (visitIdLists: string[][]) => {
    const visits = await listVisits([...new Set(visitIdLists.flat())]);
    for (const { id, promoterId } of visits) ownersByVisitId.set(id, { promoterId });
    return indexById(visits);
  });

  return {
    /** The promoter and the current geofence of each visit that exists, by visit id. */
    loadVisits,

    /** Usually cached, because a phone sends a visit's records before its files. */
    async findOwner(visitId: string) {
      return ownersByVisitId.get(visitId) ?? (await loadVisits([visitId])).get(visitId);
    },
  };
}
