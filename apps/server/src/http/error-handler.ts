import { ApiError } from '@field-visit/domain';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import { findOutageError } from './outages';

function findClientErrorStatus(error: Error): number | undefined {
  const status = 'statusCode' in error ? Number(error.statusCode) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

/** Maps any thrown value to the API's error catalog. An unexpected error is logged, not exposed. */
export function toApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return toApiError(new Error(String(error)), logger);

  const status = findClientErrorStatus(error);
  if (status) return new ApiError('invalid_request', error.message, undefined, status);

  const apiError =
    findOutageError(error) ??
    new ApiError('internal_error', 'The server could not complete the request');
  logger.error(error, apiError.message);
  return apiError;
}

function isBodyTooLarge(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'FST_ERR_CTP_BODY_TOO_LARGE';
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const limit = request.routeOptions.bodyLimit;
  const apiError = isBodyTooLarge(error)
    ? new ApiError('limit_exceeded', `body must have at most ${limit} bytes`, { limit })
    : toApiError(error, request.log);
  const retryAfterS = apiError.details?.retryAfterS;
  if (retryAfterS !== undefined) void reply.header('retry-after', retryAfterS);
  // Discards the rest of a refused upload. A client that cannot finish sending reads no response.
  request.raw.unpipe().resume();
  // A media route sets a long cache lifetime before it opens the file.
  void reply.header('cache-control', 'no-store');
  void reply.status(apiError.status).type('application/json').send(apiError.toBody());
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.url}`);
}
