import type { VisitFlag } from '@field-visit/domain';
import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/rotate-ccw';
import Images from 'lucide-react-native/icons/images';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { IconSource } from '@/ui/icon';
import type { Status } from '@/ui/status-chip';

const FLAG_ICONS: Record<VisitFlag, IconSource> = {
  mock_location: Radar,
  impossible_travel: Gauge,
  duplicate_photo: Images,
  outside_geofence: MapPinOff,
  location_unavailable: LocateOff,
  clock_adjusted: ClockAlert,
  backdated_check_out: History,
  captured_after_cancellation: Ban,
};

export function getFlagStatus(t: TFunction, flag: VisitFlag): Status {
  return { icon: FLAG_ICONS[flag], tone: 'warning', label: t(`flag.label.${flag}`) };
}

export function getZeroSalesStatus(t: TFunction): Status {
  return { icon: TrendingDown, tone: 'danger', label: t('flag.zeroSales') };
}
