import type { CalendarDate, Plan } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { listCaptures } from '../captures/queries';
import { canStillBeAnswered } from '../previous-answers/access';
import { listPreviousAnswers } from '../previous-answers/queries';
import { listStoresByIds } from '../stores/queries';
import { listReadableTemplates } from '../templates/queries';
import { selectPromoterVisits, toVisit } from '../visits/queries';

/** The actor's own visits in the date range, and their open visits of any date. */
export async function getPlan(
  database: Database,
  actor: Actor,
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
  today: CalendarDate,
): Promise<Plan> {
  const rows = await selectPromoterVisits(database, actor.id)
    .where((where) =>
      where.between('planDate', startDate, endDate).or('lastAttendanceType', '=', 'check_in'),
    )
    .execute();
  const visits = rows.map(toVisit);
  const visitIds = visits.map((visit) => visit.id);
  const storeIds = visits.map((visit) => visit.storeId);
  const captures = await listCaptures(database, visitIds);
  const templates = await listReadableTemplates(database, actor, visits, captures.responses);
  return {
    visits,
    stores: await listStoresByIds(database, storeIds),
    templates,
    previousAnswers: await listPreviousAnswers(database, {
      visits: rows.filter((row) => canStillBeAnswered(row, today)).map(toVisit),
      templates,
      responses: captures.responses,
    }),
    ...captures,
  };
}
