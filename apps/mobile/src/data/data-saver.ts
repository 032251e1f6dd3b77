import type { MediaKind } from '@field-visit/domain';
import type { NetworkStatus } from '@/services/network';
import type { Settings } from './settings';

const WIFI_ONLY_KINDS: Record<Settings['dataSaver'], readonly MediaKind[]> = {
  off: [],
  videos: ['video'],
  media: ['photo', 'video'],
};

/** The kinds of file whose upload waits for Wi-Fi. Records are never deferred. */
export function listDeferredKinds(
  { dataSaver }: Pick<Settings, 'dataSaver'>,
  { isWifi }: Pick<NetworkStatus, 'isWifi'>,
): readonly MediaKind[] {
  return isWifi ? [] : WIFI_ONLY_KINDS[dataSaver];
}
