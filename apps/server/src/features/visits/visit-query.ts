import type { CalendarDate } from '@field-visit/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectTeamMemberIds } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** `database.selectFrom('visits')` with any conditions, and no selected columns. */
export type VisitQuery = SelectQueryBuilder<Tables, 'visits', object>;

/** The array keeps this an index lookup per member. With `IN`, a large team scans the table. */
export function selectTeamVisits(database: Database, actor: Actor, date: CalendarDate): VisitQuery {
  return database
    .selectFrom('visits')
    .where('visits.promoterId', '=', sql<string>`ANY(ARRAY${selectTeamMemberIds(database, actor)})`)
    .where('visits.planDate', '=', date);
}

export function selectVisitNames(visitQuery: VisitQuery) {
  return visitQuery
    .innerJoin('users', 'users.id', 'visits.promoterId')
    .innerJoin('stores', 'stores.id', 'visits.storeId')
    .select([
      'visits.id as visitId',
      'visits.promoterId',
      'users.fullName as promoterName',
      'stores.name as storeName',
    ]);
}
