import { offsetCoordinates, type Coordinates } from '@field-visit/domain';
import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { calculatePixelsPerMetre, MapDiagram } from '@/components/map/map-diagram';
import type { MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';

const MAP_BACKGROUND = require('./assets/map-background.png') as number;

/** Draws the real shapes over a schematic street plan, and reports which store it is showing. */
export function createFakeMapView(onShowStore: (coordinates: Coordinates) => void) {
  return function FakeMapView(props: MapViewProps) {
    const { region, circle, onRegionChange } = props;
    const { scheme } = useTheme();
    const [size, setSize] = useState({ width: 1, height: 1 });
    const lastPointRef = useRef({ pageX: 0, pageY: 0 });
    const { lat, lng } = circle?.center ?? region.center;
    useEffect(() => {
      onShowStore({ lat, lng });
    }, [lat, lng]);

    function dragMap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
      const scale = calculatePixelsPerMetre(region, size);
      const northM = (pageY - lastPointRef.current.pageY) / scale;
      const eastM = (lastPointRef.current.pageX - pageX) / scale;
      lastPointRef.current = { pageX, pageY };
      onRegionChange?.({ ...region, center: offsetCoordinates(region.center, northM, eastM) });
    }

    return (
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => onRegionChange !== undefined}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
          lastPointRef.current = { pageX, pageY };
        }}
        onResponderMove={dragMap}
      >
        <Image
          source={MAP_BACKGROUND}
          style={[styles.background, scheme === 'dark' && styles.dark]}
        />
        <MapDiagram {...props} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dark: { opacity: 0.16 },
});
