import type { MediaKind } from '@field-visit/domain';
import { useEffect, useState } from 'react';
import { useSettings } from '@/data/contexts';
import { listDeferredKinds } from '@/data/data-saver';
import { useServices } from '@/services/context';

/** The kinds of file that are waiting for Wi-Fi now. */
export function useDeferredKinds(): readonly MediaKind[] {
  const { network } = useServices();
  const settings = useSettings();
  const [isWifi, setIsWifi] = useState(true);
  useEffect(() => network.subscribe((status) => setIsWifi(status.isWifi)), [network]);
  return listDeferredKinds(settings, { isWifi });
}
