import { screen } from '@testing-library/react-native';
import {
  createPlanningTeam,
  listActiveVisits,
} from '../../../../server/test/recurring-assignments';
import { addStore, renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { setConditions, tapControl, typeInto } from '../../../test/render-app';
import { api } from '../../../test/server';

describe('New assignment', () => {
  it('assigns a store with a time and an optional survey', async () => {
    const { store, template, ...team } = await createPlanningTeam(api);
    await renderPlan(team);

    await tapControl('New assignment');
    await addStore(store);
    await typeInto(`Time at ${store.name}`, '930');
    await tapControl(new RegExp(`^${template.title}`), 'checkbox');
    await tapControl(`${template.title} is required`, 'switch');
    await tapControl('Assign 1 visit');

    await waitForServer(
      () => listActiveVisits(team.promoter),
      [{ plannedTime: '09:30', templateIds: [template.id], requiredTemplateIds: [] }],
    );
  });

  it('returns to the plan of the promoter who was assigned', async () => {
    const team = await createPlanningTeam(api);
    await renderPlan(team);

    await tapControl('New assignment');
    await tapControl('Promoter, Daniela Ortega');
    await tapControl('Iván Robles', 'radio');
    await addStore(team.store);
    await tapControl('Assign 1 visit');

    const name = 'Promoter, Iván Robles, 1 visit this week';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('asks for a store', async () => {
    await renderPlan(await createPlanningTeam(api));

    await tapControl('New assignment');
    await tapControl('Assign visits');

    expect(screen.getByText('Add at least one store.')).toBeOnTheScreen();
  });

  it('explains an invalid time', async () => {
    const team = await createPlanningTeam(api);
    await renderPlan(team);
    await tapControl('New assignment');
    await addStore(team.store);

    await typeInto(`Time at ${team.store.name}`, '2560');
    await tapControl('Assign 1 visit');

    expect(screen.getByText(/^Enter a 24-hour time/)).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderPlan(await createPlanningTeam(api));
    await tapControl('New assignment');
    await tapControl('Weekly', 'radio');

    await tapControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('names the store of an offline assignment in the Sync queue', async () => {
    const team = await createPlanningTeam(api);
    const { device } = await renderPlan(team);
    await setConditions(device, { isAirplaneMode: true });
    await tapControl('New assignment');
    await addStore(team.store);
    await tapControl('Assign 1 visit');

    await tapControl('Open sync queue');

    expect(
      await screen.findByLabelText(new RegExp(`^Assignment, ${team.store.name}`)),
    ).toBeOnTheScreen();
  });
});
