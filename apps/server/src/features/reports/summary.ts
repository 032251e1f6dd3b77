import {
  calculateCoveragePercent,
  MAX_WORKBOOK_ROW_COUNT,
  type Coverage,
  type ReportSummary,
} from '@field-visit/domain';
import { sql } from 'kysely';
import type { VisitQuery } from '../visits/visit-query';
import { getPendingFileCounts } from './pending-files';
import { selectVisits, type Report } from './report';

const IS_PLANNED = sql`NOT is_cancelled AND NOT is_unplanned`;

/** Aggregates over `visits` by the rule of `calculateCoverage`. */
export const COVERAGE_COUNTS = [
  sql<number>`count(*) FILTER (WHERE ${IS_PLANNED})`.as('plannedCount'),
  sql<number>`count(last_attendance_type) FILTER (WHERE ${IS_PLANNED})`.as('visitedCount'),
  sql<number>`count(last_attendance_type) FILTER (WHERE is_unplanned AND NOT is_cancelled)`.as(
    'unplannedCount',
  ),
];

export function addPercent<Counts extends Omit<Coverage, 'percent'>>(counts: Counts) {
  return { ...counts, percent: calculateCoveragePercent(counts.visitedCount, counts.plannedCount) };
}

/** Counts one row for each visit, answer value and alert, and stops reading at the limit. */
export async function isWorkbookTooLarge(report: Report): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM ${selectVisits(report, report).select('visits.id')} AS visit, LATERAL (
      SELECT 1
      UNION ALL
      SELECT 1 FROM alerts WHERE visit_id = visit.id
      UNION ALL
      SELECT generate_series(1, jsonb_array_length(jsonb_path_query_array(
        answers, 'strict $.** ? (@.type() != "object" && @.type() != "array")'
      )))
      FROM survey_responses
      WHERE visit_id = visit.id
      OFFSET 0
    ) AS workbook_row
    OFFSET ${MAX_WORKBOOK_ROW_COUNT} LIMIT 1
  `.execute(report.database);
  return rows.length > 0;
}

async function countPhotos(visitQuery: VisitQuery): Promise<number> {
  const { photoCount } = await visitQuery
    .innerJoin('mediaItems', 'mediaItems.visitId', 'visits.id')
    .select(sql<number>`count(*)`.as('photoCount'))
    .where('mediaItems.kind', '=', 'photo')
    .where('mediaItems.deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return photoCount;
}

export type ReportTotals = Omit<ReportSummary, 'isWorkbookTooLarge'>;

export async function getReportTotals(report: Report): Promise<ReportTotals> {
  const visitQuery = selectVisits(report, report);
  const visitCounts = await visitQuery
    .select(COVERAGE_COUNTS)
    .select([
      sql<number>`count(*)`.as('visitCount'),
      sql<number>`count(DISTINCT store_id) FILTER (
        WHERE last_attendance_type IS NOT NULL AND NOT is_cancelled
      )`.as('visitedStoreCount'),
    ])
    .executeTakeFirstOrThrow();
  const pendingFileCounts = await getPendingFileCounts(report.database, visitQuery);
  return {
    ...addPercent(visitCounts),
    photoCount: await countPhotos(visitQuery),
    pendingFileCount: [...pendingFileCounts.values()].reduce((total, count) => total + count, 0),
  };
}

export type ChainCoverage = Coverage & { chain: string | null };

/** The chains with the most planned visits come first. */
export async function listChainCoverage(report: Report): Promise<ChainCoverage[]> {
  const rows = await selectVisits(report, report)
    .innerJoin('stores', 'stores.id', 'visits.storeId')
    .select('stores.chain')
    .select(COVERAGE_COUNTS)
    .groupBy('stores.chain')
    .orderBy('plannedCount', 'desc')
    .orderBy('stores.chain')
    .execute();
  return rows.filter(({ plannedCount }) => plannedCount > 0).map(addPercent);
}
