import { listVisitFlags, type FlaggedVisit } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { selectVisitNames, type VisitQuery } from '../visits/visit-query';
import { getFlagObservationsByVisit } from './queries';

export async function listFlaggedVisits(
  database: Database,
  visitQuery: VisitQuery,
): Promise<FlaggedVisit[]> {
  const observationsByVisit = await getFlagObservationsByVisit(database, visitQuery);
  const visits = await selectVisitNames(database.selectFrom('visits'))
    .where('visits.id', '=', anyOf([...observationsByVisit.keys()]))
    .orderBy('plannedTime')
    .orderBy('visits.id')
    .execute();
  return visits.map((visit) => {
    const flagObservations = observationsByVisit.get(visit.visitId) ?? [];
    return { ...visit, flags: listVisitFlags(flagObservations), flagObservations };
  });
}
