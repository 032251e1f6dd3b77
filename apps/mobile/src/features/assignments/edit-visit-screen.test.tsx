import { screen } from '@testing-library/react-native';
import { listActiveVisits } from '../../../../server/test/recurring-assignments';
import { createTeamWithVisit, renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { setConditions, tapControl, typeInto } from '../../../test/render-app';

async function openEditor() {
  await tapControl(/^11:00, Súper Nopal/);
  await tapControl('Edit or reassign');
}

async function reassignVisitOffline() {
  const team = await createTeamWithVisit();
  const { device } = await renderPlan(team);
  await setConditions(device, { isAirplaneMode: true });
  await openEditor();
  await tapControl('Promoter, Daniela Ortega');
  await tapControl('Iván Robles', 'radio');
  await tapControl('Reassign visit');
  return { ...team, device };
}

describe('Edit visit', () => {
  it('changes the time', async () => {
    const team = await createTeamWithVisit();
    await renderPlan(team);
    await openEditor();

    await typeInto('Time (optional)', '1415');
    await tapControl('Save changes');

    await waitForServer(() => listActiveVisits(team.promoter), [{ plannedTime: '14:15' }]);
  });

  it('shows an offline reassignment at once', async () => {
    await reassignVisitOffline();

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('sends an offline reassignment on reconnection', async () => {
    const { device, visit, substitute } = await reassignVisitOffline();

    await setConditions(device, { isAirplaneMode: false });

    await waitForServer(() => listActiveVisits(substitute), [{ replacesVisitId: visit.id }]);
  });

  it("explains a conflict on the row of the other editor's version", async () => {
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
