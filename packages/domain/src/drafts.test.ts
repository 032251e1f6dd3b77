import { describe, expect, it } from 'vitest';
import { buildMediaItem, buildQuestion } from '../test/builders';
import { parseDraft, toDraftValues } from './drafts';

function parseValue(questionFields, value, mediaItems = []) {
  const question = buildQuestion(questionFields);
  const values = value === undefined ? {} : { [question.id]: value };
  const { answers, problems } = parseDraft({ questions: [question], values, mediaItems });
  return problems.get(question.id) ?? answers[question.id];
}

describe('parseDraft', () => {
  it.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['19.99', 19.99],
    ['12,', 12],
    [' 0 ', 0],
    ['', 'required'],
    ['1.250', 'ambiguous_number'],
    ['1,250.50', 'ambiguous_number'],
    ['0.125', 'too_many_decimals'],
    ['-1', 'below_minimum'],
    ['1e3', 'not_a_number'],
  ])('reads the price "%s" as %s', (text, expected) => {
    expect(parseValue({ type: 'price' }, text)).toBe(expected);
  });

  it.each([
    ['4', 'below_minimum'],
    ['5', 5],
    ['10', 10],
    ['11', 'above_maximum'],
  ])('reads "%s" for a number from 5 to 10 as %s', (text, expected) => {
    expect(parseValue({ type: 'number', min: 5, max: 10 }, text)).toBe(expected);
  });

  it('accepts "no" as the answer to a required question', () => {
    expect(parseValue({ type: 'yesno' }, false)).toBe(false);
  });

  it('leaves a blank optional answer out', () => {
    expect(parseValue({ type: 'number', required: false }, ' ')).toBeUndefined();
  });

  it('refuses an option that the question does not have', () => {
    expect(parseValue({ type: 'choice', options: ['A', 'B'] }, 'C')).toBe('unknown_option');
  });

  it('refuses text above 5,000 characters', () => {
    expect(parseValue({ type: 'text' }, 'a'.repeat(5001))).toBe('too_long');
  });

  it('requires a media item for a required photo question', () => {
    expect(parseValue({ type: 'photo' }, undefined)).toBe('required');
  });

  it('answers a photo question with the ids of its own media items', () => {
    const photo = buildMediaItem({ questionId: 'shelf' });
    const mediaItems = [photo, buildMediaItem({ questionId: 'entrance' })];

    expect(parseValue({ id: 'shelf', type: 'photo' }, undefined, mediaItems)).toEqual([photo.id]);
  });

  it('does not mistake an inherited property for an answer', () => {
    expect(parseValue({ id: 'constructor', type: 'text' }, undefined)).toBe('required');
  });
});

describe('toDraftValues', () => {
  it.each([0, 36, -2.5, 1.255])('gives text that parses back to %d', (answer) => {
    const question = buildQuestion({ id: 'weight', type: 'number' });

    const { weight } = toDraftValues([question], { weight: answer });

    expect(parseValue(question, weight)).toBe(answer);
  });
});
