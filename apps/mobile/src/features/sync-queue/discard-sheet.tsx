import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { discardRejectedEntry, listDependentEntries } from '@/data/actions/discard-entries';
import { useLocalState, useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { LocalState, OutboxEntry } from '@/sync/local-state';
import { isCaptureTable } from '@/sync/merge';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';

export interface DiscardCandidate {
  entry: OutboxEntry;
  title: string;
}

interface DiscardSheetProps {
  candidate: DiscardCandidate | null;
  onClose: () => void;
}

function selectMessageKey(state: LocalState, entry: OutboxEntry) {
  if (isCaptureTable(entry.table)) return 'syncQueue.discardCaptureMessage';
  const hasCaptures = listDependentEntries(state, entry).length > 0;
  return hasCaptures ? 'syncQueue.discardVisitMessage' : 'syncQueue.discardEditMessage';
}

export function DiscardSheet({ candidate, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  const userRuntime = useUserRuntime();
  const messageKey = useLocalState(
    (state) => candidate && selectMessageKey(state, candidate.entry),
  );
  const discard = useAction(async (entry: OutboxEntry) => {
    await discardRejectedEntry(userRuntime, entry);
    onClose();
  });
  return (
    <BottomSheet isOpen={candidate !== null} onClose={onClose}>
      {candidate && messageKey && (
        <>
          <SheetHeading
            icon={Trash}
            tone="danger"
            title={t('syncQueue.discardTitle', { title: candidate.title })}
            message={t(messageKey)}
          />
          <SaveError error={discard.error} />
          <ButtonRow>
            <Button variant="tonal" label={t('syncQueue.keep')} onPress={onClose} />
            <Button
              variant="destructive"
              icon={Trash}
              label={t('syncQueue.discard')}
              onPress={() => discard.run(candidate.entry)}
            />
          </ButtonRow>
        </>
      )}
    </BottomSheet>
  );
}
