import {
  captureKeySchema,
  indexById,
  listDistinct,
  parseInput,
  type SyncEntry,
  type Timestamp,
} from '@field-visit/domain';
import { requireOwnVisit } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import type { Database } from '../../database/connection';
import type { AnswerValidatorCache } from '../captures/answer-validators';
import { insertNewCaptures, type Capture } from '../captures/insert-captures';
import { listVisitGeofences } from '../captures/queries';
import type { EntryFailures } from './entry-failures';
import { getCaptureTable } from './tables';

export interface CaptureRequest {
  database: Database;
  answerValidators: AnswerValidatorCache;
  actor: Actor;
  sentAt: Timestamp;
}

interface EntryCapture extends Capture {
  entry: SyncEntry;
}

async function buildCaptures(
  { database, answerValidators, actor, sentAt }: CaptureRequest,
  entries: SyncEntry[],
  failures: EntryFailures,
): Promise<EntryCapture[]> {
  const visitIdsByEntry = new Map<SyncEntry, string>();
  for (const entry of entries) {
    try {
      visitIdsByEntry.set(entry, parseInput(captureKeySchema, entry.record).visitId);
    } catch (error) {
      failures.set(entry, error);
    }
  }

  const now = new Date();
  const clockOffsetMs = Date.parse(sentAt) - now.getTime();
  const requestContext = { receivedAt: now.toISOString(), clockOffsetMs, answerValidators };
  const visitIds = listDistinct(visitIdsByEntry.values());
  const visits = indexById(await listVisitGeofences(database, visitIds));

  const captures: EntryCapture[] = [];
  for (const [entry, visitId] of visitIdsByEntry) {
    try {
      const geofence = requireOwnVisit(actor, visitId, visits.get(visitId));
      const table = getCaptureTable(entry);
      const row = await table.buildRow(entry.record, { ...requestContext, geofence });
      captures.push({ entry, table, row });
    } catch (error) {
      failures.set(entry, error);
    }
  }
  return captures;
}

/** Writes the captures together. After a database error it retries each alone. */
async function writeCaptures(
  database: Database,
  captures: EntryCapture[],
  failures: EntryFailures,
): Promise<void> {
  let insertedCaptures: Set<Capture>;
  try {
    insertedCaptures = await insertNewCaptures(database, captures);
  } catch (error) {
    for (const capture of captures) {
      if (captures.length === 1) failures.set(capture.entry, error);
      else await writeCaptures(database, [capture], failures);
    }
    return;
  }

  for (const capture of captures) {
    if (insertedCaptures.has(capture)) continue;
    try {
      await capture.table.reconcileRow(database, capture.row);
    } catch (error) {
      failures.set(capture.entry, error);
    }
  }
}

export async function storeCaptures(
  request: CaptureRequest,
  entries: SyncEntry[],
): Promise<EntryFailures> {
  const failures: EntryFailures = new Map();
  if (entries.length === 0) return failures;
  const captures = await buildCaptures(request, entries, failures);
  if (captures.length > 0) await writeCaptures(request.database, captures, failures);
  return failures;
}
