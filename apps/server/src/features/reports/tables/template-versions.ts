import type { SurveyResponse, SurveyTemplate } from '@field-visit/domain';
import type { Database } from '../../../database/connection';
import { findTemplateVersion } from '../../templates/queries';

type VersionKey = Pick<SurveyResponse, 'templateId' | 'templateVersion'>;

/** Returns a function that gets the version a response was answered against, reading each once. */
export function createTemplateLoader(database: Database) {
  const templates = new Map<string, SurveyTemplate>();
  return async ({ templateId, templateVersion }: VersionKey): Promise<SurveyTemplate> => {
    const key = `${templateId}/${templateVersion}`;
    const template =
      templates.get(key) ?? (await findTemplateVersion(database, templateId, templateVersion));
    if (!template) throw new Error(`templateId ${templateId} has no version ${templateVersion}`);
    templates.set(key, template);
    return template;
  };
}
