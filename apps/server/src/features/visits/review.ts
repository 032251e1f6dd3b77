import { listVisitFlags, type VisitReview } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { listCaptures } from '../captures/queries';
import { listPreviousAnswers } from '../previous-answers/queries';
import { getStore } from '../stores/queries';
import { listTemplatesOfVisits } from '../templates/queries';
import { getUser } from '../users/queries';
import { toVisit, type VisitRow } from './queries';

export async function getVisitReview(database: Database, row: VisitRow): Promise<VisitReview> {
  const visit = toVisit(row);
  const captures = await listCaptures(database, [visit.id]);
  const templates = await listTemplatesOfVisits(database, [visit], captures.responses);
  return {
    visit,
    promoter: await getUser(database, visit.promoterId),
    store: await getStore(database, visit.storeId),
    templates,
    previousAnswers: await listPreviousAnswers(database, {
      visits: [visit],
      templates,
      responses: captures.responses,
    }),
    ...captures,
    alerts: await database
      .selectFrom('alerts')
      .selectAll()
      .where('visitId', '=', visit.id)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    flags: listVisitFlags({ visit, attendances: captures.attendances }),
  };
}
