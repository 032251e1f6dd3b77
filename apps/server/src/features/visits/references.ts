import { ApiError } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';

export function buildMissingParentError(field: string, id: string): ApiError {
  return new ApiError('missing_parent', `${field} ${id} does not exist`, { field });
}

export async function requireTemplates(
  transaction: Database,
  templateIds: string[],
): Promise<void> {
  const templates = await transaction
    .selectFrom('surveyTemplates')
    .select('id')
    .where('id', '=', anyOf(templateIds))
    .execute();
  const missingId = templateIds.find((id) => !templates.some((template) => template.id === id));
  if (missingId) throw buildMissingParentError('templateIds', missingId);
}

/** The share lock keeps a concurrent deletion from missing the visit that is being created. */
export async function isStoreDeleted(transaction: Database, storeId: string): Promise<boolean> {
  const store = await transaction
    .selectFrom('stores')
    .select('deletedAt')
    .where('id', '=', storeId)
    .forShare()
    .executeTakeFirst();
  if (!store) throw buildMissingParentError('storeId', storeId);
  return store.deletedAt !== null;
}
