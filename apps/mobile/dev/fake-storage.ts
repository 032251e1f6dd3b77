import type { KeyValueStorage, SecureStorage } from '@/services/storage';
import type { DeviceControls } from './device-controls';

/** `values` outlives the returned object, as a disk outlives the app's process. */
export function createFakeStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: () => Promise.resolve([...values.keys()]),
    getMany: (keys) =>
      Promise.resolve(Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]))),
    setMany(entries) {
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
      return Promise.resolve();
    },
    removeMany(keys) {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}

/** Delegates to `storage`, and rejects every call while `isStorageFailing`. */
export function createFallibleStorage(
  controls: DeviceControls,
  storage: KeyValueStorage,
): KeyValueStorage {
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return controls.getState().isStorageFailing
      ? Promise.reject(new Error('isStorageFailing is true'))
      : operation();
  }
  return {
    getAllKeys: () => runOperation(() => storage.getAllKeys()),
    getMany: (keys) => runOperation(() => storage.getMany(keys)),
    setMany: (entries) => runOperation(() => storage.setMany(entries)),
    removeMany: (keys) => runOperation(() => storage.removeMany(keys)),
  };
}

/** Keeps secrets in `storage`, unencrypted. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async (key) => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
  };
}
