import type { CalendarDate } from '@field-visit/domain';
import type { Database } from '../../database/connection';

/** The recurring assignments that have not been ended and whose `endDate` has not passed. */
export function selectActiveAssignments(database: Database, today: CalendarDate) {
  return database
    .selectFrom('recurringAssignments')
    .where('isEnded', '=', false)
    .where((where) => where('endDate', 'is', null).or('endDate', '>=', today));
}

export async function countStoreAssignments(
  database: Database,
  storeId: string,
  today: CalendarDate,
): Promise<number> {
  const { count } = await selectActiveAssignments(database, today)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  return count;
}
