import { absenceSchema, parseInput, type Absence } from '@field-visit/domain';
import { sql } from 'kysely';
import { requireSupervisor, requireTeamMember } from '../../authorization/access-rules';
import type { Database } from '../../database/connection';
import type { EditContext, EditHandler } from '../edits/edit-handler';
import type { VisitRow } from '../visits/queries';
import { insertMissingVisits } from './occurrences';
import { selectActiveAssignments } from './queries';

/** Returns false if the absence was stored, and therefore applied, by an earlier request. */
async function insertAbsence(transaction: Database, absence: Absence): Promise<boolean> {
  const inserted = await transaction
    .insertInto('absences')
    .values(absence)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** An absence can extend past the horizon, where recurring assignments have no visits yet. */
async function generateAbsenceVisits({ transaction, today }: EditContext, absence: Absence) {
  const assignments = await selectActiveAssignments(transaction, today)
    .select('id')
    .where('promoterId', '=', absence.promoterId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const assignmentIds = assignments.map(({ id }) => id);
  await insertMissingVisits(transaction, assignmentIds, absence);
}

/** Cancels each unstarted visit and inserts its replacement. Returns the replacements. */
async function reassignVisits(transaction: Database, absence: Absence) {
  const { rows } = await sql<VisitRow & { replacesVisitId: string }>`
    WITH cancelled AS (
      UPDATE visits SET is_cancelled = true
      WHERE promoter_id = ${absence.promoterId}
        AND plan_date BETWEEN ${absence.startDate} AND ${absence.endDate}
        AND NOT is_cancelled AND NOT is_unplanned AND last_attendance_type IS NULL
      RETURNING *
    )
    INSERT INTO visits (
      id, promoter_id, store_id, plan_date, planned_time, template_ids, required_template_ids,
      replaces_visit_id
    )
    SELECT
      gen_random_uuid(), ${absence.substituteId}::uuid, store_id, plan_date, planned_time,
      template_ids, required_template_ids, id
    FROM cancelled
    RETURNING *`.execute(transaction);
  return rows;
}

export const coverAbsence: EditHandler = async (context, entry) => {
  const { transaction, actor, today, reportVisitChange } = context;
  requireSupervisor(actor);
  const { id, promoterId, substituteId, startDate, endDate } = parseInput(
    absenceSchema,
    entry.record,
  );
  await requireTeamMember(transaction, actor, promoterId);
  await requireTeamMember(transaction, actor, substituteId);
  const absence = { id, promoterId, substituteId, startDate, endDate };
  if (!(await insertAbsence(transaction, absence))) return;

  // Visits before today stay with their promoter, so that past coverage does not change.
  const remainingAbsence = { ...absence, startDate: startDate > today ? startDate : today };
  await generateAbsenceVisits(context, remainingAbsence);
  for (const visit of await reassignVisits(transaction, remainingAbsence)) {
    const replacedVisit = { ...visit, id: visit.replacesVisitId, promoterId };
    reportVisitChange({ kind: 'cancelled', visit: replacedVisit });
    reportVisitChange({ kind: 'added', visit });
  }
};
