import type { MediaItem } from '@field-visit/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { createFormStore, selectVisibleQuestions } from '@/components/survey-form/form-store';
import { saveDraft } from '@/data/actions/responses';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { usePlan } from '@/data/plan-provider';
import { findVisitPreviousAnswers } from '@/data/previous-answers';
import type { Survey } from '@/data/survey';

/** A form that starts from `survey` and saves a draft on every change. */
export function useDraftForm(detail: VisitDetail, survey: Survey) {
  const { localStore } = useUserRuntime();
  const { template, responseId, values, mediaItems } = survey;
  const [form] = useState(() =>
    createFormStore({ questions: template.questions, values, mediaItems }),
  );
  const [draftError, setDraftError] = useState<Error | null>(null);

  const saveValues = useEffectEvent(() => {
    saveDraft(localStore, { detail, template }, form.state.getState().values).then(
      () => setDraftError(null),
      setDraftError,
    );
  });

  useEffect(
    () =>
      form.state.subscribe((state, previousState) => {
        if (state.values !== previousState.values) saveValues();
      }),
    [form],
  );

  // A newer plan may arrive after the form has opened.
  const previousAnswers = findVisitPreviousAnswers(usePlan(), detail, template.id)?.answers;
  useEffect(() => form.setPreviousAnswers(previousAnswers ?? {}), [form, previousAnswers]);

  // Photos are added and removed on other screens, while this one stays mounted.
  useEffect(() => {
    const currentItems = detail.mediaItems.filter((item) => item.responseId === responseId);
    const state = form.state.getState();
    // Submitting removes the photos of hidden questions, which must not start a new draft.
    const visibleIds = new Set(selectVisibleQuestions(state).map(({ id }) => id));
    const getIds = (items: readonly MediaItem[]) =>
      items.flatMap(({ id, questionId }) => (visibleIds.has(questionId ?? '') ? id : [])).join();
    if (getIds(currentItems) === getIds(state.mediaItems)) return;
    form.setMediaItems(currentItems);
    if (detail.isOpen) saveValues();
  }, [form, detail.mediaItems, detail.isOpen, responseId]);

  return { form, draftError };
}
