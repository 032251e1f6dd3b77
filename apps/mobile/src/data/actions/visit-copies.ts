import type { SurveyTemplate } from '@field-visit/domain';
import { getTemplateKey, type VisitCopy } from '@/sync/local-state';
import type { Transaction } from '@/sync/transaction';
import type { VisitDetail } from '../plan';

export function copyTemplate(transaction: Transaction, template: SurveyTemplate): void {
  const key = getTemplateKey(template.id, template.version);
  if (!transaction.state.templateCopies.has(key)) transaction.put('templateCopies', key, template);
}

/** Every capture calls this, so that it stays readable whatever later happens to the plan. */
export function copyVisit(
  transaction: Transaction,
  { visit, store, templates }: Pick<VisitDetail, 'visit' | 'store' | 'templates'>,
  attendanceState?: Pick<VisitCopy, 'isCheckedOut'>,
) {
  const copy = transaction.state.visitCopies.get(visit.id);
  const isCheckedOut = attendanceState?.isCheckedOut ?? copy?.isCheckedOut ?? false;
  if (!copy || copy.visit.updatedAt !== visit.updatedAt || copy.isCheckedOut !== isCheckedOut) {
    transaction.put('visitCopies', visit.id, { visit, store, isCheckedOut });
  }
  for (const template of templates) copyTemplate(transaction, template);
}
