import { findAnswer, type MediaItem } from '@field-visit/domain';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveError } from '@/components/error-states';
import { MediaViewer } from '@/components/media/media-viewer';
import { OwnVisitLoader } from '@/components/own-visit-loader';
import { removeMediaItem } from '@/data/actions/media';
import { useUserRuntime } from '@/data/contexts';
import type { VisitDetail } from '@/data/plan';
import { useAction } from '@/data/use-action';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow, IconButton } from '@/ui/button';
import { navigateBack } from '@/ui/headers';

function isSubmittedAnswer({ responses }: VisitDetail, item: MediaItem): boolean {
  const response = responses.find(({ id }) => id === item.responseId);
  const answer = response && findAnswer(response.answers, item.questionId ?? '');
  return Array.isArray(answer) && answer.includes(item.id);
}

function RemoveButton({ detail, item }: { detail: VisitDetail; item: MediaItem }) {
  const { t } = useTranslation();
  const userRuntime = useUserRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const remove = useAction(async () => {
    await removeMediaItem(userRuntime, detail, item);
    navigateBack();
  });
  const isAnswer = isSubmittedAnswer(detail, item);
  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('media.removeFile')}
        onPress={() => setIsConfirming(true)}
      />
      <BottomSheet isOpen={isConfirming} onClose={closeSheet}>
        <SheetHeading
          icon={Trash}
          tone="danger"
          title={t(isAnswer ? 'media.answerTitle' : 'media.removeTitle')}
          message={t(isAnswer ? 'media.answerMessage' : 'media.removeMessage')}
        />
        <SaveError error={remove.error} />
        <ButtonRow>
          <Button variant="tonal" label={t('media.keep')} onPress={closeSheet} />
          <Button
            variant="destructive"
            icon={Trash}
            label={t('media.remove')}
            isLoading={remove.isRunning}
            onPress={() => remove.run()}
          />
        </ButtonRow>
      </BottomSheet>
    </>
  );
}

export function EvidenceScreen() {
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  return (
    <OwnVisitLoader>
      {(detail) => (
        <MediaViewer
          title={detail.store.name}
          items={detail.mediaItems}
          initialItemId={mediaId}
          renderAction={(item) => detail.isOpen && <RemoveButton detail={detail} item={item} />}
        />
      )}
    </OwnVisitLoader>
  );
}
