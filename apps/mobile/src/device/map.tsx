import { offsetCoordinates, type Coordinates } from '@field-visit/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { MapMarker, MapRegion, MapViewProps } from '@/services/map';
import { useTheme, type ColorScheme } from '@/ui/theme';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [5, 4];
const MARKER_DRAW_DURATION_MS = 1000;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion({ center, spanM }: MapRegion): Region {
  const corner = offsetCoordinates(center, spanM, spanM);
  return {
    ...toLatLng(center),
    latitudeDelta: corner.lat - center.lat,
    longitudeDelta: corner.lng - center.lng,
  };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  const center = { lat: latitude, lng: longitude };
  const oneMeter = toNativeRegion({ center, spanM: 1 });
  const heightM = latitudeDelta / oneMeter.latitudeDelta;
  // The longitude delta is negative when the map spans the antimeridian.
  const widthM = Math.abs(longitudeDelta) / oneMeter.longitudeDelta;
  return { center, spanM: Math.min(heightM, widthM) };
}

/** Android redraws a marker on every frame while it tracks changes, so it stops once drawn. */
function DrawnMarker({ coordinates, content }: Omit<MapMarker, 'key'>) {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker coordinate={toLatLng(coordinates)} anchor={CENTER_ANCHOR} tracksViewChanges={isDrawing}>
      {content}
    </Marker>
  );
}

export function NativeMapView(props: MapViewProps) {
  const { scheme } = useTheme();
  // Android reads `userInterfaceStyle` only when it creates the map, and draws each marker once.
  return <ThemedMap key={scheme} scheme={scheme} {...props} />;
}

type ThemedMapProps = MapViewProps & { scheme: ColorScheme };

function ThemedMap({ scheme, region, circle, lines, markers, onRegionChange }: ThemedMapProps) {
  const mapRef = useRef<MapView>(null);
  // `isGesture` is reported by Google Maps only, and `onPanDrag` misses a zoom.
  const isTouchedRef = useRef(false);
  const reportedRegionRef = useRef<MapRegion>(null);
  const [isReady, setIsReady] = useState(false);
  const { center, spanM } = region;
  const { lat, lng } = center;
  const isMovable = onRegionChange !== undefined;

  useEffect(() => {
    const reported = reportedRegionRef.current;
    // Animating to where the user has just put the map would interrupt their next gesture.
    const isShown =
      reported?.center.lat === lat && reported.center.lng === lng && reported.spanM === spanM;
    if (!isReady || isShown) return;
    isTouchedRef.current = false;
    reportedRegionRef.current = null;
    mapRef.current?.animateToRegion(toNativeRegion({ center: { lat, lng }, spanM }));
  }, [isReady, lat, lng, spanM]);

  function reportGesture(nativeRegion: Region): void {
    if (!isTouchedRef.current) return;
    reportedRegionRef.current = toMapRegion(nativeRegion);
    onRegionChange?.(reportedRegionRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={scheme}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onTouchStart={() => (isTouchedRef.current = true)}
      onPanDrag={() => (isTouchedRef.current = true)}
      onRegionChangeComplete={reportGesture}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusM}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
          strokeWidth={1.5}
          lineDashPattern={DASH_PATTERN}
        />
      )}
      {lines.map(({ start, end, color }, index) => (
        <Polyline
          key={index}
          coordinates={[toLatLng(start), toLatLng(end)]}
          strokeColor={color}
          strokeWidth={2}
          lineDashPattern={DASH_PATTERN}
        />
      ))}
      {markers.map(({ key, ...marker }) => (
        <DrawnMarker key={key} {...marker} />
      ))}
    </MapView>
  );
}
