export type ConnectionProblem = 'unreachable' | 'timeout' | 'unexpected_response' | 'proxy_limit';

/** The API did not answer, or something other than the API did. */
export class ConnectionError extends Error {
  readonly code: ConnectionProblem;

  constructor(code: ConnectionProblem, message: string) {
    super(message);
    this.name = 'ConnectionError';
    this.code = code;
  }
}

/** The user has no usable access token right now, so requests wait. */
export class SessionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'SessionError';
  }
}
