import { ApiError, type Store, type StoreDeletionBlockers } from '@field-visit/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRequestError } from '@/components/describe-failure';
import { deleteStore } from '@/data/actions/stores';
import { useUserRuntime } from '@/data/contexts';
import { useAction } from '@/data/use-action';
import { useIsOnline, useUnsentEntry } from '@/data/use-sync-status';
import { Banner } from '@/ui/banner';
import { BottomSheet, SheetHeading } from '@/ui/bottom-sheet';
import { Button, ButtonRow } from '@/ui/button';
import { DeletionBlockers } from './deletion-blockers';

function DeletionNotice({ isUnsent, error }: { isUnsent: boolean; error: Error | null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        title={t('stores.deletion.offlineTitle')}
        message={t('stores.deletion.offlineMessage')}
      />
    );
  }
  if (isUnsent) {
    return (
      <Banner
        icon={Clock}
        title={t('stores.deletion.unsentTitle')}
        message={t('stores.deletion.unsentMessage')}
      />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t('stores.deletion.failedTitle')}
      message={describeRequestError(t, error)}
    />
  );
}

interface DeletionSheetProps {
  store: Store;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

/** Asks for confirmation, and then shows the server's refusal if there is one. */
export function DeletionSheet({ store, isOpen, onClose, onDeleted }: DeletionSheetProps) {
  const { t } = useTranslation();
  const userRuntime = useUserRuntime();
  const isOnline = useIsOnline();
  const [blockers, setBlockers] = useState<StoreDeletionBlockers | null>(null);
  // An edit that reached the server after the deletion could create the store again.
  const deliveryState = useUnsentEntry('stores', store.id)?.delivery.state;
  const isUnsent = deliveryState !== undefined && deliveryState !== 'rejected';

  function closeSheet(): void {
    setBlockers(null);
    onClose();
  }

  const deletion = useAction(async () => {
    try {
      await deleteStore(userRuntime, store);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'store_has_future_visits')) throw error;
      setBlockers(error.details as StoreDeletionBlockers);
      return;
    }
    closeSheet();
    onDeleted();
  });

  return (
    <BottomSheet isOpen={isOpen} onClose={closeSheet}>
      {blockers ? (
        <DeletionBlockers store={store} blockers={blockers} onClose={closeSheet} />
      ) : (
        <>
          <SheetHeading
            icon={Trash}
            tone="danger"
            title={t('stores.deletion.confirmTitle')}
            message={t('stores.deletion.confirmMessage', { name: store.name })}
          />
          <DeletionNotice isUnsent={isUnsent} error={deletion.error} />
          <ButtonRow>
            <Button
              variant="destructive"
              label={t('stores.deletion.confirm')}
              isDisabled={isUnsent || !isOnline}
              isLoading={deletion.isRunning}
              onPress={() => deletion.run()}
            />
            <Button label={t('stores.deletion.keep')} onPress={closeSheet} />
          </ButtonRow>
        </>
      )}
    </BottomSheet>
  );
}
