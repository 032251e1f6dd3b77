import {
  calculateCoveragePercent,
  type CalendarDate,
  type MissedVisit,
  type PromoterCoverage,
  type TeamCoverage,
} from '@field-visit/domain';
import { sql } from 'kysely';
import { selectTeamMemberIds } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { listFlaggedVisits } from '../flags/flagged-visits';
import { selectTeamVisits, selectVisitNames, type VisitQuery } from '../visits/visit-query';

type PromoterRow = Omit<PromoterCoverage, 'percent'>;

/**
 * Counts by the rule of `calculateCoverage`, with one index lookup per team member.
 * The supervisor and disabled accounts are listed only on a date when they have visits.
 */
async function listPromoterCoverage(
  database: Database,
  actor: Actor,
  date: CalendarDate,
  missedVisitIds: string[],
): Promise<PromoterCoverage[]> {
  const isMissed = sql`visits.id = ${anyOf(missedVisitIds)}`;
  const { rows } = await sql<PromoterRow>`
    SELECT users.id AS promoter_id, full_name, last_sync_at,
      planned_count, visited_count, in_progress_count, missed_count, unplanned_count,
      (
        SELECT json_build_object(
          'visitId', visits.id, 'storeName', stores.name,
          'plannedTime', to_char(planned_time, 'HH24:MI')
        )
        FROM visits JOIN stores ON stores.id = visits.store_id
        WHERE started_count = 0 AND promoter_id = users.id AND plan_date = ${date}
          AND NOT is_cancelled AND NOT is_unplanned AND NOT ${isMissed}
        ORDER BY planned_time, visits.id
        LIMIT 1
      ) AS awaited_visit
    FROM users, LATERAL (
      SELECT count(*) AS visit_count,
        count(last_attendance_type) AS started_count,
        count(*) FILTER (WHERE is_planned) AS planned_count,
        count(last_attendance_type) FILTER (WHERE is_planned) AS visited_count,
        count(*) FILTER (WHERE is_planned AND last_attendance_type = 'check_in') AS in_progress_count,
        count(*) FILTER (WHERE is_planned AND ${isMissed}) AS missed_count,
        count(last_attendance_type) FILTER (WHERE is_unplanned AND NOT is_cancelled) AS unplanned_count
      FROM visits, LATERAL (SELECT NOT is_cancelled AND NOT is_unplanned AS is_planned) AS state
      WHERE promoter_id = users.id AND plan_date = ${date}
    ) AS counts
    WHERE users.id IN ${selectTeamMemberIds(database, actor)}
      AND (visit_count > 0 OR (active AND users.id <> ${actor.id}))
    ORDER BY full_name, users.id
  `.execute(database);
  return rows.map((row) => ({
    ...row,
    percent: calculateCoveragePercent(row.visitedCount, row.plannedCount),
  }));
}

/** Applies the rule of `findMissedVisitReport`. */
function listMissedVisits(visitQuery: VisitQuery): Promise<MissedVisit[]> {
  return selectVisitNames(visitQuery)
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom('missedVisitReports as reports')
          .select(['reason', 'note', 'at'])
          .whereRef('reports.visitId', '=', 'visits.id')
          .whereRef('reports.planDate', '=', 'visits.planDate')
          .orderBy('at', 'desc')
          .orderBy('reports.id', 'desc')
          .limit(1)
          .as('report'),
      (join) => join.onTrue(),
    )
    .selectAll('report')
    .where('isCancelled', '=', false)
    .where('lastAttendanceType', 'is', null)
    .orderBy('report.at', 'desc')
    .orderBy('visits.id')
    .execute();
}

export async function getTeamCoverage(
  database: Database,
  actor: Actor,
  date: CalendarDate,
): Promise<TeamCoverage> {
  const visitQuery = selectTeamVisits(database, actor, date);
  const missedVisits = await listMissedVisits(visitQuery);
  const missedVisitIds = missedVisits.map(({ visitId }) => visitId);
  return {
    promoters: await listPromoterCoverage(database, actor, date, missedVisitIds),
    flaggedVisits: await listFlaggedVisits(database, visitQuery),
    missedVisits,
  };
}
