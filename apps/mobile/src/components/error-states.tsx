import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SnapshotQuery } from '@/data/use-snapshot';
import { useIsOnline } from '@/data/use-sync-status';
import { useFormat } from '@/i18n/use-format';
import { ActionBar } from '@/ui/action-bar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { ScreenScrollView } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import { describeRequestError } from './describe-failure';
import { SessionBanner } from './session-banner';

export function RetryBar({ onRetry, isLoading }: { onRetry: () => unknown; isLoading?: boolean }) {
  const { t } = useTranslation();
  return (
    <ActionBar>
      <Button
        label={t('common.tryAgain')}
        icon={RefreshCw}
        isLoading={isLoading}
        onPress={() => void onRetry()}
      />
    </ActionBar>
  );
}

interface LoadErrorProps {
  title: string;
  query: Omit<SnapshotQuery<unknown>, 'snapshot'>;
}

/** The body and action bar of a screen whose data failed to load and is not on the device. */
export function LoadError({ title, query }: LoadErrorProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOnline = useIsOnline();
  const message = query.error ? describeRequestError(t, query.error) : undefined;
  return (
    <>
      <ScreenScrollView>
        <SessionBanner style={styles.banner} />
        <EmptyState icon={isOnline ? ServerOff : CloudOff} title={title} message={message}>
          <Row gap="sm">
            <Icon source={Clock} size={16} color="textSecondary" />
            <Text variant="bodySmall" color="textSecondary">
              {t('common.lastTried', { time: formatTime(query.errorAtMs) })}
            </Text>
          </Row>
        </EmptyState>
      </ScreenScrollView>
      <RetryBar onRetry={query.refetch} isLoading={query.isFetching} />
    </>
  );
}

/** Shown beside the action whose local write failed. It renders nothing without an error. */
export function SaveError({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t('common.saveFailedTitle')}
      message={t('common.saveFailedMessage')}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.lg } });
