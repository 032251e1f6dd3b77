import {
  deriveResponseId,
  type Answers,
  type DraftValues,
  type SurveyResponse,
  type SurveyTemplate,
} from '@field-visit/domain';
import type { LocalStore } from '@/sync/local-store';
import { listLocalRecords } from '@/sync/merge';
import { appendEntry } from '@/sync/outbox';
import { getVisitChanges } from '@/sync/partitions';
import type { VisitDetail } from '../plan';
import { copyTemplate, copyVisit } from './visit-copies';

/** One template version being answered at one visit. */
export interface SurveyTarget {
  detail: VisitDetail;
  template: SurveyTemplate;
}

export function saveDraft(
  localStore: LocalStore,
  { detail, template }: SurveyTarget,
  values: DraftValues,
): Promise<void> {
  return localStore.transact((transaction) => {
    copyVisit(transaction, detail);
    copyTemplate(transaction, template);
    transaction.put('drafts', deriveResponseId(detail.visit.id, template.id), {
      visitId: detail.visit.id,
      templateId: template.id,
      templateVersion: template.version,
      values,
    });
  });
}

/** Queues validated `answers` as the next revision, and removes the draft. */
export function submitResponse(
  localStore: LocalStore,
  { detail, template }: SurveyTarget,
  answers: Answers,
): Promise<void> {
  const id = deriveResponseId(detail.visit.id, template.id);
  return localStore.transact((transaction) => {
    const hasId = (response: SurveyResponse) => response.id === id;
    const shownRevision = detail.responses.find(hasId)?.revision ?? 0;
    const changes = getVisitChanges(transaction.state, detail.visit.id);
    const localResponse = listLocalRecords('survey_responses', changes).find(hasId);
    const localRevision = localResponse?.revision ?? 0;
    transaction.remove('drafts', id);

    const isRepeatedTap =
      localRevision > shownRevision &&
      JSON.stringify(localResponse?.answers) === JSON.stringify(answers);
    if (isRepeatedTap) return;

    const record: SurveyResponse = {
      id,
      visitId: detail.visit.id,
      templateId: template.id,
      templateVersion: template.version,
      revision: Math.max(shownRevision, localRevision) + 1,
      answers,
      status: 'submitted',
      submittedAt: transaction.now.toISOString(),
      syncedAt: null,
    };
    copyVisit(transaction, detail);
    copyTemplate(transaction, template);
    appendEntry(transaction, { table: 'survey_responses', op: 'upsert', record });
  });
}
