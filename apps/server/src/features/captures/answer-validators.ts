import {
  ApiError,
  createAnswerValidator,
  omitHiddenAnswers,
  type AnswerProblems,
  type Answers,
  type Question,
} from '@field-visit/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { findTemplateVersion } from '../templates/queries';

const MAX_CACHED_VERSION_COUNT = 200;

/** Returns the answers to store, and the problems that prevent storing them. */
type AnswerValidator = (answers: Answers) => { answers: Answers; problems: AnswerProblems };

export interface AnswerValidatorCache {
  getValidator: (templateId: string, version: number) => Promise<AnswerValidator>;
}

/** A web survey's page defines its own questions, so any answers are valid. */
const acceptAnyAnswers: AnswerValidator = (answers) => ({ answers, problems: new Map() });

function createNativeValidator(questions: Question[]): AnswerValidator {
  const listProblems = createAnswerValidator(questions);
  return (answers) => ({
    answers: omitHiddenAnswers(questions, answers),
    problems: listProblems(answers),
  });
}

/** Template versions are immutable, so a cached validator is never stale. */
export function createAnswerValidatorCache(database: Database): AnswerValidatorCache {
  const validators = new LRUCache<string, AnswerValidator>({ max: MAX_CACHED_VERSION_COUNT });

  async function loadValidator(templateId: string, version: number): Promise<AnswerValidator> {
    const template = await findTemplateVersion(database, templateId, version);
    if (!template) {
      const message = `templateId ${templateId} has no templateVersion ${version}`;
      throw new ApiError('invalid_request', message, { field: 'templateVersion' });
    }
    return template.kind === 'web' ? acceptAnyAnswers : createNativeValidator(template.questions);
  }

  return {
    async getValidator(templateId, version) {
      const key = `${templateId}/${version}`;
      const validator = validators.get(key) ?? (await loadValidator(templateId, version));
      validators.set(key, validator);
      return validator;
    },
  };
}
