import type { PropsWithChildren } from 'react';
import { ServicesContext } from '@/services/context';
import { RuntimeContext } from './contexts';
import type { Runtime } from './runtime';

export function RuntimeProvider({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={runtime.services}>{children}</ServicesContext>
    </RuntimeContext>
  );
}
