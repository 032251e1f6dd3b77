import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import type { LocationProblem } from '@/data/location/acquire-fix';
import { useServices } from '@/services/context';
import { Banner } from '@/ui/banner';
import { Button, type ButtonProps } from '@/ui/button';

export function LocationProblemBanner({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t(`location.problem.${problem}.title`)}
      message={t(`location.problem.${problem}.message`)}
    />
  );
}

interface LocationRemedyButtonProps extends Pick<ButtonProps, 'variant' | 'isCompact'> {
  problem: LocationProblem;
  onLocateAgain: () => void;
}

/** The way out of each location problem. */
export function LocationRemedyButton({
  problem,
  onLocateAgain,
  ...buttonProps
}: LocationRemedyButtonProps) {
  const { t } = useTranslation();
  const { location, openAppSettings } = useServices();
  switch (problem) {
    case 'permission_denied':
    case 'permission_approximate':
      return (
        <Button
          {...buttonProps}
          icon={Settings}
          label={t('common.openSettings')}
          onPress={() => void openAppSettings()}
        />
      );
    case 'services_off':
      return (
        <Button
          {...buttonProps}
          icon={Settings}
          label={t('location.turnOn')}
          onPress={() => void location.openLocationSettings()}
        />
      );
    case 'timeout':
    case 'imprecise':
      return (
        <Button
          {...buttonProps}
          icon={LocateFixed}
          label={t('location.locateAgain')}
          onPress={onLocateAgain}
        />
      );
  }
}
