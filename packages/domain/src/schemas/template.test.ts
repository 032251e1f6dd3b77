import { describe, expect, it } from 'vitest';
import { buildQuestion, buildQuestionProduct, buildTemplate } from '../../test/builders';
import { surveyTemplateSchema } from './template';
import { listFieldProblems, parseInput } from './validation';

describe('surveyTemplateSchema', () => {
  it.each([
    [{ type: 'number', min: 5, max: 4 }, 'questions[0].max must not be below min, received 4'],
    [{ type: 'number', min: 1, zeroSalesFlag: true }, 'questions[0].zeroSalesFlag requires'],
    [{ type: 'choice', options: ['Aisle', 'Aisle'] }, 'questions[0].options must have at least'],
    [{ label: ' ' }, 'questions[0].label must not be blank'],
  ])('refuses a question with %o', (fields, expectedMessage) => {
    const template = buildTemplate({ questions: [buildQuestion(fields)] });

    expect(() => parseInput(surveyTemplateSchema, template)).toThrow(expectedMessage);
  });

  it.each([
    ['https://surveys.example/promo', true],
    ['http://localhost:3000/survey', true],
    ['http://surveys.example/promo', false],
    ['javascript:alert(1)', false],
  ])('for the webUrl %s gives isValid=%s', (webUrl, expected) => {
    const template = buildTemplate({ kind: 'web', webUrl, questions: [] });

    expect(surveyTemplateSchema.isValidSync(template, { strict: true })).toBe(expected);
  });
});

function listRules(questions) {
  const problems = listFieldProblems(surveyTemplateSchema, buildTemplate({ questions }));
  return problems.map(({ field, rule }) => `${field} ${rule}`);
}

describe("a question's products", () => {
  const product = buildQuestionProduct();
  const buildProducts = (length) => Array.from({ length }, () => buildQuestionProduct());

  it.each(['price', 'number', 'yesno'])('are accepted on a %s question', (type) => {
    expect(listRules([buildQuestion({ type, products: buildProducts(500) })])).toEqual([]);
  });

  it.each([
    ['productType', { type: 'text', products: [product] }],
    ['hasProducts', { products: [] }],
    ['distinctProducts', { products: [product, product] }],
    ['maxItems', { products: buildProducts(501) }],
  ])('are refused by the rule %s', (rule, fields) => {
    expect(listRules([buildQuestion(fields)])).toEqual([`questions[0].products ${rule}`]);
  });
});

describe("a question's condition", () => {
  const buildSource = (fields) => buildQuestion({ id: 'source', type: 'yesno', ...fields });
  const buildDependent = (answer) => buildQuestion({ condition: { questionId: 'source', answer } });
  const choiceFields = { type: 'choice', options: ['Aisle', 'End cap'] };

  it.each([
    [{}, false],
    [choiceFields, 'Aisle'],
  ])('may name an earlier question with %o and the answer %s', (fields, answer) => {
    expect(listRules([buildSource(fields), buildDependent(answer)])).toEqual([]);
  });

  it.each([
    ['conditionSource', { id: 'other' }, true],
    ['conditionSource', { type: 'text' }, 'Aisle'],
    ['conditionSource', { products: [buildQuestionProduct()] }, true],
    ['conditionAnswer', {}, 'Aisle'],
    ['conditionAnswer', choiceFields, 'Checkout'],
  ])('is refused by the rule %s for a source with %o', (rule, fields, answer) => {
    expect(listRules([buildSource(fields), buildDependent(answer)])).toEqual([
      `questions[1].condition ${rule}`,
    ]);
  });

  it('may not name a later question', () => {
    expect(listRules([buildDependent(true), buildSource()])).toEqual([
      'questions[0].condition conditionSource',
    ]);
  });

  it('reports malformed options of its source without throwing', () => {
    const source = buildSource({ type: 'choice', options: 7 });

    expect(listRules([source, buildDependent('Aisle')])).toContain(
      'questions[0].options typeError',
    );
  });
});
