import { describe, expect, it } from 'vitest';
import { buildQuestion, buildTemplate } from '../../test/builders';
import { surveyTemplateSchema } from './template';
import { parseInput } from './validation';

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
