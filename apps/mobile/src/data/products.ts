import type { Product } from '@field-visit/domain';
import { useMemo } from 'react';
import type { SnapshotResource } from '@/sync/snapshot-store';
import { useMergedRecords, useSnapshot } from './use-snapshot';

const PRODUCTS_RESOURCE: SnapshotResource<{ products: Product[] }> = {
  key: 'products',
  getPath: () => '/products',
  expectedField: 'products',
  retention: 'permanent',
};

const NAME_COLLATOR = new Intl.Collator();

/** The catalog in name order, archived products and unsent edits included. For supervisors. */
export function useProducts() {
  const query = useSnapshot(PRODUCTS_RESOURCE);
  const records = useMergedRecords('products', query.snapshot, query.snapshot?.body.products);
  const products = useMemo(
    () => [...records].sort((first, second) => NAME_COLLATOR.compare(first.name, second.name)),
    [records],
  );
  return { query, products };
}
