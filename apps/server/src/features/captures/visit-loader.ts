import { indexById } from '@field-visit/domain';
import { createBatcher } from '../../database/batcher';
import type { Database } from '../../database/connection';
import { anyOfParameter, prepareQuery } from '../../database/prepared-statements';

/** Returns the function that loads the promoter and the geofence of visits, keyed by visit id. */
export function createVisitLoader(database: Database) {
  const listVisits = prepareQuery(
    database,
    database
      .selectFrom('visits')
      .innerJoin('stores', 'stores.id', 'visits.storeId')
      .select(['visits.id', 'promoterId', 'lat', 'lng', 'radiusM'])
      .where('visits.id', '=', anyOfParameter(1)),
  );
  return createBatcher(async (visitIdLists: string[][]) =>
    indexById(await listVisits([...new Set(visitIdLists.flat())])),
  );
}
