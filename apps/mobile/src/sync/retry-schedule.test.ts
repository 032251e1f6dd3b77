import { ApiError } from '@field-visit/domain';
import { ConnectionError } from '@/api/errors';
import { calculateWaitMs, classifyError, scheduleRetry } from './retry-schedule';

const NOW = new Date('2027-01-13T10:00:00Z');
const FAILURE = { code: 'timeout', message: '' };

describe('scheduleRetry', () => {
  it.each([
    [1, 5_000],
    [2, 30_000],
    [3, 120_000],
    [4, 600_000],
    [5, Infinity],
  ])('after attempt %d waits %d ms', (attemptCount, expectedWaitMs) => {
    expect(calculateWaitMs(scheduleRetry(attemptCount, FAILURE, NOW), NOW)).toBe(expectedWaitMs);
  });

  it('is due at once when the clock has been set back', () => {
    const earlier = new Date('2027-01-13T08:00:00Z');

    expect(calculateWaitMs(scheduleRetry(1, FAILURE, NOW), earlier)).toBe(0);
  });
});

describe('classifyError', () => {
  it.each([
    ['invalid_request', 400, 'rejected'],
    ['forbidden', 403, 'rejected'],
    ['invalid_request', 408, 'retryable'],
    ['missing_parent', 409, 'retryable'],
    ['invalid_request', 429, 'retryable'],
    ['internal_error', 500, 'retryable'],
  ])('treats %s with status %d as %s', (code, status, expectedType) => {
    expect(classifyError(new ApiError(code, '', undefined, status)).type).toBe(expectedType);
  });

  it("never rejects on a body that is not the API's", () => {
    expect(classifyError(new ConnectionError('proxy_limit', '')).type).toBe('retryable');
  });
});
