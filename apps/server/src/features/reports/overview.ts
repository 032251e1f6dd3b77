import {
  addCalendarDays,
  getWeekRange,
  MAX_DATE_RANGE_DAYS,
  type CalendarDate,
  type ReportOverview,
  type UnvisitedStore,
  type WeekCoverage,
} from '@field-visit/domain';
import { sql } from 'kysely';
import { anyOf } from '../../database/expressions';
import { selectVisits, type ReportScope } from './report';
import { addPercent, COVERAGE_COUNTS } from './summary';

const WEEK_COUNT = 4;
const STORE_COUNT = 10;

async function listWeekCoverage(scope: ReportScope, date: CalendarDate): Promise<WeekCoverage[]> {
  const weeks: WeekCoverage[] = [];
  for (let weeksAgo = WEEK_COUNT - 1; weeksAgo >= 0; weeksAgo -= 1) {
    const week = getWeekRange(addCalendarDays(date, -7 * weeksAgo));
    const range = weeksAgo === 0 ? { ...week, endDate: date } : week;
    const counts = await selectVisits(scope, range)
      .select(COVERAGE_COUNTS)
      .executeTakeFirstOrThrow();
    weeks.push({ ...range, ...addPercent(counts) });
  }
  return weeks;
}

/** Among the stores that were in the plan during the `MAX_DATE_RANGE_DAYS` before `date`. */
async function listUnvisitedStores(scope: ReportScope, date: CalendarDate) {
  const plannedStoreIds = selectVisits(scope, {
    startDate: addCalendarDays(date, -MAX_DATE_RANGE_DAYS),
    endDate: addCalendarDays(date, -1),
  })
    .where('isCancelled', '=', false)
    .select('visits.storeId')
    .distinct();
  const { rows } = await sql<UnvisitedStore>`
    SELECT stores.id, name, chain, last_visit.plan_date AS last_visit_date
    FROM ${plannedStoreIds} AS planned
    JOIN stores ON stores.id = planned.store_id
    LEFT JOIN LATERAL (
      SELECT plan_date FROM visits
      WHERE store_id = planned.store_id AND plan_date <= ${date}
        AND promoter_id = ${anyOf(scope.promoterIds)} AND last_attendance_type IS NOT NULL
      ORDER BY plan_date DESC
      LIMIT 1
    ) AS last_visit ON true
    WHERE deleted_at IS NULL AND last_visit.plan_date IS DISTINCT FROM ${date}
    ORDER BY last_visit.plan_date NULLS FIRST, name, stores.id
    LIMIT ${STORE_COUNT}
  `.execute(scope.database);
  return rows;
}

export async function getReportOverview(
  scope: ReportScope,
  date: CalendarDate,
): Promise<ReportOverview> {
  return {
    weeks: await listWeekCoverage(scope, date),
    stores: await listUnvisitedStores(scope, date),
  };
}
