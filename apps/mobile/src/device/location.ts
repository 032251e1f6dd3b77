import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationPermission, LocationService } from '@/services/location';

// On Android, `timeInterval` is also the maximum age of a cached fix.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export const deviceLocation: LocationService = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),

  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  isEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(onReading) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp, mocked }) =>
        onReading({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy ?? 0,
          timestampMs: timestamp,
          isMockLocation: mocked ?? null,
        }),
    );
    return () => subscription.remove();
  },

  // iOS offers no link to the system-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
