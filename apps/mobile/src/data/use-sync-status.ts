import type { SyncTable } from '@field-visit/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { LocalState, OutboxEntry } from '@/sync/local-state';
import { getTableChanges, listEntries } from '@/sync/partitions';
import { useLocalState, useRuntime, useUserRuntime } from './contexts';

export function useIsOnline(): boolean {
  return useStore(useUserRuntime().api.connection, (connection) => connection.isOnline);
}

export function useIsSessionExpired(): boolean {
  return useStore(useRuntime().sessions.state, (state) => state.isExpired);
}

export function useUnsentCount(): number {
  return useLocalState((state) => state.unsentCount);
}

export function useFailedCount(): number {
  return useLocalState((state) => state.failedCount);
}

/** In creation order. */
export function useOutboxEntries(): OutboxEntry[] {
  const partitions = useLocalState((state) => state.partitions);
  return useMemo(() => listEntries({ partitions }), [partitions]);
}

function findLatestEntry(state: LocalState, table: SyncTable, recordId: string) {
  let latestEntry: OutboxEntry | undefined;
  for (const entry of getTableChanges(state, table).outbox.values()) {
    const isOfRecord = entry.record.id === recordId;
    if (isOfRecord && entry.sequenceNumber > (latestEntry?.sequenceNumber ?? 0))
      latestEntry = entry;
  }
  return latestEntry;
}

/** The record's latest unsent change, for a row that says it is waiting or why it was refused. */
export function useUnsentEntry(table: SyncTable, recordId: string): OutboxEntry | undefined {
  return useLocalState((state) => findLatestEntry(state, table, recordId));
}
