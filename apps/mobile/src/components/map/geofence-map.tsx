import { calculateDistanceM, type Coordinates, type Geofence } from '@field-visit/domain';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/services/context';
import type { MapMarker, MapRegion, MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { MapDiagram } from './map-diagram';
import { StorePin } from './markers';

const REGION_MARGIN_FACTOR = 1.6;
// Beyond this the store would shrink to a dot, so the distance is left to the text.
const MAX_FRAMED_DISTANCE_M = 20_000;

interface GeofenceMapProps extends Pick<MapViewProps, 'onCenterChange'> {
  geofence: Geofence;
  markers?: MapMarker[];
  /** Points to keep in view. One outside the circle is joined to the store by a line. */
  points?: Coordinates[];
}

export function calculateMidpoint(start: Coordinates, end: Coordinates): Coordinates {
  return { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
}

function calculateRegion(geofence: Geofence, outsidePoints: Coordinates[]): MapRegion {
  const [firstPoint] = outsidePoints;
  const center = firstPoint ? calculateMidpoint(geofence, firstPoint) : geofence;
  const reachM = Math.max(
    calculateDistanceM(center, geofence) + geofence.radiusM,
    ...outsidePoints.map((point) => calculateDistanceM(center, point)),
  );
  return { center: { lat: center.lat, lng: center.lng }, spanM: 2 * reachM * REGION_MARGIN_FACTOR };
}

/** Fills its parent. Screen readers skip it, so repeat what it shows in text. */
export function GeofenceMap({
  geofence,
  markers = [],
  points = [],
  onCenterChange,
}: GeofenceMapProps) {
  const MapView = useServices().MapView ?? MapDiagram;
  const { colors, scheme } = useTheme();
  const strokeColor = scheme === 'dark' ? colors.onBrand : colors.brand;
  const center = { lat: geofence.lat, lng: geofence.lng };
  const outsidePoints = points.filter((point) => {
    const distanceM = calculateDistanceM(point, center);
    return distanceM > geofence.radiusM && distanceM <= MAX_FRAMED_DISTANCE_M;
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      <MapView
        region={calculateRegion(geofence, outsidePoints)}
        circle={{ center, radiusM: geofence.radiusM, fillColor: colors.geofence, strokeColor }}
        lines={outsidePoints.map((end) => ({ start: center, end, color: strokeColor }))}
        markers={[{ key: 'store', coordinates: center, content: <StorePin /> }, ...markers]}
        onCenterChange={onCenterChange}
      />
    </View>
  );
}
