import { offsetCoordinates, type Coordinates, type Geofence } from '@field-visit/domain';
import type { MapRegion } from '@/services/map';
import type { Size } from './map-diagram';

/** The space that a marker needs on each side of its coordinates, in dp. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface FittedMarker {
  coordinates: Coordinates;
  insets: Insets;
}

/** A shape on one axis: its offset from the geofence's centre, and its two insets in dp. */
interface AxisExtent {
  offsetM: number;
  startInset: number;
  endInset: number;
}

const CIRCLE_MARGIN = 24;

function listCircleExtents({ radiusM }: Geofence): AxisExtent[] {
  return [-radiusM, radiusM].map((offsetM) => ({
    offsetM,
    startInset: CIRCLE_MARGIN,
    endInset: CIRCLE_MARGIN,
  }));
}

/** The largest scale, in dp per metre, at which every pair of extents fits in `length`. */
function calculateMaxScale(extents: AxisExtent[], length: number): number {
  const scales = extents.flatMap((first) =>
    extents
      .filter((last) => last.offsetM > first.offsetM)
      .map((last) => (length - first.startInset - last.endInset) / (last.offsetM - first.offsetM)),
  );
  return Math.min(...scales);
}

function calculateCenterM(extents: AxisExtent[], scale: number): number {
  const startM = Math.min(
    ...extents.map(({ offsetM, startInset }) => offsetM - startInset / scale),
  );
  const endM = Math.max(...extents.map(({ offsetM, endInset }) => offsetM + endInset / scale));
  return (startM + endM) / 2;
}

/** The smallest region in which a map of `size` shows the whole geofence and every marker. */
export function fitRegion(geofence: Geofence, markers: FittedMarker[], size: Size): MapRegion {
  const unitOffsetCoordinates = offsetCoordinates(geofence, 1, 1);
  const eastExtents = listCircleExtents(geofence).concat(
    markers.map(({ coordinates, insets }) => ({
      offsetM: (coordinates.lng - geofence.lng) / (unitOffsetCoordinates.lng - geofence.lng),
      startInset: insets.left,
      endInset: insets.right,
    })),
  );
  const northExtents = listCircleExtents(geofence).concat(
    markers.map(({ coordinates, insets }) => ({
      offsetM: (coordinates.lat - geofence.lat) / (unitOffsetCoordinates.lat - geofence.lat),
      startInset: insets.bottom,
      endInset: insets.top,
    })),
  );
  const scale = Math.min(
    calculateMaxScale(eastExtents, size.width),
    calculateMaxScale(northExtents, size.height),
  );
  return {
    center: offsetCoordinates(
      geofence,
      calculateCenterM(northExtents, scale),
      calculateCenterM(eastExtents, scale),
    ),
    spanM: Math.min(size.width, size.height) / scale,
  };
}
