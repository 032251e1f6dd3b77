import * as Location from 'expo-location';
import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

describe('deviceLocation', () => {
  it.each([
    [{ status: 'undetermined', granted: false }, 'undetermined'],
    [{ status: 'denied', granted: false }, 'denied'],
    [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'granted'],
  ])('maps the permission %j to %s', async (response, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await deviceLocation.getPermission()).toBe(expectedPermission);
  });

  it('reports a missing accuracy as unusable and a missing mock flag as unknown', async () => {
    const onReading = jest.fn();
    Location.watchPositionAsync.mockImplementation(async (_options, callback) =>
      callback({ coords: { latitude: 1, longitude: 2, accuracy: null }, timestamp: 3 }),
    );

    await deviceLocation.watchPosition(onReading);

    expect(onReading).toHaveBeenCalledWith({
      lat: 1,
      lng: 2,
      accuracyM: 0,
      timestampMs: 3,
      isMockLocation: null,
    });
  });
});
