import {
  findVisitId,
  getRecordKey,
  type Delivery,
  type Failure,
  type LocalState,
  type OutboxEntry,
  type RecordChange,
} from './local-state';
import { requeueEntries } from './outbox';
import { findCurrentEntry, getPartition, getTableChanges, listEntries } from './partitions';
import { scheduleRetry, type FailedOutcome } from './retry-schedule';
import type { Transaction } from './transaction';

export type Outcome = { type: 'acknowledged' } | FailedOutcome;

export type Outcomes = Map<OutboxEntry, Outcome>;

function acknowledgeEntry(transaction: Transaction, entry: OutboxEntry): void {
  const { table, op, record, sequenceNumber } = entry;
  const recordKey = getRecordKey(entry);
  const { acknowledged } = getPartition(transaction.state, entry);
  transaction.removeEntry(entry);
  if (sequenceNumber < (acknowledged.get(recordKey)?.sequenceNumber ?? 0)) return;
  transaction.putAcknowledgedChange({
    ...({ table, op, record } as RecordChange),
    sequenceNumber,
    acknowledgedAt: transaction.now.toISOString(),
    acknowledgedAtCounter: transaction.incrementCounter(),
  });
}

function removeSupersededRejections(transaction: Transaction, acknowledgedEntries: OutboxEntry[]) {
  const sequenceNumbers = new Map(
    acknowledgedEntries.map((entry) => [getRecordKey(entry), entry.sequenceNumber]),
  );
  for (const entry of listEntries(transaction.state)) {
    if (entry.delivery.state !== 'rejected') continue;
    const isSuperseded = entry.sequenceNumber < (sequenceNumbers.get(getRecordKey(entry)) ?? 0);
    if (isSuperseded) transaction.removeEntry(entry);
  }
}

/** True if the server lacks the visit, and no change of this phone has created it or can. */
function isVisitRejected(state: LocalState, visitId: string, { code, details }: Failure): boolean {
  if (code !== 'missing_parent' || details?.field !== 'visitId') return false;
  const { outbox, acknowledged } = getTableChanges(state, 'visits');
  const pendingEntries = [...outbox.values()].filter(
    ({ delivery }) => delivery.state !== 'rejected',
  );
  return ![...pendingEntries, ...acknowledged.values()].some(({ record }) => record.id === visitId);
}

function buildFailedDelivery(
  { state, now }: Transaction,
  entry: OutboxEntry,
  { type, failure }: FailedOutcome,
): Delivery {
  const attemptCount = entry.delivery.attemptCount + 1;
  const visitId = findVisitId(entry);
  if (visitId && isVisitRejected(state, visitId, failure)) {
    return { state: 'rejected', attemptCount, failure: { ...failure, code: 'visit_rejected' } };
  }
  if (type === 'rejected') return { state: 'rejected', attemptCount, failure };
  return scheduleRetry(attemptCount, failure, now);
}

/** Records what happened to the entries of one request. `outcomes` is in send order. */
export function applyOutcomes(transaction: Transaction, outcomes: Outcomes): void {
  const acknowledgedEntries: OutboxEntry[] = [];
  for (const [sentEntry, outcome] of outcomes) {
    // The user may have removed the entry while it was in flight.
    const entry = findCurrentEntry(transaction.state, sentEntry);
    if (!entry) continue;
    if (outcome.type === 'acknowledged') {
      acknowledgeEntry(transaction, entry);
      acknowledgedEntries.push(entry);
      continue;
    }
    transaction.putEntry({ ...entry, delivery: buildFailedDelivery(transaction, entry, outcome) });
  }

  if (acknowledgedEntries.length === 0) return;
  removeSupersededRejections(transaction, acknowledgedEntries);
  requeueEntries(transaction, ({ delivery }) => delivery.state === 'exhausted');
}
