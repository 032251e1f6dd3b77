import { describe, expect, it } from 'vitest';
import { MAX_WEB_SURVEY_MESSAGE_LENGTH } from './limits';
import { readWebSurveyMessage } from './web-survey';

const WEB_URL = 'https://surveys.example.com/promo?store=1';

function readData(data, sourceUrl = WEB_URL) {
  return readWebSurveyMessage(WEB_URL, { data, sourceUrl });
}

function buildCompletion(answers) {
  return JSON.stringify({ type: 'survey_completed', answers });
}

describe('readWebSurveyMessage', () => {
  it('returns the answers of a completion message', () => {
    const answers = { rating: 4, tags: ['cold'], isSeen: false };

    expect(readData(buildCompletion(answers))).toEqual({ type: 'completed', answers });
  });

  it('completes with no answers when the message has none', () => {
    expect(readData(buildCompletion())).toEqual({ type: 'completed', answers: {} });
  });

  it.each(['https://surveys.example.com', 'https://SURVEYS.example.com:443/thanks'])(
    'accepts the source %s',
    (sourceUrl) => {
      expect(readData(buildCompletion(), sourceUrl).type).toBe('completed');
    },
  );

  it.each([
    'https://surveys.example.com.other.example',
    'https://surveys.example.com@other.example',
    'https://surveys.example.com:8443',
    'http://surveys.example.com',
    'about:blank',
    'null',
  ])('ignores the source %s', (sourceUrl) => {
    expect(readData(buildCompletion(), sourceUrl)).toEqual({ type: 'ignored' });
  });

  it.each(['', 'ready', 'null', '7', '{"type":"resize"}'])('ignores the data %j', (data) => {
    expect(readData(data)).toEqual({ type: 'ignored' });
  });

  it.each([
    ['text', 'yes'],
    ['an array', [1]],
    ['an object with a NUL character', { note: '\u0000' }],
    ['nested 9 levels deep', { nested: [[[[[[[[1]]]]]]]] }],
  ])('refuses answers that are %s', (_description, answers) => {
    expect(readData(buildCompletion(answers))).toEqual({
      type: 'refused',
      problem: 'invalid_answers',
    });
  });

  it.each([
    [MAX_WEB_SURVEY_MESSAGE_LENGTH, 'completed'],
    [MAX_WEB_SURVEY_MESSAGE_LENGTH + 1, 'refused'],
  ])('treats a message of %i characters as %s', (length, expectedType) => {
    expect(readData(buildCompletion().padEnd(length)).type).toBe(expectedType);
  });
});
