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

  it.each([
    ['the coordinates and timestamp', { lat: 1, lng: 2, timestampMs: 3 }],
    ['a missing accuracy as 0, which is unusable', { accuracyM: 0 }],
    ['a missing mock flag as unknown', { isMockLocation: null }],
  ])('reports %s', async (_description, expectedFields) => {
    const onReading = jest.fn();
    Location.watchPositionAsync.mockImplementation(async (_options, callback) =>
      callback({ coords: { latitude: 1, longitude: 2, accuracy: null }, timestamp: 3 }),
    );

    await deviceLocation.watchPosition(onReading);

    expect(onReading.mock.lastCall[0]).toMatchObject(expectedFields);
  });

  it("removes the library's subscription when the watch ends", async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValue(subscription);
    const endWatch = await deviceLocation.watchPosition(jest.fn());

    endWatch();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
