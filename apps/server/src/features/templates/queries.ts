import { listDistinct, type SurveyResponse, type SurveyTemplate } from '@field-visit/domain';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import { anyOf } from '../../database/expressions';

function selectTemplateVersions(database: Database) {
  return database
    .selectFrom('surveyTemplates')
    .innerJoin('surveyTemplateVersions', 'templateId', 'id')
    .select(['id', 'version', 'title', 'kind', 'webUrl', 'questions', 'archived', 'updatedAt']);
}

export function selectLatestTemplates(database: Database) {
  return selectTemplateVersions(database).whereRef('version', '=', 'latestVersion');
}

export function findTemplateVersion(
  database: Database,
  templateId: string,
  version: number,
): Promise<SurveyTemplate | undefined> {
  return selectTemplateVersions(database)
    .where('id', '=', templateId)
    .where('version', '=', version)
    .executeTakeFirst();
}

/**
 * The latest version of each assigned template, and every version that a response uses. `/sync`
 * accepts a response to any template, because a visit's templates can change while its phone is
 * offline. So a response alone does not let a promoter read its template.
 */
export function listReadableTemplates(
  database: Database,
  actor: Actor,
  visits: readonly { templateIds: string[] }[],
  responses: readonly SurveyResponse[],
): Promise<SurveyTemplate[]> {
  const assignedIds = listDistinct(visits.flatMap((visit) => visit.templateIds));
  const readableResponseIds = responses
    .filter(({ templateId }) => actor.role === 'supervisor' || assignedIds.includes(templateId))
    .map(({ id }) => id);
  const usedVersions = database
    .selectFrom('surveyResponses')
    .select(['templateId', 'templateVersion'])
    .where('surveyResponses.id', '=', anyOf(readableResponseIds))
    .$asTuple('templateId', 'templateVersion');
  return selectLatestTemplates(database)
    .where('id', '=', anyOf(assignedIds))
    .union(
      selectTemplateVersions(database).where((where) =>
        where(where.refTuple('id', 'version'), 'in', usedVersions),
      ),
    )
    .orderBy('id')
    .orderBy('version')
    .execute();
}
