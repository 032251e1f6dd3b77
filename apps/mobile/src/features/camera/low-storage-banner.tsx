import { LOW_STORAGE_BYTES } from '@field-visit/domain';
import { useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useOnForeground } from '@/data/use-app-state';
import { useFormat } from '@/i18n/use-format';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';

/** Warns without blocking. It renders nothing while the free space is enough, or unknown. */
export function LowStorageBanner({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const { files } = useServices();
  const { data: freeBytes = null, refetch } = useQuery({
    queryKey: ['free-storage'],
    queryFn: () => files.getFreeBytes(),
    staleTime: 0,
  });
  useOnForeground(() => void refetch());

  if (freeBytes === null || freeBytes >= LOW_STORAGE_BYTES) return null;
  return (
    <Banner
      tone="warning"
      icon={HardDrive}
      title={t('camera.lowStorageTitle', { size: formatFileSize(freeBytes) })}
      message={isCompact ? undefined : t('camera.lowStorageMessage')}
    />
  );
}
