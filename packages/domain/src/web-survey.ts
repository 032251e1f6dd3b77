import type { Answers } from './entities';
import { MAX_WEB_SURVEY_MESSAGE_LENGTH } from './limits';
import { ANSWERS_FORMAT } from './schemas/formats';

const COMPLETION_TYPE = 'survey_completed';

export interface WebMessage {
  data: string;
  /** The address, or the origin, of the frame that posted the message. */
  sourceUrl: string;
}

export type WebSurveyProblem = 'too_large' | 'invalid_answers';

type WebSurveyResult =
  | { type: 'ignored' }
  | { type: 'refused'; problem: WebSurveyProblem }
  | { type: 'completed'; answers: Answers };

/** False if either URL is malformed or has an opaque origin, as `about:` and `data:` URLs do. */
export function isSameOrigin(firstUrl: string, secondUrl: string): boolean {
  try {
    const { origin } = new URL(firstUrl);
    return origin !== 'null' && origin === new URL(secondUrl).origin;
  } catch {
    return false;
  }
}

function isAnswers(value: unknown): value is Answers {
  return ANSWERS_FORMAT.isValid(value);
}

function parseMessage(data: string): { type?: unknown; answers?: unknown } | null {
  try {
    return JSON.parse(data) as object | null;
  } catch {
    return null;
  }
}

/** Any frame of a page can post anything, so whatever is not a completion message is ignored. */
export function readWebSurveyMessage(webUrl: string, message: WebMessage): WebSurveyResult {
  if (!isSameOrigin(message.sourceUrl, webUrl)) return { type: 'ignored' };
  if (message.data.length > MAX_WEB_SURVEY_MESSAGE_LENGTH) {
    return { type: 'refused', problem: 'too_large' };
  }
  const body = parseMessage(message.data);
  if (body?.type !== COMPLETION_TYPE) return { type: 'ignored' };
  const answers = body.answers ?? {};
  return isAnswers(answers)
    ? { type: 'completed', answers }
    : { type: 'refused', problem: 'invalid_answers' };
}

/** A web survey's JSON as one `[path, value]` pair for each scalar. */
export function flattenWebAnswers(value: unknown, path: string[] = []): [string[], unknown][] {
  if (typeof value !== 'object' || value === null) return [[path, value]];
  return Object.entries(value).flatMap(([key, child], index) =>
    flattenWebAnswers(child, [...path, Array.isArray(value) ? String(index + 1) : key]),
  );
}
