import { parseInput, productSchema, toQuestionProduct } from '@field-visit/domain';
import { requireSupervisor } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';

export const upsertProduct: EditHandler = async (context, entry) => {
  const { transaction, actor } = context;
  requireSupervisor(actor);
  const product = parseInput(productSchema, entry.record);
  const { id, ...fields } = { ...toQuestionProduct(product), archived: product.archived ?? false };

  await applyPlanEdit(context, entry, {
    recordId: id,
    load: () =>
      transaction
        .selectFrom('products')
        .select('updatedAt')
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirst(),
    write: () =>
      transaction
        .insertInto('products')
        .values({ id, ...fields })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
        .returning('updatedAt')
        .executeTakeFirstOrThrow(),
  });
};
