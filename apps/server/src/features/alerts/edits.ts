import { acknowledgementSchema, ApiError, parseInput } from '@field-visit/domain';
import { requireSupervisor, selectTeamMemberIds } from '../../authorization/access-rules';
import type { EditHandler } from '../edits/edit-handler';

/** The first acknowledgement stands, and one sent before the alert reopened changes nothing. */
export const acknowledgeAlert: EditHandler = async ({ transaction, actor }, entry) => {
  requireSupervisor(actor);
  const { id, createdAt } = parseInput(acknowledgementSchema, entry.record);
  const alert = await transaction
    .selectFrom('alerts')
    .innerJoin('visits', 'visits.id', 'alerts.visitId')
    .select('alerts.createdAt')
    .where('alerts.id', '=', id)
    .where('promoterId', 'in', selectTeamMemberIds(transaction, actor))
    .executeTakeFirst();
  if (!alert) throw new ApiError('not_found', `Alert ${id} was not found`, { field: 'id' });

  await transaction
    .updateTable('alerts')
    .set({ acknowledgedBy: actor.id })
    .where('id', '=', id)
    .where('createdAt', '=', new Date(createdAt ?? alert.createdAt).toISOString())
    .where('acknowledgedBy', 'is', null)
    .execute();
};
