import { isDeepStrictEqual } from 'node:util';
import { ApiError, parseInput, visitSchema } from '@field-visit/domain';
import { requireSupervisor, requireTeamMember } from '../../authorization/access-rules';
import { notifyRefusedReassignment } from '../../notifications/refused-reassignment';
import type { EditContext, EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';
import type { VisitRow } from './queries';
import { buildMissingParentError, isStoreDeleted, requireTemplates } from './references';
import { createUnplannedVisit, isUnplannedVisitCreation } from './unplanned-visits';

type VisitEdit = Omit<VisitRow, 'updatedAt' | 'lastAttendanceType' | 'isUnplanned'>;

function parseVisitEdit(record: unknown): VisitEdit {
  const visit = parseInput(visitSchema, record);
  return {
    id: visit.id,
    promoterId: visit.promoterId,
    storeId: visit.storeId,
    planDate: visit.planDate,
    plannedTime: visit.plannedTime ?? null,
    templateIds: visit.templateIds,
    requiredTemplateIds: visit.requiredTemplateIds ?? visit.templateIds,
    replacesVisitId: visit.replacesVisitId ?? null,
    isCancelled: visit.status === 'cancelled',
  };
}

async function lockTeamVisit({ transaction, actor }: EditContext, visitId: string) {
  const visit = await transaction
    .selectFrom('visits')
    .selectAll()
    .where('id', '=', visitId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (visit) await requireTeamMember(transaction, actor, visit.promoterId);
  return visit;
}

async function writeVisitChanges(
  context: EditContext,
  stored: VisitRow,
  changes: Partial<VisitEdit>,
) {
  const visit = await context.transaction
    .updateTable('visits')
    .set(changes)
    .where('id', '=', stored.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!isDeepStrictEqual({ ...stored, ...changes }, stored)) {
    context.reportVisitChange({ kind: visit.isCancelled ? 'cancelled' : 'updated', visit });
  }
  return visit;
}

/** Cancels the visit that `edit` replaces. Returns false if `edit` must be stored as cancelled. */
async function cancelReplacedVisit(
  context: EditContext,
  visitId: string,
  edit: VisitEdit,
): Promise<boolean> {
  const replacedVisit = await lockTeamVisit(context, visitId);
  if (!replacedVisit) throw buildMissingParentError('replacesVisitId', visitId);
  if (replacedVisit.lastAttendanceType !== null) {
    await notifyRefusedReassignment(context.transaction, context.actor.id, visitId);
    return false;
  }
  if (replacedVisit.isCancelled) {
    // Only the actor can have captures for a visit that the server has not stored yet.
    if (edit.promoterId === context.actor.id) return false;
    throw new ApiError('visit_cancelled', `replacesVisitId ${visitId} is cancelled`);
  }
  await writeVisitChanges(context, replacedVisit, { isCancelled: true });
  return true;
}

/** A visit that cannot take place is stored as cancelled, so that its captures can follow. */
async function createVisit(context: EditContext, edit: VisitEdit): Promise<VisitRow> {
  const { transaction, actor } = context;
  await requireTeamMember(transaction, actor, edit.promoterId);
  await requireTemplates(transaction, edit.templateIds);
  const hasDeletedStore = await isStoreDeleted(transaction, edit.storeId);
  const isReplacementRefused =
    edit.replacesVisitId !== null &&
    !(await cancelReplacedVisit(context, edit.replacesVisitId, edit));
  const visit = await transaction
    .insertInto('visits')
    .values({ ...edit, isCancelled: edit.isCancelled || hasDeletedStore || isReplacementRefused })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (!visit.isCancelled) context.reportVisitChange({ kind: 'added', visit });
  return visit;
}

async function updateVisit(context: EditContext, edit: VisitEdit, stored: VisitRow) {
  for (const field of ['promoterId', 'storeId'] as const) {
    if (edit[field] !== stored[field]) {
      const message = `${field} cannot change from ${stored[field]}, received ${edit[field]}`;
      throw new ApiError('invalid_request', message, { field });
    }
  }
  if (stored.isCancelled) {
    if (edit.isCancelled) return stored;
    throw new ApiError('visit_cancelled', `Visit ${stored.id} is cancelled`);
  }
  if (stored.lastAttendanceType !== null) {
    throw new ApiError('visit_started', `Visit ${stored.id} has started`);
  }
  await requireTemplates(context.transaction, edit.templateIds);
  const { planDate, plannedTime, templateIds, requiredTemplateIds, isCancelled } = edit;
  return writeVisitChanges(context, stored, {
    planDate,
    plannedTime,
    templateIds,
    requiredTemplateIds,
    isCancelled,
  });
}

export const upsertVisit: EditHandler = async (context, entry) => {
  if (isUnplannedVisitCreation(context.actor, entry)) return createUnplannedVisit(context, entry);
  requireSupervisor(context.actor);
  const edit = parseVisitEdit(entry.record);
  await applyPlanEdit(context, entry, {
    recordId: edit.id,
    load: () => lockTeamVisit(context, edit.id),
    write: (stored) => (stored ? updateVisit(context, edit, stored) : createVisit(context, edit)),
  });
};
