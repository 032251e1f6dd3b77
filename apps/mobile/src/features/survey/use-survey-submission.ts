import type { Answers } from '@field-visit/domain';
import { useState } from 'react';
import type { FormStore } from '@/components/survey-form/form-store';
import { listUnusualPrices, type UnusualPrice } from '@/components/survey-form/previous-values';
import { removeMediaItem } from '@/data/actions/media';
import { submitResponse, type SurveyTarget } from '@/data/actions/responses';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { playHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/headers';

/** Validates, asks for a second look at unusual prices, and queues the response. */
export function useSurveySubmission(form: FormStore, target: SurveyTarget) {
  const userRuntime = useUserRuntime();
  const [unusualPrices, setUnusualPrices] = useState<UnusualPrice[]>([]);

  const save = useAction(async (answers: Answers) => {
    await submitResponse(userRuntime.localStore, target, answers);
    // Only a hidden question has photos and no answer.
    for (const item of form.state.getState().mediaItems) {
      if (Object.hasOwn(answers, item.questionId ?? '')) continue;
      await removeMediaItem(userRuntime, target.detail, item);
    }
    playHaptic('success');
    navigateBack();
  });

  function submitAnswers(pricesToConfirm: UnusualPrice[]): void {
    const answers = form.validateAnswers();
    if (!answers) return playHaptic('error');
    setUnusualPrices(pricesToConfirm);
    if (pricesToConfirm.length === 0) save.run(answers);
  }

  return {
    isSaving: save.isRunning,
    error: save.error,
    submit: () => submitAnswers(listUnusualPrices(form.state.getState())),
    sheetProps: {
      prices: unusualPrices,
      onClose: () => setUnusualPrices([]),
      onConfirm: () => submitAnswers([]),
      onReview: () => {
        setUnusualPrices([]);
        if (unusualPrices[0]) form.revealField(unusualPrices[0].key);
      },
    },
  };
}
