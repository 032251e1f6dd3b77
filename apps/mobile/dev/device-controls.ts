import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationPermission } from '@/services/location';

/** The simulated state of the phone, set by the preview's panel or by a test. */
export interface DeviceConditions {
  isAirplaneMode: boolean;
  /** Otherwise the connection is mobile data. */
  isWifi: boolean;
  /** From the store. Null when no fix ever arrives. */
  distanceM: number | null;
  accuracyM: number;
  isLocationEnabled: boolean;
  /** An `undetermined` permission is granted when the app asks for it. */
  locationPermission: LocationPermission;
  isCameraAllowed: boolean;
  /** `unavailable` reports an error, as a camera in use does. `crashing` throws while rendering. */
  cameraStatus: 'working' | 'unavailable' | 'crashing';
  isMicrophoneAllowed: boolean;
  isStorageLow: boolean;
  /** Every read and write of the key-value storage is rejected. */
  isStorageFailing: boolean;
  /** A web view reports that its page's process has ended. */
  isWebPageCrashing: boolean;
  /** BCP 47. The app reads it at launch and on returning to the foreground. */
  languageTag: string;
}

export type DeviceControls = StoreApi<DeviceConditions>;

export const DEFAULT_CONDITIONS: DeviceConditions = {
  isAirplaneMode: false,
  isWifi: false,
  distanceM: 40,
  accuracyM: 18,
  isLocationEnabled: true,
  locationPermission: 'granted',
  isCameraAllowed: true,
  cameraStatus: 'working',
  isMicrophoneAllowed: true,
  isStorageLow: false,
  isStorageFailing: false,
  isWebPageCrashing: false,
  languageTag: 'en-US',
};

export function createDeviceControls(conditions: Partial<DeviceConditions> = {}): DeviceControls {
  return createStore(() => ({ ...DEFAULT_CONDITIONS, ...conditions }));
}
