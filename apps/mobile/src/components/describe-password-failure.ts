import type { ApiError } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { describeFailure } from './describe-failure';

/** Words the refusal of a password. The rate limit's says how long to wait. */
export function describePasswordFailure(t: TFunction, error: ApiError): string {
  const retryAfterS = error.details?.retryAfterS;
  return typeof retryAfterS === 'number'
    ? t('signIn.tooManyAttempts', { count: Math.ceil(retryAfterS / 60) })
    : describeFailure(t, error);
}
