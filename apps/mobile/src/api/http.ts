import { ApiError, type ErrorBody } from '@field-visit/domain';
import type { Services } from '@/services/services';
import { ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export type Endpoint = Pick<Services, 'apiUrl' | 'fetch'>;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: unknown;
  /** A field of the successful JSON body, to tell it from a captive portal's. Omit for a 204. */
  expectedField?: string;
}

export interface ApiResponse<Body> {
  status: number;
  etag: string | null;
  /** Undefined for status 204 and 304. */
  body: Body;
}

function parseJsonObject(text: string): Record<string, unknown> {
  try {
    return { ...(JSON.parse(text) as object) };
  } catch {
    return {};
  }
}

function isErrorBody(body: object): body is ErrorBody {
  const { code, message } = body as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}

/** Returns the API's successful body. Throws its `ApiError`, or a `ConnectionError` otherwise. */
export function parseResponseBody<Body>(
  status: number,
  text: string,
  expectedField?: string,
): Body {
  if (status === (expectedField === undefined ? 204 : 304)) return undefined as Body;
  const body = parseJsonObject(text);
  if (status === 200 && expectedField !== undefined && expectedField in body) return body as Body;
  if (status >= 400 && isErrorBody(body)) {
    throw new ApiError(body.code, body.message, body.details, status);
  }
  throw new ConnectionError(
    status === 413 ? 'proxy_limit' : 'unexpected_response',
    `Expected the API's JSON, received status ${status} with another body`,
  );
}

/** `signal.aborted` is tested because Expo's `fetch` reports an abort as an ordinary error. */
export function toConnectionError(error: unknown, signal: AbortSignal): ConnectionError {
  return new ConnectionError(signal.aborted ? 'timeout' : 'unreachable', String(error));
}

export async function sendRequest<Body>(
  { apiUrl, fetch }: Endpoint,
  path: string,
  { method = 'GET', headers, body, expectedField }: RequestOptions,
): Promise<ApiResponse<Body>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let response: Response;
  let text: string;
  try {
    response = await fetch(apiUrl + path, {
      method,
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: controller.signal,
    });
    text = await response.text();
  } catch (error) {
    throw toConnectionError(error, controller.signal);
  } finally {
    clearTimeout(timer);
  }
  return {
    status: response.status,
    etag: response.headers.get('etag'),
    body: parseResponseBody(response.status, text, expectedField),
  };
}
