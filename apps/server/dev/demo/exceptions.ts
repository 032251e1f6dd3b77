import {
  MISSED_VISIT_REASONS,
  type CalendarDate,
  type MissedVisitReason,
} from '@field-visit/domain';
import type { EntryInput, UserClient } from '../api-client';
import { buildCaptures } from './captures';
import { deriveDemoId, deriveDemoNumber } from './ids';
import type { DemoVisit } from './visits';

const UNPLANNED_VISIT_PERIOD = 5;

const NOTES: Record<MissedVisitReason, string | null> = {
  store_closed: 'Closed for inventory until tomorrow.',
  entry_refused: 'The guard asked for a new supplier pass.',
  no_time: null,
  other: 'The avenue is blocked by a march.',
};

function buildReportEntries(visit: DemoVisit, now: Date): EntryInput[] {
  const at = new Date(`${visit.planDate}T${visit.plannedTime}`);
  const reason = MISSED_VISIT_REASONS[deriveDemoNumber(visit.id, MISSED_VISIT_REASONS.length)];
  if (!reason || at > now || buildCaptures(visit, now).entries.length > 0) return [];
  const record = {
    id: deriveDemoId(`${visit.id}/report`),
    visitId: visit.id,
    planDate: visit.planDate,
    reason,
    note: NOTES[reason],
    at: at.toISOString(),
  };
  return [{ table: 'missed_visit_reports', record }];
}

/** On some days, the promoter ends the route by returning to its first store. */
function buildUnplannedEntries(visit: DemoVisit, now: Date): EntryInput[] {
  const id = deriveDemoId(`${visit.id}/unplanned`);
  if (!visit.isRoutine || deriveDemoNumber(id, UNPLANNED_VISIT_PERIOD) !== 0) return [];
  const record = { ...visit, id, isUnplanned: true, templateIds: [], requiredTemplateIds: [] };
  const attendanceEntries = buildCaptures({ ...record, plannedTime: '17:00' }, now).entries.filter(
    ({ table }) => table === 'attendances',
  );
  return attendanceEntries.length > 0 ? [{ table: 'visits', record }, ...attendanceEntries] : [];
}

/** Gives a reason for each missed visit up to `lastWorkedDate`, and adds a few unplanned ones. */
export async function seedExceptions(
  promoter: UserClient,
  visits: DemoVisit[],
  lastWorkedDate: CalendarDate,
): Promise<void> {
  const now = new Date();
  const entries = visits
    .filter(({ planDate }) => planDate <= lastWorkedDate)
    .flatMap((visit) => [...buildReportEntries(visit, now), ...buildUnplannedEntries(visit, now)]);
  for (const { table, record } of entries) await promoter.saveRecords(table, [record]);
}
