import { isDeepStrictEqual } from 'node:util';
import {
  ANSWERS_FORMAT,
  ApiError,
  deriveResponseId,
  isDerivedResponseId,
  isNewerSubmission,
  MAX_INT32,
  MAX_TEXT_ANSWER_LENGTH,
  type AnswerProblems,
  type Answers,
  type SurveyResponse,
} from '@field-visit/domain';
import * as z from 'zod';
import type { Database } from '../../database/connection';
import {
  buildEnumField,
  buildIntegerField,
  buildObjectField,
  compileParser,
  timestampField,
  uuidField,
} from '../../http/protocol-fields';
import { normalizeTimestamp, requireReplay, type CaptureTable } from './capture-table';

const responseSchema = buildObjectField({
  id: uuidField,
  visitId: uuidField,
  templateId: uuidField,
  templateVersion: buildIntegerField(1, MAX_INT32),
  revision: buildIntegerField(1, MAX_INT32),
  answers: z.custom<Answers>(ANSWERS_FORMAT.isValid, ANSWERS_FORMAT.message),
  status: buildEnumField(['submitted']),
  submittedAt: timestampField,
});

type ResponseRecord = z.infer<typeof responseSchema>;

function requireNoProblems(problems: AnswerProblems): void {
  const [firstProblem] = problems;
  if (!firstProblem) return;
  const [fieldKey, problem] = firstProblem;
  const field = `answers.${fieldKey}`;
  const limit = problem === 'too_long' ? MAX_TEXT_ANSWER_LENGTH : undefined;
  const reason = limit ? `must have at most ${limit} characters` : `is invalid: ${problem}`;
  throw new ApiError('invalid_answers', `${field} ${reason}`, { field, problem, limit });
}

/** A derived id is predictable, so taking another visit's would block that visit's response. */
function requireOwnResponseId({ id, visitId, templateId }: ResponseRecord): void {
  if (isDerivedResponseId(id) && id !== deriveResponseId(visitId, templateId)) {
    const message = `id ${id} is a version 5 UUID that was not derived from this visitId and templateId`;
    throw new ApiError('forbidden', message, { field: 'id' });
  }
}

function toSubmission({ templateVersion, revision, answers, submittedAt }: SurveyResponse) {
  return { templateVersion, revision, answers, submittedAt };
}

/** Makes the newer of the two submissions current, and keeps the other. */
async function storeResubmission(transaction: Database, received: SurveyResponse): Promise<void> {
  const stored = await transaction
    .selectFrom('surveyResponses')
    .selectAll()
    .where('id', '=', received.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  requireReplay(stored, received, ['templateId']);
  if (isDeepStrictEqual(toSubmission(stored), toSubmission(received))) return;

  const isReceivedNewer = isNewerSubmission(received, stored);
  await transaction
    .insertInto('supersededSubmissions')
    .values({ responseId: stored.id, ...toSubmission(isReceivedNewer ? stored : received) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (isReceivedNewer) {
    await transaction
      .updateTable('surveyResponses')
      .set({ ...toSubmission(received), syncedAt: received.syncedAt })
      .where('id', '=', stored.id)
      .execute();
  }
}

export const surveyResponseTable: CaptureTable<SurveyResponse, ResponseRecord> = {
  name: 'survey_responses',
  parseRecord: compileParser(responseSchema),

  async buildRow(response, { receivedAt, answerValidators }) {
    const { id, visitId, templateId, templateVersion, revision, status } = response;
    requireOwnResponseId(response);
    const validateAnswers = await answerValidators.getValidator(templateId, templateVersion);
    const { answers, problems } = validateAnswers(response.answers);
    requireNoProblems(problems);
    return {
      id,
      visitId,
      templateId,
      templateVersion,
      revision,
      answers,
      status,
      submittedAt: normalizeTimestamp(response.submittedAt),
      syncedAt: receivedAt,
    };
  },

  reconcileRow(database, row) {
    return database.transaction().execute((transaction) => storeResubmission(transaction, row));
  },
};
