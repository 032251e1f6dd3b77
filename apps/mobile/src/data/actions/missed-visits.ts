import type { MissedVisitReason } from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { appendEntry } from '@/sync/outbox';
import type { VisitDetail } from '../plan';
import { copyVisit } from './visit-copies';

/** Reports are insert-only, so changing the reason saves a later one. */
export function saveMissedVisitReport(
  localStore: LocalStore,
  detail: VisitDetail,
  { reason, note }: { reason: MissedVisitReason; note: string },
): Promise<void> {
  return localStore.transact((transaction) => {
    const record = {
      id: transaction.createId(),
      visitId: detail.visit.id,
      planDate: detail.visit.planDate,
      reason,
      note: note.trim() || null,
      at: transaction.now.toISOString(),
    };
    copyVisit(transaction, detail);
    appendEntry(transaction, { table: 'missed_visit_reports', op: 'upsert', record });
  });
}
