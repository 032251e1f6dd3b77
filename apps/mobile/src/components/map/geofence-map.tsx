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
  return frameCircle({ ...center, radiusM: reachM });
}

/** Fills its parent. Screen readers skip it, so repeat what it shows in text. */
export function GeofenceMap({ geofence, markers = [], points = [] }: GeofenceMapProps) {
  const MapView = useServices().MapView ?? MapDiagram;
  const theme = useTheme();
  const circle = buildGeofenceCircle(geofence, theme);
  const { center, strokeColor } = circle;
  const outsidePoints = points.filter((point) => {
    const distanceM = calculateDistanceM(point, center);
    return distanceM > geofence.radiusM && distanceM <= MAX_FRAMED_DISTANCE_M;
  });
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.surface }]}>
      <MapView
        region={calculateRegion(geofence, outsidePoints)}
        circle={circle}
        lines={outsidePoints.map((end) => ({ start: center, end, color: strokeColor }))}
        markers={[{ key: 'store', coordinates: center, content: <StorePin /> }, ...markers]}
      />
    </View>
  );
}
