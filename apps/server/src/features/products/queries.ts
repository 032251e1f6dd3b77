import type { Product } from '@field-visit/domain';
import type { Database } from '../../database/connection';

/** Includes archived products. */
export function listProducts(database: Database): Promise<Product[]> {
  return database.selectFrom('products').selectAll().orderBy('name').orderBy('id').execute();
}
