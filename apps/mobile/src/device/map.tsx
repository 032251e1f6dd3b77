import { offsetCoordinates, type Coordinates } from '@field-visit/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import type { MapMarker, MapRegion, MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';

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

export function NativeMapView({ region, circle, lines, markers, onCenterChange }: MapViewProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  // `isGesture` is reported by Google Maps only, so a drag is tracked here.
  const isDraggedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { center, spanM } = region;
  const { lat, lng } = center;
  const nativeRegion = useMemo(
    () => toNativeRegion({ center: { lat, lng }, spanM }),
    [lat, lng, spanM],
  );
  const isMovable = onCenterChange !== undefined;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(nativeRegion);
  }, [isReady, nativeRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={nativeRegion}
      userInterfaceStyle={scheme}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => (isDraggedRef.current = true)}
      onRegionChangeComplete={({ latitude, longitude }) => {
        if (isDraggedRef.current) onCenterChange?.({ lat: latitude, lng: longitude });
        isDraggedRef.current = false;
      }}
    >
      <Circle
        center={toLatLng(circle.center)}
        radius={circle.radiusM}
        fillColor={circle.fillColor}
        strokeColor={circle.strokeColor}
        strokeWidth={1.5}
        lineDashPattern={DASH_PATTERN}
      />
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
        <DrawnMarker key={`${scheme} ${key}`} {...marker} />
      ))}
    </MapView>
  );
}
