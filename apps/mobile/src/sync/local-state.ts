import type {
  DraftValues,
  ErrorBody,
  ErrorCode,
  Store,
  SurveyTemplate,
  SyncOperation,
  SyncRecords,
  SyncTable,
  Timestamp,
  Visit,
} from '@field-visit/domain';
import type { ConnectionProblem } from '@/api/errors';

/** One saved change to a record. For a delete, `record` is the record that was removed. */
export type RecordChange<Table extends SyncTable = SyncTable> = {
  [Name in Table]: { table: Name; op: SyncOperation; record: SyncRecords[Name] };
}[Table];

export interface Failure extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | ConnectionProblem | 'file_missing' | 'visit_rejected';
}

/** `exhausted` has used its automatic attempts. `rejected` was refused, and waits for the user. */
export type Delivery =
  | { state: 'queued'; attemptCount: number; nextAttemptAtMs: number; failure: Failure | null }
  | { state: 'exhausted' | 'rejected'; attemptCount: number; failure: Failure };

/** Only `delivery` ever changes. Saving the record again appends another entry. */
export type OutboxEntry<Table extends SyncTable = SyncTable> = RecordChange<Table> & {
  id: string;
  sequenceNumber: number;
  createdAt: Timestamp;
  baseUpdatedAt: Timestamp | null;
  delivery: Delivery;
};

/** The latest change to a record that the server has acknowledged. */
export type AcknowledgedChange = RecordChange & {
  sequenceNumber: number;
  acknowledgedAt: Timestamp;
  acknowledgedAtCounter: number;
};

export interface Draft {
  visitId: string;
  templateId: string;
  templateVersion: number;
  values: DraftValues;
}

/** Keeps a visit with captures usable if a later plan no longer contains it. */
export interface VisitCopy {
  visit: Visit;
  store: Store;
  /** This phone's latest attendance is a check-out, so a cold start can load the captures last. */
  isCheckedOut: boolean;
}

export interface CollectionItems {
  /** By response id. */
  drafts: Draft;
  /** By visit id. */
  visitCopies: VisitCopy;
  /** By `getTemplateKey`. */
  templateCopies: SurveyTemplate;
}

export type CollectionName = keyof CollectionItems;

export type Collections = { [Name in CollectionName]: ReadonlyMap<string, CollectionItems[Name]> };

/** One partition: the changes to one visit's captures, or to one other table. */
export interface LocalChanges {
  /** By entry id. */
  outbox: ReadonlyMap<string, OutboxEntry>;
  /** By `getRecordKey`. */
  acknowledged: ReadonlyMap<string, AcknowledgedChange>;
}

export interface LocalData extends Collections {
  /** By `getPartitionKey`, so that a write copies and merges one partition only. */
  partitions: ReadonlyMap<string, LocalChanges>;
}

/** Stored with every transaction, so they include the entries of unloaded visits. */
export interface Counters {
  /** Orders saves, acknowledgements and snapshot requests without a clock. */
  counter: number;
  /** Of the latest entry that was appended. */
  lastSequenceNumber: number;
  unsentCount: number;
  failedCount: number;
}

export interface LocalState extends LocalData, Counters {
  /** Identifies this store to the server, which compares sequence numbers per device. */
  deviceId: string;
  /** Checked-out visits whose partitions are not in memory yet. Empty in every transaction. */
  unloadedVisitIds: ReadonlySet<string>;
}

export function isFailedEntry({ delivery }: OutboxEntry): boolean {
  return delivery.state !== 'queued';
}

export function getRecordKey({ table, record }: { table: SyncTable; record: { id: string } }) {
  return `${table}/${record.id}`;
}

export function getTemplateKey(templateId: string, version: number): string {
  return `${templateId}/${version}`;
}

/** The visit that a capture belongs to. Undefined for plan data and for another user's alert. */
export function findVisitId({ table, record }: RecordChange): string | undefined {
  return table !== 'alerts' && 'visitId' in record ? record.visitId : undefined;
}
