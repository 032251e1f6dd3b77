import type { Database } from '../database/connection';
import { insertNotifications } from './queries';

/** Notifies `supervisorId` that `visitId` had started, and so was not reassigned. */
export async function notifyRefusedReassignment(
  transaction: Database,
  supervisorId: string,
  visitId: string,
): Promise<void> {
  const data = await transaction
    .selectFrom('visits')
    .innerJoin('stores', 'stores.id', 'visits.storeId')
    .innerJoin('users', 'users.id', 'visits.promoterId')
    .select(['visits.id as visitId', 'stores.name as storeName', 'users.fullName as promoterName'])
    .where('visits.id', '=', visitId)
    .executeTakeFirstOrThrow();
  await insertNotifications(transaction, [
    { userId: supervisorId, type: 'reassignment_refused', data },
  ]);
}
