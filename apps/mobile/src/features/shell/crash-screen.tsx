import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { RetryBar } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={TriangleAlert}
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      footer={<RetryBar onRetry={retry} />}
    />
  );
}
