import { buildAttendance, buildVisit } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import {
  createPlanningTeam,
  getDateFromToday,
  listActiveVisits,
} from '../../../../server/test/recurring-assignments';
import { addStore, renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { setConditions, tapControl, typeInto } from '../../../test/render-app';
import { api } from '../../../test/server';

async function createTeamWithVisit(fields = {}) {
  const team = await createPlanningTeam(api);
  const visit = buildVisit({ promoterId: team.promoter.id, storeId: team.store.id, ...fields });
  await team.supervisor.saveRecords('visits', [visit]);
  return { ...team, visit };
}

async function openEditor() {
  await tapControl(/^11:00, Súper Nopal/);
  await tapControl('Edit or reassign');
}

describe('Plan', () => {
  it("shows next week's visit after moving one week ahead", async () => {
    const team = await createTeamWithVisit({ planDate: getDateFromToday(7) });
    await renderPlan(team);

    await tapControl('Next week');

    expect(await screen.findByText(team.store.name)).toBeOnTheScreen();
  });

  it('shows the week of the promoter who is picked', async () => {
    await renderPlan(await createTeamWithVisit());

    await tapControl(/^Promoter, Daniela Ortega/);
    await tapControl('Iván Robles', 'radio');

    expect(await screen.findByText('Nothing planned this week')).toBeOnTheScreen();
  });

  it('opens the review of a started visit', async () => {
    const team = await createTeamWithVisit();
    await team.promoter.saveRecords('attendances', [buildAttendance({ visitId: team.visit.id })]);
    await renderPlan(team);

    await tapControl(/In progress$/);

    expect(await screen.findByText('Timeline')).toBeOnTheScreen();
  });

  it('cancels a visit after confirmation', async () => {
    const team = await createTeamWithVisit();
    await renderPlan(team);

    await tapControl(/^11:00, Súper Nopal/);
    await tapControl('Cancel visit');
    await screen.findByText('Cancel this visit?');
    await tapControl('Cancel visit');

    await waitForServer(() => listActiveVisits(team.promoter), []);
  });
});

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

describe('Edit visit', () => {
  it('changes the time', async () => {
    const team = await createTeamWithVisit();
    await renderPlan(team);
    await openEditor();

    await typeInto('Time (optional)', '1415');
    await tapControl('Save changes');

    await waitForServer(() => listActiveVisits(team.promoter), [{ plannedTime: '14:15' }]);
  });

  it('shows an offline reassignment at once and sends it on reconnection', async () => {
    const team = await createTeamWithVisit();
    const { device } = await renderPlan(team);
    await setConditions(device, { isAirplaneMode: true });
    await openEditor();

    await tapControl('Promoter, Daniela Ortega');
    await tapControl('Iván Robles', 'radio');
    await tapControl('Reassign visit');
    await screen.findByText('Cancelled');
    await setConditions(device, { isAirplaneMode: false });

    const expected = [{ replacesVisitId: team.visit.id }];
    await waitForServer(() => listActiveVisits(team.substitute), expected);
  });

  it("explains a conflict and shows the other editor's version", async () => {
    const team = await createTeamWithVisit();
    await renderPlan(team);
    await openEditor();
    await typeInto('Time (optional)', '1415');
    await team.supervisor.saveRecords('visits', [{ ...team.visit, plannedTime: '16:00' }]);

    await tapControl('Save changes');

    const name = /^16:00, .*Someone else changed this first/;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
