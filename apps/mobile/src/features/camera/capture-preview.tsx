import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/error-states';
import type { CapturedMedia } from '@/data/actions/media';
import type { Action } from '@/data/use-action';
import { useServices } from '@/services/context';
import { ActionBar } from '@/ui/action-bar';
import { Button, ButtonRow } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useTheme } from '@/ui/theme';
import { LowStorageBanner } from './low-storage-banner';

function VideoPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <EmptyState icon={VideoOff} title={t('camera.previewFailed')} />;
  return (
    <VideoPlayer
      source={{ uri }}
      label={t('camera.preview.video')}
      onError={() => setHasFailed(true)}
    />
  );
}

/** Covers the viewfinder, which stays mounted so that Retake is immediate. */
export function CapturePreview({ capture }: { capture: CapturedMedia }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {capture.kind === 'video' ? (
        <VideoPreview uri={capture.temporaryUri} />
      ) : (
        <Image
          accessible
          accessibilityLabel={t('camera.preview.photo')}
          source={{ uri: capture.temporaryUri }}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PreviewActionsProps {
  capture: CapturedMedia;
  keep: Action<[CapturedMedia]>;
  onRetake: () => void;
}

export function PreviewActions({ capture, keep, onRetake }: PreviewActionsProps) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {keep.error ? <SaveError error={keep.error} /> : <LowStorageBanner />}
      <ButtonRow>
        <Button
          variant="tonal"
          icon={RotateCcw}
          label={t('camera.retake')}
          isDisabled={keep.isRunning}
          onPress={onRetake}
        />
        <Button
          icon={Check}
          label={t('camera.keep')}
          isLoading={keep.isRunning}
          onPress={() => keep.run(capture)}
        />
      </ButtonRow>
    </ActionBar>
  );
}
