import type { MediaKind } from '@field-visit/domain';
import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SaveError } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';
import { SessionBanner } from '@/components/session-banner';
import { ListSkeleton } from '@/components/snapshot-placeholder';
import { useLocalState, useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { useToday } from '@/data/use-clock';
import { useIsOnline, useIsSessionExpired, useOutboxEntries } from '@/data/use-sync-status';
import { isFailedEntry, type OutboxEntry } from '@/sync/local-state';
import { isDeferredEntry } from '@/sync/outbox';
import { ActionBar } from '@/ui/action-bar';
import { Button } from '@/ui/button';
import { AppBar, SectionHeader } from '@/ui/headers';
import { Pill } from '@/ui/pill';
import { LIST_CONTENT_STYLE, Screen, useContentBottomPadding } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { DiscardSheet, type DiscardCandidate } from './discard-sheet';
import { QueueRow } from './queue-row';
import { useDeferredKinds } from './use-deferred-kinds';

type QueueItem =
  | { type: 'section'; key: string; title: string; trailing: string }
  | { type: 'entry'; key: string; entry: OutboxEntry; hasDivider: boolean };

function buildSection(title: string, trailing: string, entries: OutboxEntry[]): QueueItem[] {
  if (entries.length === 0) return [];
  return [
    { type: 'section', key: title, title, trailing },
    ...entries.map((entry, index): QueueItem => ({
      type: 'entry',
      key: entry.id,
      entry,
      hasDivider: index > 0,
    })),
  ];
}

function buildItems(
  t: TFunction,
  entries: OutboxEntry[],
  deferredKinds: readonly MediaKind[],
): QueueItem[] {
  const failedEntries = entries.filter(isFailedEntry);
  const waitingEntries = entries.filter((entry) => !isFailedEntry(entry));
  const deferredEntries = waitingEntries.filter((entry) => isDeferredEntry(entry, deferredKinds));
  const queuedEntries = waitingEntries.filter((entry) => !isDeferredEntry(entry, deferredKinds));
  const countItems = ({ length }: OutboxEntry[]) => t('common.itemCount', { count: length });
  return [
    ...buildSection(t('syncQueue.failedSection'), countItems(failedEntries), failedEntries),
    ...buildSection(
      t('syncQueue.queuedSection'),
      queuedEntries.length > 1
        ? t('syncQueue.oldestFirst', { items: countItems(queuedEntries) })
        : countItems(queuedEntries),
      queuedEntries,
    ),
    ...buildSection(t('dataSaver.waitingSection'), countItems(deferredEntries), deferredEntries),
  ];
}

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const { syncEngine } = useUserRuntime();
  const entries = useOutboxEntries();
  const hasUnloadedVisits = useLocalState((state) => state.unloadedVisitIds.size > 0);
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();
  const deferredKinds = useDeferredKinds();
  const today = useToday();
  const paddingBottom = useContentBottomPadding();
  const [discardCandidate, setDiscardCandidate] = useState<DiscardCandidate | null>(null);
  const retryAll = useAction(syncEngine.retryAll);
  const appBar = {
    title: t('syncQueue.title'),
    trailing: isOnline ? (
      <Pill icon={CloudUpload} iconColor="info" label={t('syncQueue.online')} />
    ) : (
      <Pill icon={CloudOff} label={t('syncQueue.offline')} />
    ),
  };

  if (hasUnloadedVisits) {
    return (
      <Screen>
        <AppBar {...appBar} />
        <ListSkeleton />
      </Screen>
    );
  }
  if (entries.length === 0) {
    return (
      <MessageScreen
        appBar={appBar}
        icon={CloudCheck}
        title={t('syncQueue.emptyTitle')}
        message={t('syncQueue.emptyMessage')}
      >
        <SessionBanner style={styles.sessionBanner} />
      </MessageScreen>
    );
  }

  const deferredCount = entries.filter((entry) => isDeferredEntry(entry, deferredKinds)).length;
  const canRetry = deferredCount < entries.length || entries.some(isFailedEntry);
  const connectionMessageKey = isOnline ? 'syncQueue.onlineMessage' : 'syncQueue.offlineMessage';
  return (
    <Screen>
      <AppBar {...appBar} />
      <FlashList
        data={buildItems(t, entries, deferredKinds)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'section' ? (
            <View style={styles.section}>
              <SectionHeader title={item.title} trailing={item.trailing} />
            </View>
          ) : (
            <QueueRow
              entry={item.entry}
              today={today}
              hasDivider={item.hasDivider}
              onSelectRejected={(entry, title) => setDiscardCandidate({ entry, title })}
            />
          )
        }
        ListHeaderComponent={
          <Column gap="xs" style={styles.section}>
            <Text variant="title" role="heading">
              {t('syncQueue.heading', { count: entries.length })}
            </Text>
            {!isSessionExpired && (
              <Text color="textSecondary">
                {t(deferredCount > 0 ? 'dataSaver.waitingMessage' : connectionMessageKey)}
              </Text>
            )}
            <SessionBanner style={styles.sessionBanner} />
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...LIST_CONTENT_STYLE, paddingBottom }}
      />
      {canRetry && !isSessionExpired && (
        <ActionBar>
          <SaveError error={retryAll.error} />
          <Button
            icon={RefreshCw}
            label={t('syncQueue.retryAll')}
            isLoading={retryAll.isRunning}
            onPress={() => retryAll.run()}
          />
        </ActionBar>
      )}
      <DiscardSheet candidate={discardCandidate} onClose={() => setDiscardCandidate(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
  sessionBanner: { alignSelf: 'stretch', marginTop: spacing.md },
});
