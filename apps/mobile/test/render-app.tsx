import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { AppState } from 'react-native';
import { createRuntime } from '@/data/runtime';
import { RuntimeProvider } from '@/data/runtime-provider';
import { createDevice } from './create-device';
import { TEST_PASSWORD } from './server';

const routes = getMockContext('./src/app');

/** Launches the real routes on `device`, at `path`. Rendering again on one device is a restart. */
export function renderApp(device = createDevice(), path = '/') {
  const runtime = createRuntime(device.services);
  render(
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routes} location={path} />
    </RuntimeProvider>,
  );
  return runtime;
}

export function restartApp(device, path = '/') {
  screen.unmount();
  return renderApp(device, path);
}

/** Waits for an enabled control with this accessible name, then presses it. */
export async function tapControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function typeInto(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function waitUntilGone(text) {
  await waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

export async function signIn({ username, password = TEST_PASSWORD }) {
  await typeInto('Username', username);
  await typeInto('Password', password);
  await tapControl('Sign in');
}

/** Launches the app at `path` with `user` already signed in. */
export async function renderSignedInApp(user, path = '/', device = createDevice()) {
  await createRuntime(device.services).sessions.signIn(user.username, TEST_PASSWORD);
  return { device, runtime: renderApp(device, path) };
}

export function setConditions(device, conditions) {
  return act(async () => device.setConditions(conditions));
}

export function setAppState(status) {
  AppState.currentState = status;
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(status)));
}

export function waitUntilSynced() {
  return screen.findByRole('button', { name: 'Sync queue, Synced' });
}
