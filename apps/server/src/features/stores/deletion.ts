import {
  ApiError,
  deriveVisitStatus,
  type CalendarDate,
  type StoreDeletionBlockers,
} from '@field-visit/domain';
import { sql } from 'kysely';
import { selectTeamMemberIds } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { countStoreAssignments } from '../recurring-assignments/queries';

const MAX_LISTED_VISIT_COUNT = 5;

interface StoreDeletion {
  actor: Actor;
  storeId: string;
  today: CalendarDate;
}

/** Open visits of any date, and planned visits from `today` on. */
function selectBlockingVisits(database: Database, { storeId, today }: StoreDeletion) {
  return database
    .selectFrom('visits')
    .where('storeId', '=', storeId)
    .where('isCancelled', '=', false)
    .where((where) =>
      where.or([
        where('lastAttendanceType', '=', 'check_in'),
        where('lastAttendanceType', 'is', null).and('planDate', '>=', today),
      ]),
    );
}

async function getBlockers(
  database: Database,
  deletion: StoreDeletion,
): Promise<StoreDeletionBlockers> {
  const teamMemberIds = selectTeamMemberIds(database, deletion.actor);
  const visitCounts = await selectBlockingVisits(database, deletion)
    .select(({ fn }) => [
      fn.countAll<number>().as('visitCount'),
      fn
        .countAll<number>()
        .filterWhere('promoterId', 'not in', teamMemberIds)
        .as('otherTeamVisitCount'),
    ])
    .executeTakeFirstOrThrow();
  const rows = await selectBlockingVisits(database, deletion)
    .innerJoin('users', 'users.id', 'promoterId')
    .where('promoterId', 'in', teamMemberIds)
    .select(['visits.id', 'promoterId', 'planDate', 'plannedTime', 'lastAttendanceType'])
    .select('users.fullName as promoterName')
    .orderBy('planDate')
    .orderBy('plannedTime')
    .limit(MAX_LISTED_VISIT_COUNT)
    .execute();
  const visits = rows.map(({ lastAttendanceType, ...visit }) => ({
    ...visit,
    status: deriveVisitStatus({ isCancelled: false, lastAttendanceType }),
  }));
  const recurringAssignmentCount = await countStoreAssignments(
    database,
    deletion.storeId,
    deletion.today,
  );
  return { ...visitCounts, recurringAssignmentCount, visits };
}

/** A soft delete, so that past visits stay readable. Deleting a store again succeeds. */
export function deleteStore(database: Database, deletion: StoreDeletion): Promise<void> {
  const { storeId } = deletion;
  return database.transaction().execute(async (transaction) => {
    // Waits for the share lock of any visit that is being created for this store.
    const store = await transaction
      .selectFrom('stores')
      .select('deletedAt')
      .where('id', '=', storeId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!store) throw new ApiError('not_found', `Store ${storeId} was not found`);
    if (store.deletedAt !== null) return;

    const blockers = await getBlockers(transaction, deletion);
    const { visitCount, recurringAssignmentCount } = blockers;
    if (visitCount > 0 || recurringAssignmentCount > 0) {
      const message =
        `Store ${storeId} has ${visitCount} planned or open visits ` +
        `and ${recurringAssignmentCount} active recurring assignments`;
      throw new ApiError('store_has_future_visits', message, blockers);
    }
    await transaction
      .updateTable('stores')
      .set({ deletedAt: sql`now()` })
      .where('id', '=', storeId)
      .execute();
  });
}
