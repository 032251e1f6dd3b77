import { calculateDistanceM, type Coordinates, type Geofence } from '@field-visit/domain';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/services/context';
import type { MapMarker, MapRegion } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { buildGeofenceCircle, frameCircle } from './geofence-shapes';
import { MapDiagram } from './map-diagram';
import { StorePin } from './markers';

// Beyond this the store would shrink to a dot, so the distance is left to the text.
const MAX_FRAMED_DISTANCE_M = 20_000;

interface GeofenceMapProps {
  geofence: Geofence;
  markers?: MapMarker[];
  /** Points to keep in view. One outside the circle is joined to the store by a line. */
  points?: Coordinates[];
  /** Defaults to a region that shows the geofence and `points` on a map of any proportions. */
  region?: MapRegion;
}

export function calculateMidpoint(start: Coordinates, end: Coordinates): Coordinates {
  return { lat: (start.lat + end.lat) / 2, lng: (start.lng + end.lng) / 2 };
}

/** Whether the map includes `point` in its region. */
export function isWithinMapRange(point: Coordinates, geofence: Geofence): boolean {
  return calculateDistanceM(point, geofence) <= MAX_FRAMED_DISTANCE_M;
}

function calculateRegion(geofence: Geofence, outsidePoints: Coordinates[]): MapRegion {
  const [firstPoint] = outsidePoints;
  const center = firstPoint ? calculateMidpoint(geofence, firstPoint) : geofence;
  const radiusM = Math.max(
    calculateDistanceM(center, geofence) + geofence.radiusM,
    ...outsidePoints.map((point) => calculateDistanceM(center, point)),
  );
  return frameCircle({ ...center, radiusM });
}

/** Fills its parent. Screen readers skip it, so repeat what it shows in text. */
export function GeofenceMap({ geofence, markers = [], points = [], region }: GeofenceMapProps) {
  const MapView = useServices().MapView ?? MapDiagram;
  const theme = useTheme();
  const circle = buildGeofenceCircle(geofence, theme);
  const { center, strokeColor } = circle;
  const outsidePoints = points.filter(
    (point) =>
      isWithinMapRange(point, geofence) && calculateDistanceM(point, center) > geofence.radiusM,
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.surface }]}>
      <MapView
        region={region ?? calculateRegion(geofence, outsidePoints)}
        circle={circle}
        lines={outsidePoints.map((end) => ({ start: center, end, color: strokeColor }))}
        markers={[{ key: 'store', coordinates: center, content: <StorePin /> }, ...markers]}
      />
    </View>
  );
}
