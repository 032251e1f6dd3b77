import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RetryBar } from '@/components/error-states';
import { MessageScreen } from '@/components/message-screen';

interface StorageGateProps<Value> {
  /** Must keep its identity between renders. */
  load: () => Promise<Value>;
  children: (value: Value) => ReactNode;
}

type LoadState<Value> = { status: 'loading' | 'failed' } | { status: 'loaded'; value: Value };

/** Waits for a read from the device. A failed read is shown, and never taken for an empty store. */
export function StorageGate<Value>({ load, children }: StorageGateProps<Value>) {
  const { t } = useTranslation();
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    load().then(
      (value) => setState({ status: 'loaded', value }),
      () => setState({ status: 'failed' }),
    );
  }, [load, state.status]);

  if (state.status === 'loaded') return children(state.value);
  if (state.status === 'loading') return null;
  return (
    <MessageScreen
      icon={HardDrive}
      title={t('common.storageFailedTitle')}
      message={t('common.storageFailedMessage')}
      footer={<RetryBar onRetry={() => setState({ status: 'loading' })} />}
    />
  );
}
