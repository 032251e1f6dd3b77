import { ApiError } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { ConnectionError, SessionError } from '@/api/errors';
import type { Failure } from '@/sync/local-state';

/** Words an error code for the user. A code from a newer server gets the general wording. */
export function describeFailure(t: TFunction, { code }: Pick<Failure, 'code'>): string {
  return t([`failure.${code}`, 'failure.invalid_request']);
}

export function describeRequestError(t: TFunction, error: Error): string {
  if (error instanceof ApiError || error instanceof ConnectionError)
    return describeFailure(t, error);
  return describeFailure(t, {
    code: error instanceof SessionError ? 'unauthorized' : 'internal_error',
  });
}
