import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { VisitQuery } from '../visits/visit-query';

/**
 * By visit id, how many files the answers name that the server has not received. A visit with none
 * has no key. In a native survey, only a photo answer is an array.
 */
export async function getPendingFileCounts(
  database: Database,
  visitQuery: VisitQuery,
): Promise<Map<string, number>> {
  const { rows } = await sql<{ visitId: string; fileCount: number }>`
    SELECT visit_id, count(*) AS file_count
    FROM (
      SELECT visit_id,
        (jsonb_path_query(answers, 'strict $.* ? (@.type() == "array")[*]') #>> '{}')::uuid AS media_id
      FROM ${visitQuery.select('visits.id')} AS visit
      JOIN survey_responses AS response ON response.visit_id = visit.id
      JOIN survey_template_versions AS template
        ON template.template_id = response.template_id AND version = template_version
      WHERE template.kind = 'native'
    ) AS named_file
    WHERE NOT EXISTS (SELECT FROM media_items WHERE id = media_id)
    GROUP BY visit_id
  `.execute(database);
  return new Map(rows.map(({ visitId, fileCount }) => [visitId, fileCount]));
}
