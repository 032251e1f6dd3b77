import type { Coordinates } from '@field-visit/domain';
import type { ReactNode } from 'react';

export interface MapRegion {
  center: Coordinates;
  /** The distance across the map's shorter side. */
  spanM: number;
}

export interface MapMarker {
  /** Native markers are drawn once, so `key` must change whenever `content` does. */
  key: string;
  coordinates: Coordinates;
  /** Centred on the coordinates. */
  content: ReactNode;
}

export interface MapCircle {
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

/** The map fills its parent. It moves to `region` whenever the region's values change. */
export interface MapViewProps {
  region: MapRegion;
  circle?: MapCircle;
  lines: { start: Coordinates; end: Coordinates; color: string }[];
  markers: MapMarker[];
  /** Makes the map movable, and reports the user's pan or zoom. Pass the result as `region`. */
  onRegionChange?: (region: MapRegion) => void;
}
