import { screen } from '@testing-library/react-native';
import {
  createPlanningTeam,
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
  listActiveVisits,
} from '../../../../server/test/recurring-assignments';
import { addStore, renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { tapControl, typeInto } from '../../../test/render-app';
import { api } from '../../../test/server';

async function renderRouteEditor() {
  const team = await createRecurringAssignment(api, { endDate: getDateFromToday(1) });
  await renderPlan(team);
  await tapControl('Weekly routes');
  await tapControl(/Every week/);
  return team;
}

describe('Weekly routes', () => {
  it('starts a route that repeats every 2 weeks', async () => {
    const team = await createPlanningTeam(api);
    await renderPlan(team);

    await tapControl('Weekly routes');
    await tapControl('New route');
    await tapControl('How often, Every week');
    await tapControl('Every 2 weeks', 'radio');
    await addStore(team.store);
    await tapControl('Start 1 route');

    await waitForServer(() => listActiveDates(team.promoter), [0, 14, 28].map(getDateFromToday));
  });

  it('asks for a weekday', async () => {
    await renderPlan(await createPlanningTeam(api));
    await tapControl('New assignment');
    await tapControl('Weekly', 'radio');

    await tapControl(new Date().toLocaleDateString('en', { weekday: 'long' }), 'checkbox');
    await tapControl('Assign visits');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it("changes a route's time from tomorrow", async () => {
    const { promoter } = await renderRouteEditor();

    await typeInto('Time (optional)', '10');
    await tapControl('Save changes');

    const expected = [{ plannedTime: '09:00' }, { plannedTime: '10:00' }];
    await waitForServer(() => listActiveVisits(promoter), expected);
  });

  it('removes an ended route from the list', async () => {
    await renderRouteEditor();

    await tapControl('End route');
    await tapControl('End it');

    expect(await screen.findByText('No weekly routes')).toBeOnTheScreen();
  });
});
