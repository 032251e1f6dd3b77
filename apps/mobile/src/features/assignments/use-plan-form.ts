import { useState } from 'react';
import { savePlanEdits, type PlanEdit } from '@/data/actions/plan-edits';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { playHaptic } from '@/ui/haptics';

/** The message of each invalid field, by field name, in screen order. */
export type FormErrors = ReadonlyMap<string, string>;

const NO_ERRORS: FormErrors = new Map();

export interface PlanFormState {
  /** Empty until the first failed attempt to submit. */
  errors: FormErrors;
  /** Names the first invalid field. A new object for each failed attempt to submit. */
  scrollRequest: { fieldName: string } | null;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveError: Error | null;
}

/** What a group of fields needs from any form whose draft includes `Fields`. */
export interface FieldGroupForm<Fields> {
  draft: Fields;
  errors: FormErrors;
  updateDraft: (changes: Fields) => void;
}

/** The state of a form that validates a draft and queues plan edits. */
export function usePlanForm<Draft extends object>(
  initialDraft: Draft,
  listErrors: (draft: Draft) => FormErrors,
) {
  const { localStore } = useUserRuntime();
  const [draft, setDraft] = useState(initialDraft);
  const [initialJson] = useState(JSON.stringify(initialDraft));
  const [scrollRequest, setScrollRequest] = useState<PlanFormState['scrollRequest']>(null);
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(async (edits: PlanEdit[]) => {
    await savePlanEdits(localStore, edits);
    playHaptic('success');
    setIsSaved(true);
  });

  const state: PlanFormState = {
    errors: scrollRequest ? listErrors(draft) : NO_ERRORS,
    scrollRequest,
    hasChanges: JSON.stringify(draft) !== initialJson,
    // The screen stays visible while it closes, and a second tap must not save again.
    isSaving: save.isRunning || isSaved,
    isSaved,
    saveError: save.error,
  };
  return {
    ...state,
    draft,
    updateDraft: (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes })),
    /** Queues `edits` whether or not the draft is valid. */
    saveEdits: save.run,
    submitDraft(buildEdits: (draft: Draft) => PlanEdit[]): void {
      const [fieldName] = listErrors(draft).keys();
      if (fieldName === undefined) {
        save.run(buildEdits(draft));
        return;
      }
      playHaptic('error');
      setScrollRequest({ fieldName });
    },
  };
}
