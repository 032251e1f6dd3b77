import { offsetCoordinates, type Coordinates } from '@field-visit/domain';
import type { LocationService } from '@/services/location';
import type { Clock } from '@/services/services';
import type { DeviceControls } from './device-controls';

// A unit vector: the position lies to the south-west of the store.
const NORTH_COMPONENT = -0.8;
const EAST_COMPONENT = -0.6;

export function createFakeLocation(
  controls: DeviceControls,
  clock: Clock,
  getStoreCoordinates: () => Coordinates,
): LocationService {
  const getPermission = () => Promise.resolve(controls.getState().locationPermission);
  return {
    getPermission,

    requestPermission() {
      if (controls.getState().locationPermission === 'undetermined') {
        controls.setState({ locationPermission: 'granted' });
      }
      return getPermission();
    },

    isEnabled: () => Promise.resolve(controls.getState().isLocationEnabled),

    watchPosition(onReading) {
      function emitReading(): void {
        const { distanceM, accuracyM } = controls.getState();
        if (distanceM === null) return;
        onReading({
          ...offsetCoordinates(
            getStoreCoordinates(),
            NORTH_COMPONENT * distanceM,
            EAST_COMPONENT * distanceM,
          ),
          accuracyM,
          timestampMs: clock.getNow().getTime(),
          isMockLocation: false,
        });
      }
      emitReading();
      return Promise.resolve(controls.subscribe(emitReading));
    },

    openLocationSettings() {
      controls.setState({ isLocationEnabled: true });
      return Promise.resolve();
    },
  };
}
