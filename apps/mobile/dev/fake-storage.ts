import type { KeyValueStorage, SecureStorage } from '@/services/storage';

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

/** Keeps secrets in `storage`, unencrypted. */
export function createFakeSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    getItem: async (key) => (await storage.getMany([key]))[key] ?? null,
    setItem: (key, value) => storage.setMany({ [key]: value }),
    removeItem: (key) => storage.removeMany([key]),
  };
}
