import {
  groupBy,
  usesPreviousAnswers,
  type PreviousAnswers,
  type PreviousAnswersTarget,
  type Question,
  type SurveyResponse,
  type SurveyTemplate,
  type Visit,
} from '@field-visit/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { anyOf, toJsonb } from '../../database/expressions';
import { listMediaItems } from '../media/queries';

interface PreviousAnswersScope {
  visits: readonly Visit[];
  /** The template versions that `visits` use. */
  templates: readonly SurveyTemplate[];
  /** The responses of `visits`. */
  responses: readonly SurveyResponse[];
}

function listTargets(
  { visits, responses }: PreviousAnswersScope,
  templateIds: string[],
): PreviousAnswersTarget[] {
  const responsesByVisit = groupBy(responses, (response) => response.visitId);
  return visits.flatMap(({ id: visitId, storeId, planDate, templateIds: assignedIds }) =>
    templateIds.flatMap((templateId) => {
      const response = responsesByVisit.get(visitId)?.find((own) => own.templateId === templateId);
      if (!response && !assignedIds.includes(templateId)) return [];
      return { visitId, storeId, templateId, planDate, submittedAt: response?.submittedAt };
    }),
  );
}

/** Applies the order of `findPreviousAnswers`. Each target is one backward scan of an index. */
async function listPreviousResponseIds(database: Database, targets: PreviousAnswersTarget[]) {
  const { rows } = await sql<{ id: string }>`
    SELECT DISTINCT previous.id
    FROM jsonb_to_recordset(${toJsonb(targets)}) AS target (
      "visitId" uuid, "storeId" uuid, "templateId" uuid, "planDate" date, "submittedAt" timestamptz
    )
    CROSS JOIN LATERAL (
      SELECT response.id
      FROM visits
      JOIN survey_responses AS response ON response.visit_id = visits.id
      WHERE visits.store_id = target."storeId"
        AND visits.plan_date <= target."planDate"
        AND visits.id <> target."visitId"
        AND target."templateId" = ANY (visits.template_ids)
        AND response.template_id = target."templateId"
        AND (
          visits.plan_date < target."planDate"
          OR response.submitted_at < coalesce(target."submittedAt", 'infinity')
        )
      ORDER BY visits.plan_date DESC, response.submitted_at DESC, response.id
      LIMIT 1
    ) AS previous
  `.execute(database);
  return rows.map(({ id }) => id);
}

/**
 * The previous response of each template of each visit, listed once however many visits follow it.
 * It may be another team's, so it keeps only the per-product answers and one photo per question.
 */
export async function listPreviousAnswers(
  database: Database,
  scope: PreviousAnswersScope,
): Promise<PreviousAnswers[]> {
  const questionsByTemplate = new Map<string, Question[]>();
  for (const [templateId, versions] of groupBy(scope.templates, ({ id }) => id)) {
    const questions = versions.flatMap((version) => version.questions).filter(usesPreviousAnswers);
    if (questions.length > 0) questionsByTemplate.set(templateId, questions);
  }
  const targets = listTargets(scope, [...questionsByTemplate.keys()]);
  if (targets.length === 0) return [];

  const rows = await database
    .selectFrom('surveyResponses')
    .innerJoin('visits', 'visits.id', 'visitId')
    .select('surveyResponses.id')
    .select(['visitId', 'storeId', 'templateId', 'planDate', 'submittedAt', 'answers'])
    .where('surveyResponses.id', '=', anyOf(await listPreviousResponseIds(database, targets)))
    .orderBy('surveyResponses.id')
    .execute();
  const mediaItems = await listMediaItems(
    database,
    rows.map((row) => row.visitId),
  );
  const mediaItemsByResponse = groupBy(mediaItems, (item) => item.responseId);

  return rows.map(({ id: responseId, answers, ...fields }) => {
    const previous: PreviousAnswers = { ...fields, answers: {}, photoIds: {} };
    const photos = (mediaItemsByResponse.get(responseId) ?? []).filter(
      (item) => item.kind === 'photo' && item.visitId === fields.visitId,
    );
    for (const { id, products } of questionsByTemplate.get(fields.templateId) ?? []) {
      if (!Object.hasOwn(answers, id)) continue;
      const photo = photos.find((item) => item.questionId === id);
      if (products) previous.answers[id] = answers[id];
      else if (photo) previous.photoIds[id] = photo.id;
    }
    return previous;
  });
}
