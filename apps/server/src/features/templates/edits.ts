import { isDeepStrictEqual } from 'node:util';
import {
  normalizeQuestion,
  parseInput,
  surveyTemplateSchema,
  type SurveyTemplate,
} from '@field-visit/domain';
import { requireSupervisor } from '../../authorization/access-rules';
import type { Database } from '../../database/connection';
import { toJsonb } from '../../database/expressions';
import type { EditHandler } from '../edits/edit-handler';
import { applyPlanEdit } from '../edits/plan-edits';
import { selectLatestTemplates } from './queries';

type TemplateContent = Pick<SurveyTemplate, 'title' | 'kind' | 'webUrl' | 'questions'>;

interface TemplateEdit {
  id: string;
  archived: boolean;
  content: TemplateContent;
}

function parseTemplateEdit(record: unknown): TemplateEdit {
  const template = parseInput(surveyTemplateSchema, record);
  const isWeb = template.kind === 'web';
  return {
    id: template.id,
    archived: template.archived ?? false,
    content: {
      title: template.title.trim(),
      kind: template.kind,
      webUrl: isWeb ? (template.webUrl ?? null) : null,
      questions: isWeb ? [] : (template.questions ?? []).map(normalizeQuestion),
    },
  };
}

/** Changed content becomes a new version. Archiving and restoring do not. */
async function writeTemplate(
  transaction: Database,
  { id, archived, content }: TemplateEdit,
  stored: SurveyTemplate | undefined,
) {
  const isContentChanged = !stored || !isDeepStrictEqual(stored, { ...stored, ...content });
  const latestVersion = (stored?.version ?? 0) + (isContentChanged ? 1 : 0);
  const template = await transaction
    .insertInto('surveyTemplates')
    .values({ id, latestVersion, archived })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ latestVersion, archived }))
    .returning('updatedAt')
    .executeTakeFirstOrThrow();
  if (isContentChanged) {
    const questions = toJsonb(content.questions);
    await transaction
      .insertInto('surveyTemplateVersions')
      .values({ ...content, templateId: id, version: latestVersion, questions })
      .execute();
  }
  return template;
}

export const upsertTemplate: EditHandler = async (context, entry) => {
  const { transaction, actor } = context;
  requireSupervisor(actor);
  const edit = parseTemplateEdit(entry.record);
  await applyPlanEdit(context, entry, {
    recordId: edit.id,
    load: () => selectLatestTemplates(transaction).where('id', '=', edit.id).executeTakeFirst(),
    write: (stored) => writeTemplate(transaction, edit, stored),
  });
};
