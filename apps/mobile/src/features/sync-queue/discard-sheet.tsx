import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { discardRejectedEntry } from '@/data/actions/maintenance';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import type { OutboxEntry } from '@/sync/local-state';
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

export function DiscardSheet({ candidate, onClose }: DiscardSheetProps) {
  const { t } = useTranslation();
  const userRuntime = useUserRuntime();
  const discard = useAction(async (entry: OutboxEntry) => {
    await discardRejectedEntry(userRuntime, entry);
    onClose();
  });
  return (
    <BottomSheet isOpen={candidate !== null} onClose={onClose}>
      {candidate && (
        <>
          <SheetHeading
            icon={Trash}
            tone="danger"
            title={t('syncQueue.discardTitle', { title: candidate.title })}
            message={t(
              isCaptureTable(candidate.entry.table)
                ? 'syncQueue.discardCaptureMessage'
                : 'syncQueue.discardEditMessage',
            )}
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
