import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { LocationProblem } from '@/data/location/acquire-fix';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';
import { TextButton } from '@/ui/button';

const TITLE_KEYS = {
  permission_denied: 'permissionTitle',
  permission_approximate: 'permissionTitle',
  services_off: 'servicesOffTitle',
  timeout: 'noFixTitle',
  imprecise: 'noFixTitle',
} as const satisfies Record<LocationProblem, string>;

/** Why the pin could not be placed at the current position, with the setting that fixes it. */
export function PositionProblem({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  const { location, openAppSettings } = useServices();
  const titleKey = TITLE_KEYS[problem];
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t(`stores.map.${titleKey}`)}
      message={t('stores.map.problemMessage')}
    >
      {titleKey === 'permissionTitle' && (
        <TextButton label={t('common.openSettings')} onPress={() => void openAppSettings()} />
      )}
      {titleKey === 'servicesOffTitle' && (
        <TextButton
          label={t('location.turnOn')}
          onPress={() => void location.openLocationSettings()}
        />
      )}
    </Banner>
  );
}
