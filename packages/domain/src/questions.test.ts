import { describe, expect, it } from 'vitest';
import { buildQuestion, buildQuestionProduct } from '../test/builders';
import { createAnswerValidator } from './answers';
import { parseDraft, toDraftValues } from './drafts';
import { listVisibleQuestions } from './questions';

describe('a conditional question', () => {
  const questions = [
    buildQuestion({ id: 'isSetUp', type: 'yesno' }),
    buildQuestion({
      id: 'reason',
      type: 'choice',
      options: ['No stock', 'Other'],
      condition: { questionId: 'isSetUp', answer: false },
    }),
    buildQuestion({
      id: 'notes',
      type: 'text',
      condition: { questionId: 'reason', answer: 'Other' },
    }),
  ];

  it.each([
    [{}, ['isSetUp']],
    [{ isSetUp: true }, ['isSetUp']],
    [{ isSetUp: false, reason: 'No stock' }, ['isSetUp', 'reason']],
    [{ isSetUp: false, reason: 'Other' }, ['isSetUp', 'reason', 'notes']],
    [{ isSetUp: true, reason: 'Other' }, ['isSetUp']],
  ])('for the answers %o leaves %o visible', (answers, expectedIds) => {
    expect(listVisibleQuestions(questions, answers).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('is required while visible', () => {
    const problems = createAnswerValidator(questions)({ isSetUp: false });

    expect([...problems]).toEqual([['reason', 'required']]);
  });

  it('is neither required nor submitted while hidden', () => {
    const values = { isSetUp: true, reason: 'Other' };

    expect(parseDraft({ questions, values, mediaItems: [] })).toEqual({
      answers: { isSetUp: true },
      problems: new Map(),
    });
  });
});

describe('a per-product question', () => {
  const products = [buildQuestionProduct(), buildQuestionProduct()];
  const [firstId, secondId] = products.map(({ id }) => id);

  function parseValues(firstValue, secondValue, fields = {}) {
    const values = { [`price.${firstId}`]: firstValue, [`price.${secondId}`]: secondValue };
    const questions = [buildQuestion({ products, ...fields })];
    return parseDraft({ questions, values, mediaItems: [] });
  }

  it('keeps 0 and "not on shelf" as distinct answers', () => {
    expect(parseValues('0', 'not_on_shelf')).toEqual({
      answers: { price: { [firstId]: 0, [secondId]: 'not_on_shelf' } },
      problems: new Map(),
    });
  });

  it('requires every product when it is required', () => {
    expect([...parseValues('12,50', '').problems]).toEqual([[`price.${secondId}`, 'required']]);
  });

  it('omits a blank product when it is optional', () => {
    expect(parseValues('12,50', '', { required: false })).toEqual({
      answers: { price: { [firstId]: 12.5 } },
      problems: new Map(),
    });
  });

  it("applies the question's rules to each product", () => {
    expect([...parseValues('1.250', '101', { max: 100 }).problems.values()]).toEqual([
      'ambiguous_number',
      'above_maximum',
    ]);
  });

  it.each([
    [12.5, ['price', 'wrong_type']],
    [[12.5], ['price', 'wrong_type']],
    [{ [firstId]: '12.5' }, [`price.${firstId}`, 'wrong_type']],
    [{ other: 12.5 }, ['price.other', 'unknown_product']],
  ])('refuses the answer %o', (answer, expectedProblem) => {
    const validateAnswers = createAnswerValidator([buildQuestion({ products, required: false })]);

    expect([...validateAnswers({ price: answer })]).toEqual([expectedProblem]);
  });

  it('converts a submitted answer back to draft values', () => {
    const answers = { price: { [firstId]: 12.5, [secondId]: 'not_on_shelf' } };

    expect(toDraftValues([buildQuestion({ products })], answers)).toEqual({
      [`price.${firstId}`]: '12.50',
      [`price.${secondId}`]: 'not_on_shelf',
    });
  });
});
