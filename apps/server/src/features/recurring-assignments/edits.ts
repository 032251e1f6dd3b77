import {
  ApiError,
  listDistinct,
  parseInput,
  recurringAssignmentSchema,
  type RecurringAssignment,
} from '@field-visit/domain';
import { requireSupervisor, requireTeamMember } from '../../authorization/access-rules';
import type { EditContext, EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';
import { isStoreDeleted, requireTemplates } from '../visits/references';
import { reconcileVisits } from './occurrences';

export type AssignmentEdit = Omit<RecurringAssignment, 'updatedAt'>;

function parseAssignmentEdit(record: unknown): AssignmentEdit {
  const assignment = parseInput(recurringAssignmentSchema, record);
  return {
    id: assignment.id,
    promoterId: assignment.promoterId,
    storeId: assignment.storeId,
    weekdays: listDistinct(assignment.weekdays).sort(),
    intervalWeeks: assignment.intervalWeeks,
    startDate: assignment.startDate,
    endDate: assignment.endDate ?? null,
    plannedTime: assignment.plannedTime ?? null,
    templateIds: assignment.templateIds,
    requiredTemplateIds: assignment.requiredTemplateIds ?? assignment.templateIds,
    isEnded: assignment.isEnded ?? false,
  };
}

async function lockTeamAssignment({ transaction, actor }: EditContext, assignmentId: string) {
  const assignment = await transaction
    .selectFrom('recurringAssignments')
    .selectAll()
    .where('id', '=', assignmentId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (assignment) await requireTeamMember(transaction, actor, assignment.promoterId);
  return assignment;
}

function requireAllowedChange(edit: AssignmentEdit, stored: RecurringAssignment): void {
  if (edit.storeId !== stored.storeId) {
    const message = `storeId cannot change from ${stored.storeId}, received ${edit.storeId}`;
    throw new ApiError('invalid_request', message, { field: 'storeId' });
  }
  if (stored.isEnded && !edit.isEnded) {
    throw new ApiError('recurring_assignment_ended', `Recurring assignment ${stored.id} has ended`);
  }
}

async function writeAssignment(context: EditContext, edit: AssignmentEdit) {
  const { transaction, actor, today } = context;
  await requireTeamMember(transaction, actor, edit.promoterId);
  await requireTemplates(transaction, edit.templateIds);
  if ((await isStoreDeleted(transaction, edit.storeId)) && !edit.isEnded) {
    throw new ApiError('store_deleted', `Store ${edit.storeId} has been deleted`);
  }
  const { id, ...fields } = edit;
  const assignment = await transaction
    .insertInto('recurringAssignments')
    .values(edit)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .returning('updatedAt')
    .executeTakeFirstOrThrow();
  for (const change of await reconcileVisits(transaction, [id], today)) {
    context.reportVisitChange(change);
  }
  return assignment;
}

export const upsertRecurringAssignment: EditHandler = async (context, entry) => {
  requireSupervisor(context.actor);
  const edit = parseAssignmentEdit(entry.record);
  await applyPlanEdit(context, entry, {
    recordId: edit.id,
    load: () => lockTeamAssignment(context, edit.id),
    write: (stored) => {
      if (stored) requireAllowedChange(edit, stored);
      return writeAssignment(context, edit);
    },
  });
};
