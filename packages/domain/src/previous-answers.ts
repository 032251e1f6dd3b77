import type { Answers, CalendarDate, Question, Timestamp } from './entities';

const MAX_USUAL_PRICE_CHANGE = 0.5;

/** What an earlier visit to a store answered to a template, whoever made that visit. */
export interface PreviousAnswers {
  visitId: string;
  storeId: string;
  templateId: string;
  planDate: CalendarDate;
  submittedAt: Timestamp;
  /** The per-product questions only. Read it with `findProductAnswer`. */
  answers: Answers;
  /** The media id of each photo question's first photo, by question id. */
  photoIds: Record<string, string>;
}

/** One template at one visit. `submittedAt` is undefined until it is answered there. */
export interface PreviousAnswersTarget extends Pick<
  PreviousAnswers,
  'visitId' | 'storeId' | 'templateId' | 'planDate'
> {
  submittedAt: Timestamp | undefined;
}

export function usesPreviousAnswers({ type, products }: Question): boolean {
  return type === 'photo' || !!products;
}

function compareSubmissions(
  first: PreviousAnswers,
  second: Pick<PreviousAnswersTarget, 'planDate' | 'submittedAt'>,
): number {
  if (first.planDate !== second.planDate) return first.planDate < second.planDate ? -1 : 1;
  if (second.submittedAt === undefined) return -1;
  return Date.parse(first.submittedAt) - Date.parse(second.submittedAt);
}

/** The latest of `candidates` before `target`, by plan date and then by submission time. */
export function findPreviousAnswers(
  candidates: readonly PreviousAnswers[],
  target: PreviousAnswersTarget,
): PreviousAnswers | undefined {
  return candidates
    .filter(
      (candidate) =>
        candidate.storeId === target.storeId &&
        candidate.templateId === target.templateId &&
        candidate.visitId !== target.visitId &&
        compareSubmissions(candidate, target) < 0,
    )
    .sort(compareSubmissions)
    .at(-1);
}

/** Whether `price` is more than 50% away from `previousPrice`. Compares whole cents. */
export function isUnusualPrice(price: number, previousPrice: number): boolean {
  const previousCents = Math.round(previousPrice * 100);
  const changeCents = Math.abs(Math.round(price * 100) - previousCents);
  return changeCents > previousCents * MAX_USUAL_PRICE_CHANGE;
}
