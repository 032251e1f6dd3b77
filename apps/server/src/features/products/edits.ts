import { ApiError, parseInput, productSchema, toQuestionProduct } from '@field-visit/domain';
import pg from 'pg';
import { requireSupervisor } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';

function findDuplicatedField(error: unknown): 'code' | 'barcode' | undefined {
  if (!(error instanceof pg.DatabaseError)) return undefined;
  return (['code', 'barcode'] as const).find(
    (field) => error.constraint === `active_product_${field}s`,
  );
}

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
        .executeTakeFirstOrThrow()
        .catch((error: unknown) => {
          const field = findDuplicatedField(error);
          if (!field) throw error;
          const message = `${field} "${fields[field]}" belongs to another active product`;
          throw new ApiError('product_code_taken', message, { field });
        }),
  });
};
