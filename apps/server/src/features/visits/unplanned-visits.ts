import { ApiError, parseInput, visitSchema, type SyncEntry } from '@field-visit/domain';
import type { InferType } from 'yup';
import type { Actor } from '../../authorization/authentication';
import type { EditContext, EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';
import type { VisitRow } from './queries';

type VisitInput = InferType<typeof visitSchema>;

/** True when the caller adds a visit to their own plan. Later edits are a supervisor's. */
export function isUnplannedVisitCreation(actor: Actor, entry: SyncEntry): boolean {
  const { isUnplanned, promoterId, replacesVisitId, status } = entry.record as Partial<VisitInput>;
  const isEdit = Boolean(entry.baseUpdatedAt ?? replacesVisitId) || status === 'cancelled';
  return isUnplanned === true && promoterId === actor.id && !isEdit;
}

async function findOwnUnplannedVisit({ transaction, actor }: EditContext, visitId: string) {
  const visit = await transaction
    .selectFrom('visits')
    .selectAll()
    .where('id', '=', visitId)
    .executeTakeFirst();
  if (visit && !(visit.isUnplanned && visit.promoterId === actor.id)) {
    throw new ApiError('forbidden', `id ${visitId} belongs to another visit`, { field: 'id' });
  }
  return visit;
}

/** Every template that was assigned to the caller at the store, which must have been assigned. */
async function requireAssignedTemplateIds({ transaction, actor }: EditContext, storeId: string) {
  const assignments = await transaction
    .selectFrom('visits')
    .select('templateIds')
    .distinct()
    .where('storeId', '=', storeId)
    .where('promoterId', '=', actor.id)
    .execute();
  if (assignments.length === 0) {
    const message = `storeId ${storeId} has never been assigned to the caller`;
    throw new ApiError('forbidden', message, { field: 'storeId' });
  }
  return new Set(assignments.flatMap(({ templateIds }) => templateIds));
}

/**
 * The plan can change while the phone is offline, and a refusal would strand the visit's captures.
 * So an unassigned template is dropped, and a visit at a deleted store is stored as cancelled.
 */
async function insertUnplannedVisit(context: EditContext, visit: VisitInput): Promise<VisitRow> {
  const assignedIds = await requireAssignedTemplateIds(context, visit.storeId);
  const isAssigned = (templateId: string) => assignedIds.has(templateId);
  const store = await context.transaction
    .selectFrom('stores')
    .select('deletedAt')
    .where('id', '=', visit.storeId)
    .forShare()
    .executeTakeFirstOrThrow();
  return context.transaction
    .insertInto('visits')
    .values({
      id: visit.id,
      promoterId: visit.promoterId,
      storeId: visit.storeId,
      planDate: visit.planDate,
      templateIds: visit.templateIds.filter(isAssigned),
      requiredTemplateIds: (visit.requiredTemplateIds ?? visit.templateIds).filter(isAssigned),
      isUnplanned: true,
      isCancelled: store.deletedAt !== null,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Insert-only: sending the visit again changes nothing. */
export const createUnplannedVisit: EditHandler = async (context, entry) => {
  const visit = parseInput(visitSchema, entry.record);
  await applyPlanEdit(context, entry, {
    recordId: visit.id,
    load: () => findOwnUnplannedVisit(context, visit.id),
    write: async (stored) => stored ?? insertUnplannedVisit(context, visit),
  });
};
