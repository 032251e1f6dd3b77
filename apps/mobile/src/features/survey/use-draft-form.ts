import { useEffect, useEffectEvent, useState } from 'react';
import { createFormStore } from '@/components/survey-form/form-store';
import { saveDraft } from '@/data/actions/responses';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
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

  // Photos are added and removed on other screens, while this one stays mounted.
  useEffect(() => {
    const currentItems = detail.mediaItems.filter((item) => item.responseId === responseId);
    const getIds = (items: readonly { id: string }[]) => items.map(({ id }) => id).join();
    if (getIds(currentItems) === getIds(form.state.getState().mediaItems)) return;
    form.setMediaItems(currentItems);
    if (detail.isOpen) saveValues();
  }, [form, detail.mediaItems, detail.isOpen, responseId]);

  return { form, draftError };
}
