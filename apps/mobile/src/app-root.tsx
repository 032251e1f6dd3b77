import { ExpoRoot } from 'expo-router';
import { RuntimeProvider } from '@/data/runtime-provider';
import type { Runtime } from '@/data/runtime';

const routes = require.context('./app');

/** The whole app. Entry points differ only in the services that they create `runtime` from. */
export function App({ runtime }: { runtime: Runtime }) {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  );
}
