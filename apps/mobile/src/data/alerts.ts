import { indexById, type Alert } from '@field-visit/domain';
import { useMemo } from 'react';
import type { LocalStore } from '@/sync/local-store';
import type { Snapshot } from '@/sync/snapshot-store';
import { savePlanEdits } from './actions/plan-edits';
import { useMergedRecords } from './use-snapshot';

/** The snapshot's alerts, with the acknowledgements that it does not contain yet. */
export function useAlerts<Item extends Alert>(
  snapshot: Snapshot<{ alerts: Item[] }> | null,
): Item[] {
  const alerts = snapshot?.body.alerts;
  const mergedAlerts = useMergedRecords('alerts', snapshot, alerts);
  return useMemo(() => {
    const mergedById = indexById(mergedAlerts);
    return (alerts ?? []).map((alert) => {
      const merged = mergedById.get(alert.id);
      // A different `createdAt` means that the alert has reopened since it was acknowledged.
      if (merged?.createdAt !== alert.createdAt) return alert;
      return { ...alert, acknowledgedBy: merged.acknowledgedBy };
    });
  }, [alerts, mergedAlerts]);
}

export function acknowledgeAlerts(localStore: LocalStore, alerts: Alert[], userId: string) {
  return savePlanEdits(
    localStore,
    alerts.map((alert) => ({
      table: 'alerts',
      op: 'upsert',
      record: { ...alert, acknowledgedBy: userId },
      baseUpdatedAt: null,
    })),
  );
}
