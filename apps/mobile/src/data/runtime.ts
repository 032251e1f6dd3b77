import { createSessionManager } from '@/api/session-manager';
import type { Services } from '@/services/services';
import { createSettingsStore } from './settings';
import { openUserRuntime, type UserRuntime } from './user-runtime';

export type Runtime = ReturnType<typeof createRuntime>;

/** Caches a promise by key, and forgets it if it rejects so that the call can be retried. */
function getCachedPromise<Value>(
  promises: Map<string, Promise<Value>>,
  key: string,
  start: () => Promise<Value>,
): Promise<Value> {
  const promise =
    promises.get(key) ??
    start().catch((error: unknown) => {
      promises.delete(key);
      throw error;
    });
  promises.set(key, promise);
  return promise;
}

/** The app's long-lived objects, independent of React. An entry point creates exactly one. */
export function createRuntime(services: Services) {
  const sessions = createSessionManager(services);
  const settings = createSettingsStore(services.storage);
  const restorations = new Map<string, Promise<void>>();
  const userRuntimes = new Map<string, Promise<UserRuntime>>();

  return {
    services,
    sessions,
    settings,

    /** Reads the session and the settings from the device, once. */
    async restoreState(): Promise<void> {
      await Promise.all([
        getCachedPromise(restorations, 'session', sessions.restoreSession),
        getCachedPromise(restorations, 'settings', settings.restoreSettings),
      ]);
    },

    /** Always the same instance for a user, so that one store serializes all of their writes. */
    getUserRuntime: (userId: string) =>
      getCachedPromise(userRuntimes, userId, () =>
        openUserRuntime(services, sessions, settings, userId),
      ),
  };
}
