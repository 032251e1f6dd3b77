import { useCallback, useEffect, useRef, useState } from 'react';
import type { LocationPermission } from '@/services/location';
import { useServices } from '@/services/context';
import { useOnForeground } from '../use-app-state';
import { acquireFix, type Fix, type FixResult, type LocationProblem } from './acquire-fix';

const MAX_FIX_REUSE_AGE_MS = 30_000;

export interface LocationState {
  isLocating: boolean;
  fix?: Fix;
  problem?: LocationProblem;
}

/**
 * The position for one screen. Its functions resolve to undefined if the screen has closed or a
 * newer request has started, so that a late fix triggers nothing.
 */
export function useLocation() {
  const services = useServices();
  const { location, clock } = services;
  const [state, setState] = useState<LocationState>({ isLocating: false });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runRequest = useCallback(
    async (getPermission: () => Promise<LocationPermission>): Promise<FixResult | undefined> => {
      controllerRef.current?.abort();
      const { signal } = (controllerRef.current = new AbortController());
      setState(({ fix }) => ({ isLocating: true, fix }));
      const result = await getPermission()
        .then((permission) => acquireFix(services, permission, signal))
        .catch((): FixResult => ({ problem: 'timeout' }));
      if (signal.aborted) return undefined;
      setState({ isLocating: false, ...result });
      return result;
    },
    [services],
  );

  /** Asks for permission if it is missing. */
  const locate = useCallback(
    () =>
      runRequest(async () =>
        (await location.getPermission()) === 'granted' ? 'granted' : location.requestPermission(),
      ),
    [location, runRequest],
  );

  /** Locates only if that needs no prompt, since permission is first requested at check-in. */
  const locateIfPermitted = useCallback(async () => {
    const permission = await location.getPermission().catch(() => 'undetermined' as const);
    if (permission === 'granted') await runRequest(() => Promise.resolve(permission));
  }, [location, runRequest]);

  // The user may be returning from the system settings.
  useOnForeground(() => {
    if (state.problem) void locateIfPermitted();
  });

  /** The fix on screen if it is recent, and otherwise a new one. */
  async function getCurrentFix(): Promise<FixResult | undefined> {
    const { fix } = state;
    const ageMs = fix ? Math.abs(clock.getNow().getTime() - fix.receivedAtMs) : Infinity;
    return fix && ageMs <= MAX_FIX_REUSE_AGE_MS ? { fix } : locate();
  }

  const clearProblem = () => setState({ isLocating: false });

  return { ...state, locate, locateIfPermitted, getCurrentFix, clearProblem };
}
