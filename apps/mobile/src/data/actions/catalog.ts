import type { Product, SurveyTemplate, Timestamp } from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { savePlanEdits } from './plan-edits';

export function saveTemplate(
  localStore: LocalStore,
  record: SurveyTemplate,
  baseUpdatedAt: Timestamp | null,
): Promise<void> {
  return savePlanEdits(localStore, [
    { table: 'survey_templates', op: 'upsert', record, baseUpdatedAt },
  ]);
}

export function saveProduct(
  localStore: LocalStore,
  record: Product,
  baseUpdatedAt: Timestamp | null,
): Promise<void> {
  return savePlanEdits(localStore, [{ table: 'products', op: 'upsert', record, baseUpdatedAt }]);
}
