import {
  ApiError,
  countDaysBetween,
  parseInput,
  visitSchema,
  type CalendarDate,
  type SyncEntry,
} from '@field-visit/domain';
import type { InferType } from 'yup';
import type { Actor } from '../../authorization/authentication';
import type { EditContext, EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';
import type { VisitRow } from './queries';
import { isStoreDeleted } from './references';

// The phone's time zone may be a day ahead of the server's.
const MAX_FUTURE_DAY_COUNT = 1;
const MAX_PAST_DAY_COUNT = 90;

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

/** The phone sends its own date, which is in the past if the visit is sent late. */
function isPlausibleDate(planDate: CalendarDate, today: CalendarDate): boolean {
  const dayOffset = countDaysBetween(today, planDate);
  return dayOffset >= -MAX_PAST_DAY_COUNT && dayOffset <= MAX_FUTURE_DAY_COUNT;
}

/**
 * The plan can change while the phone is offline, and a refusal would strand the visit's captures.
 * So an unassigned template is dropped, an implausible `planDate` becomes `today`, and a visit at a
 * deleted store is stored as cancelled.
 */
async function insertUnplannedVisit(context: EditContext, visit: VisitInput): Promise<VisitRow> {
  const assignedIds = await requireAssignedTemplateIds(context, visit.storeId);
  const isAssigned = (templateId: string) => assignedIds.has(templateId);
  const { transaction, today } = context;
  return transaction
    .insertInto('visits')
    .values({
      id: visit.id,
      promoterId: visit.promoterId,
      storeId: visit.storeId,
      planDate: isPlausibleDate(visit.planDate, today) ? visit.planDate : today,
      templateIds: visit.templateIds.filter(isAssigned),
      requiredTemplateIds: (visit.requiredTemplateIds ?? visit.templateIds).filter(isAssigned),
      isUnplanned: true,
      isCancelled: await isStoreDeleted(transaction, visit.storeId),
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
