import { toCalendarDate, type Visit } from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { appendEntry } from '@/sync/outbox';
import type { StoreOption } from '../store-options';
import { copyVisit } from './visit-copies';

/** Adds a visit for today to the user's own plan, and resolves to its id. */
export function saveUnplannedVisit(
  localStore: LocalStore,
  promoterId: string,
  { store, templates, requiredTemplateIds }: StoreOption,
): Promise<string> {
  return localStore.transact((transaction) => {
    const visit: Visit = {
      id: transaction.createId(),
      promoterId,
      storeId: store.id,
      planDate: toCalendarDate(transaction.now),
      plannedTime: null,
      templateIds: templates.map((template) => template.id),
      requiredTemplateIds,
      status: 'planned',
      replacesVisitId: null,
      isUnplanned: true,
      updatedAt: transaction.now.toISOString(),
    };
    copyVisit(transaction, { visit, store, templates });
    appendEntry(transaction, { table: 'visits', op: 'upsert', record: visit });
    return visit.id;
  });
}
