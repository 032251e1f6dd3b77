import { calculateDistanceM, offsetCoordinates } from '@field-visit/domain';
import { STORE_COORDINATES } from '@field-visit/domain/test';
import { fitRegion } from './fit-region';

const GEOFENCE = { ...STORE_COORDINATES, radiusM: 76 };
const SIZE = { width: 400, height: 200 };

function buildMarker(northM, eastM, insets = {}) {
  return {
    coordinates: offsetCoordinates(GEOFENCE, northM, eastM),
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
  };
}

it('fills the shorter side with the geofence and its margins', () => {
  expect(fitRegion(GEOFENCE, [], SIZE).spanM).toBeCloseTo(200);
});

it('keeps the scale for a marker that fits along the longer side', () => {
  expect(fitRegion(GEOFENCE, [buildMarker(0, -290)], SIZE).spanM).toBeCloseTo(200);
});

it('zooms out for the label of a marker', () => {
  const marker = buildMarker(0, -276, { left: 200 });

  expect(fitRegion(GEOFENCE, [marker], SIZE).spanM).toBeCloseTo(400);
});

it('centres the map between the outermost edges', () => {
  const { center } = fitRegion(GEOFENCE, [buildMarker(0, -300)], SIZE);

  expect(calculateDistanceM(center, offsetCoordinates(GEOFENCE, 0, -100))).toBeCloseTo(0);
});
