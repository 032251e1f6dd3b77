import { type SyncEntry, type Timestamp } from '@field-visit/domain';
import { requireOwnVisit } from '../../authorization/access-rules';
import type { Actor } from '../../authorization/authentication';
import { createBatcher } from '../../database/batcher';
import type { Database } from '../../database/connection';
import { insertNewRows } from '../../database/insert-rows';
import { createAnswerValidatorCache } from '../captures/answer-validators';
import type { CaptureRow, CaptureTable } from '../captures/capture-table';
import type { VisitLoader } from '../captures/visit-loader';
import type { EntryFailures } from './entry-failures';
import { getCaptureTable } from './tables';

interface CaptureRequest {
  actor: Actor;
  sentAt: Timestamp;
}

interface ParsedEntry {
  entry: SyncEntry;
  table: CaptureTable;
  record: CaptureRow;
}

interface Capture {
  entry: SyncEntry;
  table: CaptureTable;
  row: CaptureRow;
}

function parseEntries(entries: SyncEntry[], failures: EntryFailures): ParsedEntry[] {
  const parsedEntries: ParsedEntry[] = [];
  for (const entry of entries) {
    try {
      const table = getCaptureTable(entry);
      parsedEntries.push({ entry, table, record: table.parseRecord(entry.record) });
    } catch (error) {
      failures.set(entry, error);
    }
  }
  return parsedEntries;
}

/** Returns the function that validates, authorizes and stores the captures of one request. */
export function createCaptureWriter(database: Database, { loadVisits }: VisitLoader) {
  const answerValidators = createAnswerValidatorCache(database);
  const insertTogether = createBatcher((captureLists: Capture[][]) =>
    insertNewRows(database, captureLists.flat()),
  );

  async function buildCaptures(
    { actor, sentAt }: CaptureRequest,
    entries: ParsedEntry[],
    failures: EntryFailures,
  ) {
    const now = new Date();
    const receivedAt = now.toISOString();
    const clockOffsetMs = Date.parse(sentAt) - now.getTime();
    const visits = await loadVisits(entries.map(({ record }) => record.visitId));

    const captures: Capture[] = [];
    for (const { entry, table, record } of entries) {
      try {
        const geofence = requireOwnVisit(actor, record.visitId, visits.get(record.visitId));
        const row = await table.buildRow(record, {
          geofence,
          receivedAt,
          clockOffsetMs,
          answerValidators,
        });
        captures.push({ entry, table, row });
      } catch (error) {
        failures.set(entry, error);
      }
    }
    return captures;
  }

  /** After a database error each capture is inserted alone, so that one cannot fail another. */
  async function writeCaptures(captures: Capture[], failures: EntryFailures): Promise<void> {
    const insertedTogether = await insertTogether(captures).catch(() => undefined);
    for (const capture of captures) {
      try {
        const insertedCaptures = insertedTogether ?? (await insertNewRows(database, [capture]));
        if (!insertedCaptures.has(capture)) await capture.table.reconcileRow(database, capture.row);
      } catch (error) {
        failures.set(capture.entry, error);
      }
    }
  }

  return async function storeCaptures(
    request: CaptureRequest,
    entries: SyncEntry[],
  ): Promise<EntryFailures> {
    const failures: EntryFailures = new Map();
    const parsedEntries = parseEntries(entries, failures);
    if (parsedEntries.length === 0) return failures;
    const captures = await buildCaptures(request, parsedEntries, failures);
    if (captures.length > 0) await writeCaptures(captures, failures);
    return failures;
  };
}
