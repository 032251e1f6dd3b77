import type { SyncTable } from '@field-visit/domain';
import { useStore } from 'zustand';
import type { LocalState, OutboxEntry } from '@/sync/local-state';
import { useLocalState, useRuntime, useUserRuntime } from './contexts';

export function isFailedEntry({ delivery }: OutboxEntry): boolean {
  return delivery.state !== 'queued';
}

export function useIsOnline(): boolean {
  return useStore(useUserRuntime().api.connection, (connection) => connection.isOnline);
}

export function useIsSessionExpired(): boolean {
  return useStore(useRuntime().sessions.state, (state) => state.isExpired);
}

export function useUnsentCount(): number {
  return useLocalState((state) => state.outbox.size);
}

export function useFailedCount(): number {
  return useLocalState((state) => [...state.outbox.values()].filter(isFailedEntry).length);
}

function findLatestEntry({ outbox }: LocalState, table: SyncTable, recordId: string) {
  let latestEntry: OutboxEntry | undefined;
  for (const entry of outbox.values()) {
    const isOfRecord = entry.table === table && entry.record.id === recordId;
    if (isOfRecord && entry.sequenceNumber > (latestEntry?.sequenceNumber ?? 0))
      latestEntry = entry;
  }
  return latestEntry;
}

/** The record's latest unsent change, for a row that says it is waiting or why it was refused. */
export function useUnsentEntry(table: SyncTable, recordId: string): OutboxEntry | undefined {
  return useLocalState((state) => findLatestEntry(state, table, recordId));
}
