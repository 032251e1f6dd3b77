import { describe, expect, it } from 'vitest';
import { buildPosition, buildStore } from '../test/builders';
import { calculateDistanceM, checkGeofence, isUsableAccuracy } from './geofence';

describe('calculateDistanceM', () => {
  // From C. F. F. Karney, "Test set for geodesics", DOI 10.5281/zenodo.32156 (CC0).
  it.each([
    [0.003312, 0.0, 0.001762, 32.846795, 3656488.447219],
    [20.423135, 0.0, -21.179388, 179.757117, 19917969.342367],
    [35.602541, 0.0, -19.4062, 78.9958, 10299779.632842],
  ])('is within 0.6%% of the geodesic from %d, %d', (startLat, startLng, lat, lng, expectedM) => {
    const distanceM = calculateDistanceM({ lat: startLat, lng: startLng }, { lat, lng });

    expect(Math.abs(distanceM / expectedM - 1)).toBeLessThan(0.006);
  });

  it('takes the short way across the antimeridian', () => {
    const distanceM = calculateDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 });

    expect(distanceM).toBeCloseTo(111.2, 1);
  });
});

describe('checkGeofence with a radius of 150 m', () => {
  it.each([
    { distanceM: 40, accuracyM: 10, inside: true },
    { distanceM: 159.9, accuracyM: 10, inside: true },
    { distanceM: 160.1, accuracyM: 10, inside: false },
    { distanceM: 249.9, accuracyM: 200, inside: true },
    { distanceM: 250.1, accuracyM: 200, inside: false },
  ])('gives inside=$inside at $distanceM m ±$accuracyM m', ({ distanceM, accuracyM, inside }) => {
    const result = checkGeofence(buildPosition(distanceM, accuracyM), buildStore());

    expect(result.inside).toBe(inside);
  });
});

describe('isUsableAccuracy', () => {
  it.each([
    [200, true],
    [200.1, false],
    [0, false],
    [-1, false],
  ])('for %d m is %s', (accuracyM, expected) => {
    expect(isUsableAccuracy(accuracyM)).toBe(expected);
  });
});
