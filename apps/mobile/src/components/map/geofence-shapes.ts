import type { Geofence } from '@field-visit/domain';
import type { MapCircle, MapRegion } from '@/services/map';
import type { useTheme } from '@/ui/theme';

const REGION_MARGIN_FACTOR = 1.6;

export function buildGeofenceCircle(
  { lat, lng, radiusM }: Geofence,
  { colors, scheme }: ReturnType<typeof useTheme>,
): MapCircle {
  const strokeColor = scheme === 'dark' ? colors.onBrand : colors.brand;
  return { center: { lat, lng }, radiusM, fillColor: colors.geofence, strokeColor };
}

/** The region that shows the whole circle, with a margin. */
export function frameCircle({ lat, lng, radiusM }: Geofence): MapRegion {
  return { center: { lat, lng }, spanM: 2 * radiusM * REGION_MARGIN_FACTOR };
}
