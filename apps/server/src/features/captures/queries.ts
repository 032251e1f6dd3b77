import type { VisitCaptures } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { listMediaItems } from '../media/queries';
import { listMissedVisitReports } from './missed-visit-reports';

/** Every list has a total order, so that unchanged data gives an unchanged ETag. */
export async function listCaptures(database: Database, visitIds: string[]): Promise<VisitCaptures> {
  return {
    attendances: await database
      .selectFrom('attendances')
      .selectAll()
      .where('visitId', '=', anyOf(visitIds))
      .orderBy('sequenceNumber')
      .orderBy('at')
      .orderBy('id')
      .execute(),
    permanenceSamples: await database
      .selectFrom('permanenceSamples')
      .selectAll()
      .where('visitId', '=', anyOf(visitIds))
      .orderBy('at')
      .orderBy('id')
      .execute(),
    responses: await database
      .selectFrom('surveyResponses')
      .selectAll()
      .where('visitId', '=', anyOf(visitIds))
      .orderBy('submittedAt')
      .orderBy('id')
      .execute(),
    mediaItems: await listMediaItems(database, visitIds),
    missedVisitReports: await listMissedVisitReports(database, visitIds),
  };
}
