import { captureKeySchema, parseInput } from '@field-visit/domain';
import { sql } from 'kysely';
import { requireOwnVisit, requireSameVisit } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';
import { findVisitOwner } from '../visits/queries';

/** Leaves a tombstone, so that an upload which arrives later does not restore the item. */
export const deleteMediaItem: EditHandler = async (context, entry) => {
  const { transaction, actor, mediaStorage } = context;
  const { id, visitId } = parseInput(captureKeySchema, entry.record);
  requireOwnVisit(actor, visitId, await findVisitOwner(transaction, visitId));

  const deletedAt = sql<string>`now()`;
  const stored = await transaction
    .insertInto('mediaItems')
    .values({ id, visitId, deletedAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ deletedAt }))
    .returning(['id', 'visitId', 'kind', 'sha256'])
    .executeTakeFirstOrThrow();
  requireSameVisit(stored, { id, visitId });
  if (stored.sha256) context.runAfterCommit(() => mediaStorage.removeFile(stored));
};
