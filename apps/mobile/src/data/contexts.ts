import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@/api/session-manager';
import { useRequiredContext } from '@/services/context';
import type { LocalState } from '@/sync/local-state';
import type { Runtime } from './runtime';
import type { Settings } from './settings';
import type { UserRuntime } from './user-runtime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useSettings(): Settings {
  return useStore(useRuntime().settings.state);
}

/** Available on signed-in screens. */
export function useUserRuntime(): UserRuntime {
  return useRequiredContext(UserRuntimeContext, 'UserRuntimeContext');
}

/** Available on signed-in screens. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** `select` must return a stored value or a primitive, not a new object. */
export function useLocalState<Selection>(select: (state: LocalState) => Selection): Selection {
  return useStore(useUserRuntime().localStore.state, select);
}
