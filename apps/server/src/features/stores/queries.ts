import type { Store } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';

export function listActiveStores(database: Database): Promise<Store[]> {
  return database
    .selectFrom('stores')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Includes deleted stores, so that their visits stay readable. */
export function listStoresByIds(database: Database, storeIds: string[]): Promise<Store[]> {
  return database
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', anyOf(storeIds))
    .orderBy('id')
    .execute();
}

export function getStore(database: Database, storeId: string): Promise<Store> {
  return database
    .selectFrom('stores')
    .selectAll()
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}
