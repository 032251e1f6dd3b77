import type { MediaItem } from '@field-visit/domain';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMediaSource } from '@/data/use-media-source';
import { useServices } from '@/services/context';
import { TextButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useTheme } from '@/ui/theme';
import { ZoomableView } from './zoomable-view';

/** A photo at full size, or a playing video, from this phone or from the server. */
export function FullMedia({ item, label }: { item: MediaItem; label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  const { source, isError, reload } = useMediaSource(item, 'original');
  const [loadState, setLoadState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handlers = { onLoad: () => setLoadState('loaded'), onError: () => setLoadState('failed') };

  if (isError || loadState === 'failed') {
    return (
      <EmptyState
        icon={ImageOff}
        title={t('media.unavailableTitle')}
        message={t('media.unavailableMessage')}
      >
        <TextButton
          label={t('common.tryAgain')}
          onPress={() => void reload().then(() => setLoadState('loading'))}
        />
      </EmptyState>
    );
  }
  return (
    <View style={styles.media}>
      {source && item.kind === 'video' && (
        <VideoPlayer source={source} label={label} {...handlers} />
      )}
      {item.kind === 'photo' && (
        <ZoomableView>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            // The default decodes at the size of the view, which blurs a zoomed photo.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
            {...handlers}
          />
        </ZoomableView>
      )}
      {loadState === 'loading' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ media: { flex: 1, justifyContent: 'center' } });
