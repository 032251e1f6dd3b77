import type { Position } from '@field-visit/domain';

export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationReading extends Position {
  /** When the fix was made, on the location provider's clock. */
  timestampMs: number;
  isMockLocation: boolean | null;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isEnabled(): Promise<boolean>;
  /** Resolves to a function that ends the watch. The first reading may be an old, cached one. */
  watchPosition(onReading: (reading: LocationReading) => void): Promise<() => void>;
  /** Opens the system screen, or dialog, that turns location services on. */
  openLocationSettings(): Promise<void>;
}
