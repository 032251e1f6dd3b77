import { ApiError } from '@field-visit/domain';
import type { Database } from '../database/connection';
import type { Actor } from './authentication';

export function requireSupervisor(actor: Actor): void {
  if (actor.role !== 'supervisor') {
    throw new ApiError('forbidden', `This action requires role supervisor, received ${actor.role}`);
  }
}

/** The users whose visits `actor` may read: themselves and, for a supervisor, direct reports. */
export function selectTeamMemberIds(database: Database, actor: Pick<Actor, 'id' | 'role'>) {
  const query = database.selectFrom('users').select('users.id');
  if (actor.role !== 'supervisor') return query.where('users.id', '=', actor.id);
  return query.where((where) =>
    where('users.id', '=', actor.id).or('users.supervisorId', '=', actor.id),
  );
}

export async function requireTeamMember(database: Database, actor: Actor, userId: string) {
  const member = await selectTeamMemberIds(database, actor)
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!member) {
    throw new ApiError('forbidden', `promoterId ${userId} is not in the caller's team`, {
      field: 'promoterId',
    });
  }
}

/** A visit outside the caller's team is reported exactly like one that does not exist. */
export async function requireReadableVisit(database: Database, actor: Actor, visitId: string) {
  const visit = await database
    .selectFrom('visits')
    .selectAll()
    .where('id', '=', visitId)
    .where('promoterId', 'in', selectTeamMemberIds(database, actor))
    .executeTakeFirst();
  if (!visit) throw new ApiError('not_found', `Visit ${visitId} was not found`);
  return visit;
}

export async function requireReadableMediaItem(database: Database, actor: Actor, mediaId: string) {
  const item = await database
    .selectFrom('mediaItems')
    .innerJoin('visits', 'visits.id', 'mediaItems.visitId')
    .select(['mediaItems.id', 'kind', 'sha256'])
    .where('mediaItems.id', '=', mediaId)
    .where('deletedAt', 'is', null)
    .where('promoterId', 'in', selectTeamMemberIds(database, actor))
    .executeTakeFirst();
  if (!item) throw new ApiError('not_found', `Media item ${mediaId} was not found`);
  return item;
}

/** Only a visit's promoter writes its captures, whatever its status and whoever supervises it. */
export function requireOwnVisit<Visit extends { promoterId: string }>(
  actor: Actor,
  visitId: string,
  visit: Visit | undefined,
): Visit {
  if (!visit) {
    throw new ApiError('missing_parent', `visitId ${visitId} does not exist`, { field: 'visitId' });
  }
  if (visit.promoterId !== actor.id) {
    throw new ApiError('forbidden', `visitId ${visitId} belongs to another user`, {
      field: 'visitId',
    });
  }
  return visit;
}

/** An id that is already stored may only be sent again for the visit that it was stored under. */
export function requireSameVisit(
  stored: { visitId: string },
  received: { id: string; visitId: string },
): void {
  if (stored.visitId !== received.visitId) {
    throw new ApiError('forbidden', `id ${received.id} belongs to another visit`, { field: 'id' });
  }
}
