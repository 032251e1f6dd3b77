// Each function is one statement for any number of assignments. The caller must hold the row locks
// of `assignmentIds`, so that no visit is written from a version that is being replaced.
import {
  addCalendarDays,
  GENERATION_HORIZON_DAYS,
  type CalendarDate,
  type VisitChangeKind,
} from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import type { VisitChange } from '../../notifications/visit-changes';

type ChangedVisit = VisitChange['visit'];

const CHANGED_VISIT_COLUMNS = sql`
  visits.id, visits.promoter_id, visits.store_id, visits.plan_date, visits.planned_time`;

/**
 * Joins `visits` to the assignments that may still change them: after `today`, unstarted and not
 * edited manually. Today's visit is excluded because it may have been started offline.
 */
function joinManagedVisits(assignmentIds: string[], today: CalendarDate) {
  return sql`
    FROM occurrences
    JOIN recurring_assignments AS assignments ON assignments.id = occurrences.assignment_id
    WHERE occurrences.assignment_id = ${anyOf(assignmentIds)}
      AND occurrences.occurrence_date > ${today}
      AND visits.id = occurrences.visit_id
      AND visits.updated_at = occurrences.visit_updated_at
      AND visits.last_attendance_type IS NULL`;
}

/** Deletes the occurrence too, so that a later edit can generate its date again. */
async function cancelObsoleteVisits(
  transaction: Database,
  assignmentIds: string[],
  today: CalendarDate,
) {
  const { rows } = await sql<ChangedVisit>`
    WITH cancelled AS (
      UPDATE visits SET is_cancelled = true
      ${joinManagedVisits(assignmentIds, today)}
        AND NOT (
          is_occurrence_date(assignments, occurrences.occurrence_date)
          AND visits.promoter_id = assignments.promoter_id
        )
      RETURNING ${CHANGED_VISIT_COLUMNS}, occurrences.assignment_id
    ), deleted AS (
      DELETE FROM occurrences USING cancelled
      WHERE (occurrences.assignment_id, occurrence_date) = (cancelled.assignment_id, plan_date)
    )
    SELECT ${CHANGED_VISIT_COLUMNS} FROM cancelled AS visits`.execute(transaction);
  return rows;
}

async function updateOutdatedVisits(
  transaction: Database,
  assignmentIds: string[],
  today: CalendarDate,
) {
  const assignedValues = sql`
    (assignments.planned_time, assignments.template_ids, assignments.required_template_ids)`;
  const { rows } = await sql<ChangedVisit>`
    WITH updated AS (
      UPDATE visits SET (planned_time, template_ids, required_template_ids) = ${assignedValues}
      ${joinManagedVisits(assignmentIds, today)}
        AND (visits.planned_time, visits.template_ids, visits.required_template_ids)
          IS DISTINCT FROM ${assignedValues}
      RETURNING ${CHANGED_VISIT_COLUMNS}, visits.updated_at, occurrences.assignment_id
    ), recorded AS (
      UPDATE occurrences SET visit_updated_at = updated.updated_at FROM updated
      WHERE (occurrences.assignment_id, occurrence_date) = (updated.assignment_id, plan_date)
    )
    SELECT ${CHANGED_VISIT_COLUMNS} FROM updated AS visits`.execute(transaction);
  return rows;
}

export function getHorizonDate(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, GENERATION_HORIZON_DAYS);
}

/**
 * Inserts a visit for each occurrence in the date range that has none. Skips disabled users, in a
 * subquery: given a join, the planner expects few occurrences and compares each with every user.
 */
export async function insertMissingVisits(
  transaction: Database,
  assignmentIds: string[],
  { startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate },
): Promise<ChangedVisit[]> {
  const { rows } = await sql<ChangedVisit>`
    WITH inserted AS (
      INSERT INTO occurrences (assignment_id, occurrence_date, visit_id, visit_updated_at)
      SELECT assignments.id, ${startDate}::date + day_index, gen_random_uuid(), now()
      FROM recurring_assignments AS assignments
      CROSS JOIN generate_series(0, ${endDate}::date - ${startDate}::date) AS day_index
      WHERE assignments.id = ${anyOf(assignmentIds)}
        AND (SELECT active FROM users WHERE id = assignments.promoter_id)
        AND is_occurrence_date(assignments, ${startDate}::date + day_index)
      ON CONFLICT DO NOTHING
      RETURNING *
    )
    INSERT INTO visits (
      id, promoter_id, store_id, plan_date, planned_time, template_ids, required_template_ids,
      updated_at
    )
    SELECT
      visit_id, promoter_id, store_id, occurrence_date, planned_time, template_ids,
      required_template_ids, visit_updated_at
    FROM inserted JOIN recurring_assignments ON recurring_assignments.id = inserted.assignment_id
    RETURNING ${CHANGED_VISIT_COLUMNS}`.execute(transaction);
  return rows;
}

function toVisitChanges(kind: VisitChangeKind, visits: ChangedVisit[]): VisitChange[] {
  return visits.map((visit) => ({ kind, visit }));
}

/** Makes the visits agree with their assignments, after those were created, edited or ended. */
export async function reconcileVisits(
  transaction: Database,
  assignmentIds: string[],
  today: CalendarDate,
): Promise<VisitChange[]> {
  const range = { startDate: today, endDate: getHorizonDate(today) };
  return [
    ...toVisitChanges('cancelled', await cancelObsoleteVisits(transaction, assignmentIds, today)),
    ...toVisitChanges('updated', await updateOutdatedVisits(transaction, assignmentIds, today)),
    ...toVisitChanges('added', await insertMissingVisits(transaction, assignmentIds, range)),
  ];
}
