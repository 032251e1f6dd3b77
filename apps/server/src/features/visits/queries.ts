import { deriveVisitStatus, type Visit } from '@field-visit/domain';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

export type VisitRow = Selectable<Tables['visits']>;

export function toVisit({ isCancelled, lastAttendanceType, ...fields }: VisitRow): Visit {
  return { ...fields, status: deriveVisitStatus({ isCancelled, lastAttendanceType }) };
}

export function selectPromoterVisits(database: Database, promoterId: string) {
  return database
    .selectFrom('visits')
    .selectAll()
    .where('promoterId', '=', promoterId)
    .orderBy('planDate')
    .orderBy('plannedTime')
    .orderBy('id');
}

export function findVisitOwner(database: Database, visitId: string) {
  return database
    .selectFrom('visits')
    .select('promoterId')
    .where('id', '=', visitId)
    .executeTakeFirst();
}
