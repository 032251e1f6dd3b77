import type { SurveyTemplate } from '@field-visit/domain';
import { getTemplateKey } from '@/sync/local-state';
import type { Transaction } from '@/sync/local-store';
import type { VisitDetail } from '../plan';

export function copyTemplate(transaction: Transaction, template: SurveyTemplate): void {
  const key = getTemplateKey(template.id, template.version);
  if (!transaction.state.templateCopies.has(key)) transaction.put('templateCopies', key, template);
}

/** Every capture calls this, so that it stays readable whatever later happens to the plan. */
export function copyVisit(
  transaction: Transaction,
  { visit, store, templates }: Pick<VisitDetail, 'visit' | 'store' | 'templates'>,
) {
  if (transaction.state.visitCopies.get(visit.id)?.visit.updatedAt !== visit.updatedAt) {
    transaction.put('visitCopies', visit.id, { visit, store });
  }
  for (const template of templates) copyTemplate(transaction, template);
}
