import type { Runtime } from './runtime';

/** Sends the signed-in user's outbox through the app's own store, with or without any screen. */
export async function flushInBackground(runtime: Runtime): Promise<void> {
  await runtime.restoreState();
  const { session } = runtime.sessions.state.getState();
  if (!session) return;
  const { syncEngine } = await runtime.getUserRuntime(session.user.id);
  await syncEngine.resume();
}
