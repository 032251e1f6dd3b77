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

/** Includes acknowledged and resolved alerts. The latest answer comes first. */
export function listTeamAlerts(visitQuery: VisitQuery): Promise<TeamAlert[]> {
  return selectVisitNames(visitQuery)
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom('alerts')
          .innerJoin('surveyResponses', 'surveyResponses.id', 'alerts.responseId')
          .selectAll('alerts')
          .select('submittedAt')
          .whereRef('alerts.visitId', '=', 'visits.id')
          // Keeps this an index lookup per visit, whatever the planner estimates.
          .offset(0)
          .as('alerts'),
      (join) => join.onTrue(),
    )
    .selectAll('alerts')
    .orderBy('alerts.submittedAt', 'desc')
    .orderBy('alerts.id')
    .execute();
}
