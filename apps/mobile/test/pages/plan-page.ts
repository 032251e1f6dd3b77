import { screen, waitFor } from '@testing-library/react-native';
import { renderSignedInApp, tapControl, typeInto } from '../render-app';

/** Opens the Plan tab on `promoter`'s week, once that week has been downloaded. */
export async function renderPlan({ supervisor, promoter }) {
  const app = await renderSignedInApp(supervisor, `/plan?promoterId=${promoter.id}`);
  await screen.findByText(/visits? this week$/);
  return app;
}

export async function addStore(store) {
  await tapControl('Add store');
  await typeInto('Name, chain or address', store.name);
  await tapControl(new RegExp(`^${store.name}`), 'checkbox');
  await tapControl(/^Done/);
}

/** Waits until `read` resolves to a value that matches `expected`. */
export function waitForServer(read, expected) {
  return waitFor(async () => expect(await read()).toMatchObject(expected));
}
