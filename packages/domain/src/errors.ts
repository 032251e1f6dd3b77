/** Every error code of the HTTP API, with its status. The app translates the codes. */
const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_answers: 400,
  invalid_media: 400,
  invalid_import_file: 400,
  password_is_code: 400,
  invalid_credentials: 401,
  sign_in_code_expired: 401,
  unauthorized: 401,
  account_disabled: 403,
  forbidden: 403,
  incorrect_password: 403,
  password_change_required: 403,
  not_found: 404,
  missing_parent: 409,
  record_conflict: 409,
  edit_conflict: 409,
  store_deleted: 409,
  store_code_taken: 409,
  product_code_taken: 409,
  store_has_future_visits: 409,
  visit_started: 409,
  visit_cancelled: 409,
  recurring_assignment_ended: 409,
  limit_exceeded: 413,
  too_many_attempts: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  details?: Record<string, unknown>;
}

/** A refusal by the API: thrown by the server, and rebuilt from the response by the app. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorBody['details'];
  readonly status: number;

  constructor(
    code: ErrorCode,
    message: string,
    details?: ErrorBody['details'],
    status: number = ERROR_STATUSES[code],
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}
