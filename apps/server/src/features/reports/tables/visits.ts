import {
  calculatePermanenceMs,
  deriveVisitStatus,
  listVisitFlags,
  pairAttendances,
  type AttendanceTiming,
  type MissedVisitReport,
} from '@field-visit/domain';
import { sql } from 'kysely';
import { getFlagObservationsByVisit } from '../../flags/queries';
import type { VisitQuery } from '../../visits/visit-query';
import { getPendingFileCounts } from '../pending-files';
import { selectVisitIdentities, toLocalTime, type Report } from '../report';
import { readDays } from './days';
import { defineTable } from './table';

const MS_PER_TENTH_OF_MINUTE = 6000;

type LocalAttendance = AttendanceTiming & { localTime: string };

/** Applies the rule of `findMissedVisitReport`. */
const MISSED_VISIT_REPORT = sql<Pick<MissedVisitReport, 'reason' | 'note'> | null>`
  CASE WHEN last_attendance_type IS NULL AND NOT is_cancelled THEN (
    SELECT json_build_object('reason', reason, 'note', note) FROM missed_visit_reports
    WHERE visit_id = visits.id AND plan_date = visits.plan_date
    ORDER BY at DESC, id DESC
    LIMIT 1
  ) END`;

/** Applies the rule of `listPendingTemplateIds`. */
const PENDING_SURVEY_COUNT = sql<number | null>`CASE WHEN NOT is_cancelled THEN
  cardinality(required_template_ids) - (
    SELECT count(DISTINCT template_id) FROM survey_responses
    WHERE visit_id = visits.id AND template_id = ANY (required_template_ids)
  ) END`;

function listVisits(visitQuery: VisitQuery, timeZone: string) {
  const attendances = sql<LocalAttendance[] | null>`(
    SELECT json_agg(attendance) FROM (
      SELECT type, sequence_number AS "sequenceNumber", at,
        ${toLocalTime('at', timeZone, sql`utc_offset_minutes`)} AS "localTime"
      FROM attendances WHERE visit_id = visits.id
    ) AS attendance
  )`;
  return selectVisitIdentities(visitQuery)
    .select(['plannedTime', 'isUnplanned', 'isCancelled', 'lastAttendanceType'])
    .select([
      attendances.as('attendances'),
      MISSED_VISIT_REPORT.as('missedReport'),
      PENDING_SURVEY_COUNT.as('pendingSurveyCount'),
    ])
    .execute();
}

/** An open visit has neither a check-out nor a permanence yet. */
function summarizeAttendances(attendances: LocalAttendance[]) {
  const pairs = pairAttendances(attendances);
  const checkInTime = pairs[0]?.checkIn.localTime ?? null;
  const checkOut = pairs.at(-1)?.checkOut;
  if (!checkOut) return { checkInTime, checkOutTime: null, permanenceMinutes: null };
  const permanenceMs = calculatePermanenceMs(attendances, new Date());
  const permanenceMinutes = Math.round(permanenceMs / MS_PER_TENTH_OF_MINUTE) / 10;
  return { checkInTime, checkOutTime: checkOut.localTime, permanenceMinutes };
}

async function* readVisitRows(report: Report) {
  const days = readDays(report, (dayQuery) =>
    Promise.all([
      listVisits(dayQuery, report.timeZone),
      getFlagObservationsByVisit(report.database, dayQuery),
      getPendingFileCounts(report.database, dayQuery),
    ]),
  );
  for await (const [visits, observationsByVisit, pendingFileCounts] of days) {
    yield visits.map((visit) => ({
      visit,
      status: visit.missedReport ? ('missed' as const) : deriveVisitStatus(visit),
      flags: listVisitFlags(observationsByVisit.get(visit.visitId) ?? []),
      times: summarizeAttendances(visit.attendances ?? []),
      pendingFileCount: pendingFileCounts.get(visit.visitId) ?? 0,
    }));
  }
}

export const visitsTable = defineTable('visits', readVisitRows, [
  { heading: 'status', width: 14, getValue: ({ status }, texts) => texts.visitStatus[status] },
  { heading: 'plannedTime', width: 17, getValue: ({ visit }) => visit.plannedTime },
  { heading: 'checkIn', width: 17, type: 'dateTime', getValue: ({ times }) => times.checkInTime },
  { heading: 'checkOut', width: 17, type: 'dateTime', getValue: ({ times }) => times.checkOutTime },
  { heading: 'permanence', width: 20, getValue: ({ times }) => times.permanenceMinutes },
  {
    heading: 'flags',
    width: 30,
    getValue: ({ flags }, texts) => flags.map((flag) => texts.flag[flag]).join(', '),
  },
  {
    heading: 'reason',
    width: 22,
    getValue: ({ visit }, texts) => visit.missedReport && texts.reason[visit.missedReport.reason],
  },
  { heading: 'note', width: 30, getValue: ({ visit }) => visit.missedReport?.note ?? null },
  {
    heading: 'unplanned',
    width: 16,
    getValue: ({ visit }, texts) => (visit.isUnplanned ? texts.yes : texts.no),
  },
  { heading: 'pendingSurveys', width: 21, getValue: ({ visit }) => visit.pendingSurveyCount },
  { heading: 'pendingFiles', width: 22, getValue: (row) => row.pendingFileCount },
]);
