import type { Store } from '@field-visit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { savePlanEdits } from '@/data/actions/plan-edits';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { playHaptic } from '@/ui/haptics';
import { useInputOrder } from '@/ui/use-input-order';
import { createStoreDraft, listDraftErrors, toStoreFields, type StoreDraft } from './store-draft';

/** In screen order. */
const INPUT_NAMES = ['name', 'chain', 'address', 'pin', 'code'] as const;
type InputName = (typeof INPUT_NAMES)[number];

/** Errors appear at the first attempt to save, and then follow each change. */
export function useStoreForm(store: Store | undefined, otherStores: Store[], onSaved: () => void) {
  const { t } = useTranslation();
  const { localStore, services, userId } = useUserRuntime();
  const [draft, setDraft] = useState(() => createStoreDraft(store));
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { focusInput, getOrderProps } = useInputOrder(INPUT_NAMES);
  const errors = hasTriedToSave ? listDraftErrors(t, draft, otherStores) : undefined;

  const save = useAction(async () => {
    setHasTriedToSave(true);
    const currentErrors = listDraftErrors(t, draft, otherStores);
    const invalidName = INPUT_NAMES.find((name) => currentErrors.has(name));
    if (invalidName || !draft.pin) {
      playHaptic('error');
      focusInput(invalidName ?? 'pin');
      return;
    }
    const now = services.clock.getNow().toISOString();
    const identity = store ?? {
      id: services.createId(),
      createdBy: userId,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    };
    const record = { ...identity, ...toStoreFields(draft), ...draft.pin };
    const baseUpdatedAt = store?.updatedAt ?? null;
    await savePlanEdits(localStore, [{ table: 'stores', op: 'upsert', record, baseUpdatedAt }]);
    playHaptic('success');
    onSaved();
  });

  return {
    draft,
    save,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(createStoreDraft(store)),
    changeDraft: (changes: Partial<StoreDraft>) =>
      setDraft((previousDraft) => ({ ...previousDraft, ...changes })),
    getInputProps: (name: InputName) => ({
      error: errors?.get(name),
      ...getOrderProps(name),
    }),
  };
}

export type StoreForm = ReturnType<typeof useStoreForm>;
