import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@/api/session-manager';
import { SessionContext, useRuntime, UserRuntimeContext } from '@/data/contexts';
import { usePermanenceSampling } from '@/data/location/use-permanence-sampling';
import { PlanProvider } from '@/data/plan-provider';
import { useAutomaticSync } from '@/data/use-automatic-sync';
import { StorageGate } from './storage-gate';

interface SignedInLayoutProps {
  /** Drawn above every signed-in screen. */
  overlay: ReactNode;
}

/** A component of its own, so that what these hooks observe does not re-render the navigator. */
function BackgroundWork() {
  useAutomaticSync();
  usePermanenceSampling();
  return null;
}

function UserScope({ session, overlay }: SignedInLayoutProps & { session: Session }) {
  const { getUserRuntime } = useRuntime();
  const userId = session.user.id;
  const loadUserRuntime = useCallback(() => getUserRuntime(userId), [getUserRuntime, userId]);
  return (
    <StorageGate load={loadUserRuntime}>
      {(userRuntime) => (
        <SessionContext value={session}>
          <UserRuntimeContext value={userRuntime}>
            <QueryClientProvider client={userRuntime.queryClient}>
              <PlanProvider>
                <BackgroundWork />
                <Stack screenOptions={{ headerShown: false }} />
                {overlay}
              </PlanProvider>
            </QueryClientProvider>
          </UserRuntimeContext>
        </SessionContext>
      )}
    </StorageGate>
  );
}

export function SignedInLayout({ overlay }: SignedInLayoutProps) {
  const session = useStore(useRuntime().sessions.state, (state) => state.session);
  return session && <UserScope key={session.user.id} session={session} overlay={overlay} />;
}
