import { ApiError, type Geofence, type Timestamp } from '@field-visit/domain';
import { requireSameVisit } from '../../authorization/access-rules';
import type { Database } from '../../database/connection';
import type { AnswerValidatorCache } from './answer-validators';

export interface CaptureRow {
  id: string;
  visitId: string;
}

export interface CaptureContext {
  geofence: Geofence;
  receivedAt: Timestamp;
  /** The request's `sentAt` minus `receivedAt`. */
  clockOffsetMs: number;
  answerValidators: AnswerValidatorCache;
}

/** How the records of one capture table are validated and stored. */
export interface CaptureTable<
  Row extends CaptureRow = CaptureRow,
  Input extends CaptureRow = CaptureRow,
> {
  /** The table's name in SQL and in a `/sync` entry. */
  name: string;
  /** Throws an error that names the invalid field. */
  parseRecord(record: unknown): Input;
  /** Takes a valid record of an authorized visit, and returns a value for every column. */
  buildRow(record: Input, context: CaptureContext): Row | Promise<Row>;
  /** Handles a row whose id is already stored. */
  reconcileRow(database: Database, row: Row): Promise<void>;
}

export function normalizeTimestamp(timestamp: Timestamp): Timestamp {
  return new Date(timestamp).toISOString();
}

/** An insert-only row may be sent again, but only with the same client fields. */
export function requireReplay<Row extends CaptureRow>(
  stored: Row,
  received: Row,
  clientFields: readonly (keyof Row & string)[],
): void {
  requireSameVisit(stored, received);
  const field = clientFields.find((name) => stored[name] !== received[name]);
  if (field) {
    const message = `id ${received.id} is already stored with a different ${field}`;
    throw new ApiError('record_conflict', message, { field });
  }
}
