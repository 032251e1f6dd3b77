import type { CalendarDate, PromoterDay } from '@field-visit/domain';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { listAlerts } from '../alerts/queries';
import { listCaptures } from '../captures/queries';
import { listFlaggedVisits } from '../flags/flagged-visits';
import { listStoresByIds } from '../stores/queries';
import { USER_COLUMNS } from '../users/queries';
import { selectPromoterVisits, toVisit } from '../visits/queries';

export async function getPromoterDay(
  database: Database,
  promoterId: string,
  date: CalendarDate,
): Promise<PromoterDay> {
  const rows = await selectPromoterVisits(database, promoterId)
    .where('planDate', '=', date)
    .execute();
  const visitIds = rows.map((visit) => visit.id);
  const storeIds = rows.map((visit) => visit.storeId);
  const visitQuery = database.selectFrom('visits').where('visits.id', '=', anyOf(visitIds));
  return {
    promoter: await database
      .selectFrom('users')
      .select([...USER_COLUMNS, 'lastSyncAt'])
      .where('id', '=', promoterId)
      .executeTakeFirstOrThrow(),
    visits: rows.map(toVisit),
    stores: await listStoresByIds(database, storeIds),
    ...(await listCaptures(database, visitIds)),
    alerts: await listAlerts(database, visitIds),
    flaggedVisits: await listFlaggedVisits(database, visitQuery),
  };
}
