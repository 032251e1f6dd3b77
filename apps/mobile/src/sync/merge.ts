import { indexById, type SyncRecords, type SyncTable } from '@field-visit/domain';
import type { LocalChanges, RecordChange } from './local-state';

/** The counter to merge with when there is no snapshot: every local change wins. */
export const NO_SNAPSHOT_COUNTER = -1;

const CAPTURE_TABLES: readonly SyncTable[] = [
  'attendances',
  'permanence_samples',
  'survey_responses',
  'media_items',
  'missed_visit_reports',
];

export function isCaptureTable(table: SyncTable): boolean {
  return CAPTURE_TABLES.includes(table);
}

/**
 * What a screen shows of `table`: the snapshot's records, overlaid with each record's latest
 * local change if that is unsent or was acknowledged after the snapshot was requested.
 * A rejected plan edit yields to the server's record. A rejected capture never does.
 */
export function mergeRecords<Table extends SyncTable>(
  table: Table,
  snapshotRecords: readonly SyncRecords[Table][] = [],
  requestedAtCounter: number,
  { outbox, acknowledged }: LocalChanges,
): SyncRecords[Table][] {
  if (outbox.size + acknowledged.size === 0) return [...snapshotRecords];
  const records = indexById(snapshotRecords);
  const latestChanges = new Map<string, RecordChange & { sequenceNumber: number }>();
  const idsWhereSnapshotIsCurrent = new Set<string>();

  for (const change of acknowledged.values()) {
    if (change.table !== table) continue;
    latestChanges.set(change.record.id, change);
    if (change.acknowledgedAtCounter <= requestedAtCounter) {
      idsWhereSnapshotIsCurrent.add(change.record.id);
    }
  }
  for (const entry of outbox.values()) {
    if (entry.table !== table) continue;
    const { id } = entry.record;
    if (entry.delivery.state === 'rejected' && !isCaptureTable(table) && records.has(id)) continue;
    if (entry.sequenceNumber < (latestChanges.get(id)?.sequenceNumber ?? 0)) continue;
    latestChanges.set(id, entry);
    idsWhereSnapshotIsCurrent.delete(id);
  }

  for (const [id, { op, record }] of latestChanges) {
    if (idsWhereSnapshotIsCurrent.has(id)) continue;
    if (op === 'delete') records.delete(id);
    else records.set(id, record as SyncRecords[Table]);
  }
  return [...records.values()];
}

/** Every record of `table` in `changes` that this device has saved and not yet pruned. */
export function listLocalRecords<Table extends SyncTable>(table: Table, changes: LocalChanges) {
  return mergeRecords(table, [], NO_SNAPSHOT_COUNTER, changes);
}
