import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { groupBy, listDistinct, type CalendarDate } from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf, toJsonb } from '../../database/expressions';
import { notifyVisitChanges } from '../../notifications/visit-changes';
import type { AssignmentEdit } from './edits';
import { reconcileVisits } from './occurrences';
import { selectActiveAssignments } from './queries';

/** An omitted field keeps its stored value. A new assignment is weekly, untimed and empty. */
export type ImportedAssignment = Pick<AssignmentEdit, 'promoterId' | 'storeId' | 'weekdays'> &
  Partial<Pick<AssignmentEdit, 'intervalWeeks' | 'plannedTime' | 'templateIds'>>;

interface ImportContext {
  transaction: Database;
  actorId: string;
  today: CalendarDate;
}

export function getMatchKey({
  promoterId,
  storeId,
}: Pick<AssignmentEdit, 'promoterId' | 'storeId'>): string {
  return `${promoterId}/${storeId}`;
}

/** The match keys that several active assignments share. A row cannot say which one it updates. */
export async function getAmbiguousMatchKeys({ transaction, today }: ImportContext) {
  const pairs = await selectActiveAssignments(transaction, today)
    .select(['promoterId', 'storeId'])
    .groupBy(['promoterId', 'storeId'])
    .having(({ fn }) => fn.countAll(), '>', 1)
    .execute();
  return new Set(pairs.map(getMatchKey));
}

function selectStoredAssignments(
  { transaction, today }: ImportContext,
  rows: ImportedAssignment[],
) {
  return selectActiveAssignments(transaction, today)
    .selectAll()
    .where('storeId', '=', anyOf(rows.map((row) => row.storeId)))
    .orderBy('id');
}

function buildDefaultAssignment(row: ImportedAssignment, today: CalendarDate): AssignmentEdit {
  return {
    id: randomUUID(),
    promoterId: row.promoterId,
    storeId: row.storeId,
    weekdays: [],
    intervalWeeks: 1,
    startDate: today,
    endDate: null,
    plannedTime: null,
    templateIds: [],
    requiredTemplateIds: [],
    isEnded: false,
  };
}

/** A template that the row adds is required, and one that was optional stays optional. */
function applyRow(base: AssignmentEdit, row: ImportedAssignment): AssignmentEdit {
  const { intervalWeeks = base.intervalWeeks, plannedTime = base.plannedTime } = row;
  const templateIds = row.templateIds ?? base.templateIds;
  const requiredTemplateIds = [
    ...base.requiredTemplateIds.filter((id) => templateIds.includes(id)),
    ...templateIds.filter((id) => !base.templateIds.includes(id)),
  ];
  const weekdays = listDistinct(row.weekdays).sort();
  return { ...base, weekdays, intervalWeeks, plannedTime, templateIds, requiredTemplateIds };
}

/** The first row of each promoter and store, with the weekdays of all their rows. */
function combineRows(rows: ImportedAssignment[]): Map<string, ImportedAssignment> {
  const rowsByKey = new Map<string, ImportedAssignment>();
  for (const row of rows) {
    const firstRow = rowsByKey.get(getMatchKey(row)) ?? row;
    const weekdays = listDistinct([...firstRow.weekdays, ...row.weekdays]);
    rowsByKey.set(getMatchKey(row), { ...firstRow, weekdays });
  }
  return rowsByKey;
}

function compareAssignments(
  rows: ImportedAssignment[],
  storedAssignments: AssignmentEdit[],
  today: CalendarDate,
) {
  const storedByKey = groupBy(storedAssignments, getMatchKey);
  const created: AssignmentEdit[] = [];
  const updated: AssignmentEdit[] = [];
  for (const [key, row] of combineRows(rows)) {
    const stored = storedByKey.get(key)?.[0];
    const edit = applyRow(stored ?? buildDefaultAssignment(row, today), row);
    if (!stored) created.push(edit);
    else if (!isDeepStrictEqual(edit, stored)) updated.push(edit);
  }
  return { created, updated };
}

/** The assignments that `importRecurringAssignments` would create or update. */
export async function previewRecurringAssignments(
  context: ImportContext,
  rows: ImportedAssignment[],
): Promise<AssignmentEdit[]> {
  const stored = await selectStoredAssignments(context, rows).execute();
  const { created, updated } = compareAssignments(rows, stored, context.today);
  return [...created, ...updated];
}

async function writeAssignments(transaction: Database, edits: AssignmentEdit[]): Promise<void> {
  await sql`
    INSERT INTO recurring_assignments (
      id, promoter_id, store_id, weekdays, interval_weeks, start_date, planned_time, template_ids,
      required_template_ids
    )
    SELECT * FROM jsonb_to_recordset(${toJsonb(edits)}) AS edits (
      id uuid, "promoterId" uuid, "storeId" uuid, weekdays integer[], "intervalWeeks" integer,
      "startDate" date, "plannedTime" time, "templateIds" uuid[], "requiredTemplateIds" uuid[]
    )
    ON CONFLICT (id) DO UPDATE SET
      weekdays = excluded.weekdays,
      interval_weeks = excluded.interval_weeks,
      planned_time = excluded.planned_time,
      template_ids = excluded.template_ids,
      required_template_ids = excluded.required_template_ids`.execute(transaction);
}

/**
 * Creates or updates the active assignment of each promoter and store in `rows`, reconciles its
 * visits and notifies each promoter once. Rows of the same pair combine their weekdays, and
 * importing the same rows again writes nothing. The caller validates and authorizes the rows.
 */
export async function importRecurringAssignments(
  context: ImportContext,
  rows: ImportedAssignment[],
): Promise<{ createdCount: number; updatedCount: number }> {
  const { transaction, actorId, today } = context;
  // Row locks cannot serialize two imports that both create an assignment.
  await sql`SELECT pg_advisory_xact_lock(hashtext('recurring_assignments'))`.execute(transaction);
  const stored = await selectStoredAssignments(context, rows).forNoKeyUpdate().execute();
  const { created, updated } = compareAssignments(rows, stored, today);

  const edits = [...created, ...updated];
  await writeAssignments(transaction, edits);
  const assignmentIds = edits.map(({ id }) => id);
  const changes = await reconcileVisits(transaction, assignmentIds, today);
  await notifyVisitChanges(transaction, actorId, changes);
  return { createdCount: created.length, updatedCount: updated.length };
}
