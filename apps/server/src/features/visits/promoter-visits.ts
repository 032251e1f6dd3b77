import type { CalendarDate, PromoterVisits } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { listMissedVisitReports } from '../captures/missed-visit-reports';
import { listStoresByIds } from '../stores/queries';
import { selectPromoterVisits, toVisit } from './queries';

interface PromoterDateRange {
  promoterId: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export async function getPromoterVisits(
  database: Database,
  { promoterId, startDate, endDate }: PromoterDateRange,
): Promise<PromoterVisits> {
  const rows = await selectPromoterVisits(database, promoterId)
    .where((where) => where.between('planDate', startDate, endDate))
    .execute();
  const visitIds = rows.map((row) => row.id);
  const storeIds = rows.map((row) => row.storeId);
  return {
    visits: rows.map(toVisit),
    stores: await listStoresByIds(database, storeIds),
    responses: await database
      .selectFrom('surveyResponses')
      .select(['visitId', 'templateId'])
      .where('visitId', '=', anyOf(visitIds))
      .orderBy('id')
      .execute(),
    missedVisitReports: await listMissedVisitReports(database, visitIds),
  };
}
