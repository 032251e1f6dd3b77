import { offsetCoordinates, type Coordinates } from '@field-visit/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import type { MapRegion, MapViewProps } from '@/services/map';

const MARKER_BOX_SIZE = 320;

export interface Size {
  width: number;
  height: number;
}

export function calculatePixelsPerMetre(region: MapRegion, { width, height }: Size): number {
  return Math.min(width, height) / region.spanM;
}

function projectCoordinates({ lat, lng }: Coordinates, region: MapRegion, size: Size) {
  const { center } = region;
  const oneMetreAway = offsetCoordinates(center, 1, 1);
  const scale = calculatePixelsPerMetre(region, size);
  return {
    x: size.width / 2 + (scale * (lng - center.lng)) / (oneMetreAway.lng - center.lng),
    y: size.height / 2 - (scale * (lat - center.lat)) / (oneMetreAway.lat - center.lat),
  };
}

/** The map's shapes drawn to scale with no tiles, for a build that has no map provider. */
export function MapDiagram({ region, circle, lines, markers }: MapViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const projectPoint = (coordinates: Coordinates) => projectCoordinates(coordinates, region, size);
  return (
    <View style={styles.diagram} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={size.width} height={size.height}>
        {circle && (
          <Circle
            cx={projectPoint(circle.center).x}
            cy={projectPoint(circle.center).y}
            r={circle.radiusM * calculatePixelsPerMetre(region, size)}
            fill={circle.fillColor}
            stroke={circle.strokeColor}
            strokeWidth={1.5}
            strokeDasharray="5 4"
          />
        )}
        {lines.map(({ start, end, color }, index) => (
          <Line
            key={index}
            x1={projectPoint(start).x}
            y1={projectPoint(start).y}
            x2={projectPoint(end).x}
            y2={projectPoint(end).y}
            stroke={color}
            strokeWidth={2}
            strokeDasharray="3 4"
          />
        ))}
      </Svg>
      {markers.map(({ key, coordinates, content }) => {
        const { x, y } = projectPoint(coordinates);
        return (
          <View key={key} style={[styles.marker, { left: x, top: y }]}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
