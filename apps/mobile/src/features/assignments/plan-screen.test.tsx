import { buildAttendance } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { getDateFromToday, listActiveVisits } from '../../../../server/test/recurring-assignments';
import { createTeamWithVisit, renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { tapControl } from '../../../test/render-app';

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
