import { missedVisitReportSchema, parseInput, type MissedVisitReport } from '@field-visit/domain';
import type { InferType } from 'yup';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

export const missedVisitReportTable: CaptureTable<
  MissedVisitReport,
  InferType<typeof missedVisitReportSchema>
> = {
  name: 'missed_visit_reports',
  parseRecord: (record) => parseInput(missedVisitReportSchema, record),

  buildRow({ id, visitId, planDate, reason, note, at }) {
    return { id, visitId, planDate, reason, note: note ?? null, at: normalizeTimestamp(at) };
  },

  async reconcileRow(database, row) {
    const stored = await database
      .selectFrom('missedVisitReports')
      .selectAll()
      .where('id', '=', row.id)
      .executeTakeFirstOrThrow();
    requireReplay(stored, row, ['planDate', 'reason', 'note', 'at']);
  },
};

export function listMissedVisitReports(
  database: Database,
  visitIds: string[],
): Promise<MissedVisitReport[]> {
  return database
    .selectFrom('missedVisitReports')
    .selectAll()
    .where('visitId', '=', anyOf(visitIds))
    .orderBy('at')
    .orderBy('id')
    .execute();
}
