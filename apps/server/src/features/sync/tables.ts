import { ApiError, type SyncEntry } from '@field-visit/domain';
import { markNotificationRead } from '../../notifications/edits';
import { acknowledgeAlert } from '../alerts/edits';
import { attendanceTable } from '../captures/attendances';
import type { CaptureTable } from '../captures/capture-table';
import { missedVisitReportTable } from '../captures/missed-visit-reports';
import { permanenceSampleTable } from '../captures/permanence-samples';
import { surveyResponseTable } from '../captures/survey-responses';
import type { EditHandler } from '../edits/edit-handler';
import { deleteMediaItem } from '../media/edits';
import { upsertProduct } from '../products/edits';
import { coverAbsence } from '../recurring-assignments/absences';
import { upsertRecurringAssignment } from '../recurring-assignments/edits';
import { upsertStore } from '../stores/edits';
import { upsertTemplate } from '../templates/edits';
import { upsertVisit } from '../visits/edits';

export const CAPTURE_TABLES: CaptureTable[] = [
  attendanceTable,
  permanenceSampleTable,
  surveyResponseTable,
  missedVisitReportTable,
];

/** Keyed by `op` and `table`. */
export const EDIT_HANDLERS = new Map<string, EditHandler>([
  ['upsert products', upsertProduct],
  ['upsert notifications', markNotificationRead],
  ['upsert alerts', acknowledgeAlert],
  ['upsert stores', upsertStore],
  ['upsert survey_templates', upsertTemplate],
  ['upsert visits', upsertVisit],
  ['upsert recurring_assignments', upsertRecurringAssignment],
  ['upsert absences', coverAbsence],
  ['delete media_items', deleteMediaItem],
]);

function buildUnsupportedError({ table, op }: SyncEntry): ApiError {
  return new ApiError('invalid_request', `table "${table}" does not support op ${op}`, {
    field: 'table',
  });
}

export function isCaptureEntry(entry: SyncEntry): boolean {
  return CAPTURE_TABLES.some((table) => table.name === entry.table);
}

export function getCaptureTable(entry: SyncEntry): CaptureTable {
  const table = CAPTURE_TABLES.find(({ name }) => name === entry.table);
  if (!table || entry.op !== 'upsert') throw buildUnsupportedError(entry);
  return table;
}

export function getEditHandler(entry: SyncEntry): EditHandler {
  const handler = EDIT_HANDLERS.get(`${entry.op} ${entry.table}`);
  if (!handler) throw buildUnsupportedError(entry);
  return handler;
}
