import { normalizeSearchText, type Store } from '@field-visit/domain';

/** Compares precomputed keys, because `localeCompare` is slow on Hermes. */
export function sortStoresByName(stores: Store[]): Store[] {
  return stores
    .map((store) => ({ store, key: `${normalizeSearchText(store.name)} ${store.id}` }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ store }) => store);
}
