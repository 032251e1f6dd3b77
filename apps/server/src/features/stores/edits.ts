import { ApiError, DEFAULT_RADIUS_M, parseInput, storeSchema } from '@field-visit/domain';
import { requireSupervisor } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';

export const upsertStore: EditHandler = async (context, entry) => {
  const { transaction, actor } = context;
  requireSupervisor(actor);
  const { id, ...store } = parseInput(storeSchema, entry.record);
  const fields = {
    name: store.name.trim(),
    chain: store.chain?.trim() || null,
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
        .executeTakeFirstOrThrow();
    },
  });
};
