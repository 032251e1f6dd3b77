import { ApiError } from '@field-visit/domain';

const STORAGE_FULL_CODE_PATTERN = /^(ENOSPC|EDQUOT|EFBIG)$/;
/** Socket errors, and SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown). */
const DATABASE_OUTAGE_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08|53|57P)/;
/** The connection errors of pg have no code. */
const DATABASE_OUTAGE_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Returns a 503 if `error` means that the database is unreachable or the media disk is full. */
export function findOutageError({ code = '', message }: NodeJS.ErrnoException) {
  if (STORAGE_FULL_CODE_PATTERN.test(code)) {
    return new ApiError('unavailable', 'The media storage is full');
  }
  if (DATABASE_OUTAGE_CODE_PATTERN.test(code) || DATABASE_OUTAGE_MESSAGE_PATTERN.test(message)) {
    return new ApiError('unavailable', 'The database does not answer');
  }
  return undefined;
}
