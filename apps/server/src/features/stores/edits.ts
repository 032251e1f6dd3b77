import { ApiError, DEFAULT_RADIUS_M, parseInput, storeSchema } from '@field-visit/domain';
import pg from 'pg';
import { requireSupervisor } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';

function isCodeViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'active_store_codes';
}

export const upsertStore: EditHandler = async (context, entry) => {
  const { transaction, actor } = context;
  requireSupervisor(actor);
  const { id, ...store } = parseInput(storeSchema, entry.record);
  const fields = {
    name: store.name.trim(),
    chain: store.chain?.trim() || null,
    code: store.code?.trim() || null,
    address: store.address.trim(),
    lat: store.lat,
    lng: store.lng,
    radiusM: store.radiusM ?? DEFAULT_RADIUS_M,
  };

  await applyPlanEdit(context, entry, {
    recordId: id,
    load: () =>
      transaction
        .selectFrom('stores')
        .select(['updatedAt', 'deletedAt'])
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    write: (stored) => {
      if (stored?.deletedAt) throw new ApiError('store_deleted', `Store ${id} has been deleted`);
      return transaction
        .insertInto('stores')
        .values({ id, createdBy: actor.id, ...fields })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
        .returning('updatedAt')
        .executeTakeFirstOrThrow()
        .catch((error: unknown) => {
          if (!isCodeViolation(error)) throw error;
          const message = `code "${fields.code}" belongs to another store`;
          throw new ApiError('store_code_taken', message, { field: 'code' });
        });
    },
  });
};
