import { buildVisit } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createPlanningTeam } from '../../../server/test/recurring-assignments';
import { renderSignedInApp, tapControl, typeInto } from '../render-app';
import { api } from '../server';

export async function createTeamWithVisit(fields = {}) {
  const team = await createPlanningTeam(api);
  const visit = buildVisit({ promoterId: team.promoter.id, storeId: team.store.id, ...fields });
  await team.supervisor.saveRecords('visits', [visit]);
  return { ...team, visit };
}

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

/** Waits until `readValue` resolves to a value that matches `expected`. */
export function waitForServer(readValue, expected) {
  return waitFor(async () => expect(await readValue()).toMatchObject(expected));
}
