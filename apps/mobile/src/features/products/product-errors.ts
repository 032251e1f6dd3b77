import { productSchema, type Product } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { listFormErrors } from '@/components/form-errors';

const IDENTIFIER_FIELDS = ['code', 'barcode'] as const;

/** The schema's errors, and each code or barcode that another active product already has. */
export function listProductErrors(t: TFunction, product: Product, catalog: readonly Product[]) {
  const errors = listFormErrors(t, productSchema, product);
  if (product.archived) return errors;

  const otherProducts = catalog.filter(({ id, archived }) => id !== product.id && !archived);
  for (const field of IDENTIFIER_FIELDS) {
    const value = product[field]?.toLowerCase();
    const owner = value && otherProducts.find((other) => other[field]?.toLowerCase() === value);
    if (owner) errors.set(field, t(`products.taken.${field}`, { name: owner.name }));
  }
  return errors;
}
