import type { Alert, TeamAlert } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { selectVisitNames, type VisitQuery } from '../visits/visit-query';

export function listAlerts(database: Database, visitIds: string[]): Promise<Alert[]> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where('visitId', '=', anyOf(visitIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Includes acknowledged and resolved alerts. The newest comes first. */
export function listTeamAlerts(visitQuery: VisitQuery): Promise<TeamAlert[]> {
  return selectVisitNames(visitQuery)
    .innerJoin('alerts', 'alerts.visitId', 'visits.id')
    .selectAll('alerts')
    .orderBy('alerts.createdAt', 'desc')
    .orderBy('alerts.id')
    .execute();
}
