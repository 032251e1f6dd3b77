import {
  findAnswer,
  findProductAnswer,
  isUnusualPrice,
  NOT_ON_SHELF,
  parseTypedNumber,
  type DraftValue,
  type ProductAnswer,
} from '@field-visit/domain';
import { isProductRow, listFormRows, type ProductRow } from './form-rows';
import { selectVisibleQuestions, type FormState } from './form-store';

/** Ignores an answer from a template version in which the question had another type. */
export function findPreviousValue(
  { previousAnswers }: FormState,
  { question, product }: ProductRow,
): ProductAnswer | undefined {
  const answer = findProductAnswer(previousAnswers, question.id, product.id);
  const expectedType = question.type === 'yesno' ? 'boolean' : 'number';
  return answer === NOT_ON_SHELF || typeof answer === expectedType ? answer : undefined;
}

export interface ValueChange {
  current: number;
  previous: number;
  isUnusualPrice: boolean;
}

/** Undefined unless both values are numbers, and they differ. */
export function findValueChange(
  { question }: ProductRow,
  value: DraftValue | undefined,
  previous: ProductAnswer | undefined,
): ValueChange | undefined {
  if (typeof value !== 'string' || typeof previous !== 'number') return undefined;
  const parsedNumber = parseTypedNumber(value);
  if (!('value' in parsedNumber) || parsedNumber.value === previous) return undefined;
  const current = parsedNumber.value;
  return {
    current,
    previous,
    isUnusualPrice: question.type === 'price' && isUnusualPrice(current, previous),
  };
}

export type UnusualPrice = ProductRow & ValueChange;

export function listUnusualPrices(state: FormState): UnusualPrice[] {
  return listFormRows(selectVisibleQuestions(state))
    .filter(isProductRow)
    .flatMap((row) => {
      const value = findAnswer(state.values, row.key);
      const change = findValueChange(row, value, findPreviousValue(state, row));
      return change?.isUnusualPrice ? { ...row, ...change } : [];
    });
}
