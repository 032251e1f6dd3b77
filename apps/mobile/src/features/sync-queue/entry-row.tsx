import type { CalendarDate } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeFailure } from '@/components/describe-failure';
import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { getStatus } from '@/components/statuses';
import { useLocalState, useUserRuntime } from '@/data/contexts';
import { useFormat } from '@/i18n/use-format';
import { findVisitId, isFailedEntry, type Delivery, type OutboxEntry } from '@/sync/local-state';
import { isFileEntry } from '@/sync/outbox';
import { IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { describeEntry } from './describe-entry';

const TILE_SIZE = 40;

interface EntryRowProps {
  entry: OutboxEntry;
  today: CalendarDate;
  hasDivider: boolean;
  /** The store of a visit or a recurring assignment. */
  plannedStoreName?: string;
  onSelectRejected: (entry: OutboxEntry, title: string) => void;
}

function describeDelivery(t: TFunction, { state, failure, attemptCount }: Delivery) {
  if (!failure) return undefined;
  const reason = describeFailure(t, failure);
  if (state === 'rejected') return reason;
  return t(state === 'exhausted' ? 'syncQueue.exhausted' : 'syncQueue.retrying', {
    reason,
    count: attemptCount,
  });
}

export function EntryRow({
  entry,
  today,
  hasDivider,
  plannedStoreName,
  onSelectRejected,
}: EntryRowProps) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { activity } = useUserRuntime().syncEngine;
  const uploadFraction = useStore(activity, ({ upload }) =>
    upload?.entryId === entry.id ? upload.fraction : undefined,
  );
  const isRecordSending = useStore(activity, ({ sendingRecordIds }) =>
    sendingRecordIds.has(entry.id),
  );
  const storeName = useLocalState(
    ({ visitCopies }) => visitCopies.get(findVisitId(entry) ?? '')?.store.name,
  );
  const templateCopies = useLocalState((state) => state.templateCopies);

  const { title, context = storeName, icon } = describeEntry(t, formatters, entry, templateCopies);
  const subtitle = [plannedStoreName, context, formatters.formatDateTime(entry.createdAt, today)]
    .filter(Boolean)
    .join(' · ');
  const isSending = isRecordSending || uploadFraction !== undefined;
  const waitingStatus = isFailedEntry(entry) ? 'failed' : 'queued';
  const status = getStatus(t, isSending ? 'sending' : waitingStatus);
  const isRejected = entry.delivery.state === 'rejected';
  const reason = isSending ? undefined : describeDelivery(t, entry.delivery);

  return (
    <ListRow
      leading={
        isFileEntry(entry) ? (
          <View style={styles.thumbnail}>
            <MediaThumbnail item={entry.record} />
          </View>
        ) : (
          <IconTile icon={icon} />
        )
      }
      title={title}
      subtitle={subtitle}
      status={status}
      hasDivider={hasDivider}
      accessibilityLabel={[title, subtitle, status.label, reason].filter(Boolean).join(', ')}
      onPress={isRejected ? () => onSelectRejected(entry, title) : undefined}
    >
      {reason !== undefined && (
        <Text
          variant="bodySmall"
          color={isFailedEntry(entry) ? 'danger' : 'textSecondary'}
          style={styles.detail}
        >
          {reason}
        </Text>
      )}
      {isRejected && (
        <Text variant="label" color="link" style={styles.detail}>
          {t('syncQueue.discardHint')}
        </Text>
      )}
      {uploadFraction !== undefined && (
        <Row gap="md" style={styles.detail}>
          <ProgressBar fraction={uploadFraction} color="info" />
          <Text variant="caption" color="textSecondary" isTabular>
            {formatters.formatPercent(Math.round(uploadFraction * 100))}
          </Text>
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE },
  detail: { marginLeft: TILE_SIZE + spacing.md },
});
