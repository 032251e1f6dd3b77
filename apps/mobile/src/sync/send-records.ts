import {
  ApiError,
  MAX_SYNC_ENTRY_COUNT,
  type SyncEntry,
  type SyncRequest,
  type SyncResponse,
  type SyncResult,
} from '@field-visit/domain';
import type { ApiClient } from '@/api/api-client';
import { ConnectionError } from '@/api/errors';
import type { OutboxEntry } from './local-state';
import type { Outcome, Outcomes } from './outcomes';
import { classifyError } from './retry-schedule';

// Small enough for a slow link to finish within the request timeout.
const MAX_BATCH_BYTES = 64 * 1024;
const ENVELOPE_BYTES = 128;
// An entry that keeps failing may be what fails its whole request, so it is then sent alone.
const MAX_BATCHED_ATTEMPT_COUNT = 2;

function toSyncEntry({ id, table, op, record, sequenceNumber, baseUpdatedAt }: OutboxEntry) {
  return { id, table, op, record, sequenceNumber, baseUpdatedAt } satisfies SyncEntry;
}

function measureEntryBytes(entry: OutboxEntry): number {
  return new TextEncoder().encode(`${JSON.stringify(toSyncEntry(entry))},`).length;
}

/** The leading entries that fit one request: at least one, unless `dueEntries` is empty. */
export function selectBatch(dueEntries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let batchBytes = ENVELOPE_BYTES;
  for (const entry of dueEntries.slice(0, MAX_SYNC_ENTRY_COUNT)) {
    batchBytes += measureEntryBytes(entry);
    const mustBeAlone = entry.delivery.attemptCount >= MAX_BATCHED_ATTEMPT_COUNT;
    if (mustBeAlone || batchBytes > MAX_BATCH_BYTES) return batch.length > 0 ? batch : [entry];
    batch.push(entry);
  }
  return batch;
}

function toOutcome(result: SyncResult | undefined): Outcome {
  if (result?.status === 200) return { type: 'acknowledged' };
  if (!result?.error) {
    return classifyError(new ConnectionError('unexpected_response', 'results lacks this entry'));
  }
  const { code, message, details } = result.error;
  return classifyError(new ApiError(code, message, details, result.status));
}

export async function sendRecords(
  api: ApiClient,
  envelope: Omit<SyncRequest, 'entries'>,
  batch: OutboxEntry[],
): Promise<Outcomes> {
  const { body } = await api.request<SyncResponse>('/sync', {
    method: 'POST',
    body: { ...envelope, entries: batch.map(toSyncEntry) },
    expectedField: 'results',
  });
  const results = new Map(body.results.map((result) => [result.id, result]));
  return new Map(batch.map((entry) => [entry, toOutcome(results.get(entry.id))]));
}
