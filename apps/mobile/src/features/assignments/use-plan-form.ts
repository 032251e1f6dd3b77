import { useState } from 'react';
import { savePlanEdits, type PlanEdit } from '@/data/actions/plan-edits';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { playHaptic } from '@/ui/haptics';

/** The message of each invalid field, by field name. */
export type FormErrors = ReadonlyMap<string, string>;

const NO_ERRORS: FormErrors = new Map();

export interface PlanForm<Draft> {
  draft: Draft;
  /** Empty until the first attempt to submit. */
  errors: FormErrors;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveError: Error | null;
}

/** The state of a form that validates a draft and queues plan edits. */
export function usePlanForm<Draft extends object>(
  initialDraft: Draft,
  listErrors: (draft: Draft) => FormErrors,
) {
  const { localStore } = useUserRuntime();
  const [draft, setDraft] = useState(initialDraft);
  const [initialJson] = useState(JSON.stringify(initialDraft));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(async (edits: PlanEdit[]) => {
    await savePlanEdits(localStore, edits);
    playHaptic('success');
    setIsSaved(true);
  });

  const form: PlanForm<Draft> = {
    draft,
    errors: hasSubmitted ? listErrors(draft) : NO_ERRORS,
    hasChanges: JSON.stringify(draft) !== initialJson,
    // The screen stays visible while it closes, and a second tap must not save again.
    isSaving: save.isRunning || isSaved,
    isSaved,
    saveError: save.error,
  };
  return {
    ...form,
    updateDraft: (changes: Partial<Draft>) => setDraft((current) => ({ ...current, ...changes })),
    /** Queues `edits` whether or not the draft is valid. */
    saveEdits: save.run,
    submitDraft(buildEdits: (draft: Draft) => PlanEdit[]): void {
      setHasSubmitted(true);
      if (listErrors(draft).size > 0) playHaptic('error');
      else save.run(buildEdits(draft));
    },
  };
}
