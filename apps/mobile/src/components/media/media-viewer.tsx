import type { MediaItem } from '@field-visit/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { IconButton } from '@/ui/button';
import { AppBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ThemeProvider } from '@/ui/theme';
import { MessageScreen } from '../message-screen';
import { FullMedia } from './full-media';

interface MediaViewerProps {
  title: string;
  items: readonly MediaItem[];
  initialItemId: string;
  /** The clock that capture times are shown on. Defaults to this phone's. */
  utcOffsetMinutes?: number | null;
  renderAction?: (item: MediaItem) => ReactNode;
}

function ViewerContent({
  title,
  items,
  initialItemId,
  utcOffsetMinutes,
  renderAction,
}: MediaViewerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const [itemId, setItemId] = useState(initialItemId);
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  if (!item) {
    const appBar = { title, navigation: 'close' } as const;
    return <MessageScreen appBar={appBar} icon={ImageOff} title={t('media.goneTitle')} />;
  }

  const showItemAt = (nextIndex: number) => setItemId(items[nextIndex]?.id ?? itemId);
  const caption = t('media.takenAt', {
    kind: t(`media.kind.${item.kind}`),
    time: formatTime(item.capturedAt, utcOffsetMinutes),
  });
  return (
    <Screen>
      <AppBar title={title} subtitle={caption} navigation="close" actions={renderAction?.(item)} />
      <FullMedia key={item.id} item={item} label={caption} />
      <ActionBar hasDivider={false}>
        <Row justify="space-between">
          <IconButton
            variant="tonal"
            icon={ChevronLeft}
            label={t('media.previous')}
            isDisabled={index === 0}
            onPress={() => showItemAt(index - 1)}
          />
          <Text variant="label" isTabular>
            {t('media.position', { number: index + 1, count: items.length })}
          </Text>
          <IconButton
            variant="tonal"
            icon={ChevronRight}
            label={t('media.next')}
            isDisabled={index === items.length - 1}
            onPress={() => showItemAt(index + 1)}
          />
        </Row>
      </ActionBar>
    </Screen>
  );
}

/** A whole screen, always dark, that steps through a visit's media. */
export function MediaViewer(props: MediaViewerProps) {
  return (
    <ThemeProvider scheme="dark">
      <ViewerContent {...props} />
    </ThemeProvider>
  );
}
