import { ApiError } from '@field-visit/domain';
import { ConnectionError } from '@/api/errors';
import type { Delivery, Failure } from './local-state';

const BACKOFF_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const RETRYABLE_CLIENT_STATUSES = [408, 429];

export interface FailedOutcome {
  type: 'retryable' | 'rejected';
  failure: Failure;
}

export const INITIAL_DELIVERY: Delivery = {
  state: 'queued',
  attemptCount: 0,
  nextAttemptAtMs: 0,
  failure: null,
};

export function scheduleRetry(attemptCount: number, failure: Failure, now: Date): Delivery {
  const delayMs = BACKOFF_DELAYS_MS[attemptCount - 1];
  if (delayMs === undefined) return { state: 'exhausted', attemptCount, failure };
  return { state: 'queued', attemptCount, nextAttemptAtMs: now.getTime() + delayMs, failure };
}

/** 0 when the entry is due, and Infinity when no attempt is scheduled. */
export function calculateWaitMs(delivery: Delivery, now: Date): number {
  if (delivery.state !== 'queued') return Infinity;
  const waitMs = delivery.nextAttemptAtMs - now.getTime();
  // A wait beyond the scheduled delay means that the clock was set back.
  const scheduledDelayMs = BACKOFF_DELAYS_MS[delivery.attemptCount - 1] ?? 0;
  return waitMs > scheduledDelayMs ? 0 : Math.max(0, waitMs);
}

/** Only the API's own 4xx rejects an entry. Anything else may succeed later. */
export function classifyError(error: unknown): FailedOutcome {
  if (error instanceof ApiError) {
    const isRetryable =
      error.status >= 500 ||
      RETRYABLE_CLIENT_STATUSES.includes(error.status) ||
      error.code === 'missing_parent';
    return { type: isRetryable ? 'retryable' : 'rejected', failure: error.toBody() };
  }
  const code = error instanceof ConnectionError ? error.code : 'internal_error';
  return { type: 'retryable', failure: { code, message: String(error) } };
}
