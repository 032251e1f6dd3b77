import {
  calculateCoveragePercent,
  MAX_WORKBOOK_ROW_COUNT,
  type Coverage,
  type ReportSummary,
} from '@field-visit/domain';
import { sql } from 'kysely';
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

/** Of the enclosing query's visit. In a native survey, only a photo answer is an array. */
export const PENDING_FILE_COUNT = sql<number>`(
  SELECT count(*)
  FROM survey_responses AS response
  JOIN survey_template_versions AS template
    ON template.template_id = response.template_id AND version = template_version,
    jsonb_path_query(
      CASE WHEN template.kind = 'native' THEN answers END,
      'strict $.* ? (@.type() == "array")[*]'
    ) AS media_id
  WHERE response.visit_id = visits.id AND NOT EXISTS (
    SELECT FROM media_items WHERE id = (media_id #>> '{}')::uuid OFFSET 0
  )
)`;

const PHOTO_COUNT = sql<number>`(
  SELECT count(*) FROM media_items
  WHERE visit_id = visits.id AND kind = 'photo' AND deleted_at IS NULL
)`;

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

export type ReportTotals = Omit<ReportSummary, 'isWorkbookTooLarge'>;

export async function getReportTotals(report: Report): Promise<ReportTotals> {
  const counts = await selectVisits(report, report)
    .select(COVERAGE_COUNTS)
    .select([
      sql<number>`count(*)`.as('visitCount'),
      sql<number>`count(DISTINCT store_id) FILTER (
        WHERE last_attendance_type IS NOT NULL AND NOT is_cancelled
      )`.as('visitedStoreCount'),
      sql<number>`coalesce(sum(${PHOTO_COUNT}), 0)::bigint`.as('photoCount'),
      sql<number>`coalesce(sum(${PENDING_FILE_COUNT}), 0)::bigint`.as('pendingFileCount'),
    ])
    .executeTakeFirstOrThrow();
  return addPercent(counts);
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
