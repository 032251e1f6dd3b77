import { screen } from '@testing-library/react-native';
import {
  createRecurringAssignment,
  getDateFromToday,
  listActiveDates,
} from '../../../../server/test/recurring-assignments';
import { renderPlan, waitForServer } from '../../../test/pages/plan-page';
import { tapControl } from '../../../test/render-app';
import { api } from '../../../test/server';

describe('Cover an absence', () => {
  it("moves the day's visits to the substitute", async () => {
    const team = await createRecurringAssignment(api);
    await renderPlan(team);

    await tapControl('Cover an absence');
    await tapControl(/^Covered by/);
    await tapControl('Iván Robles', 'radio');
    await tapControl('Move 1 visit');

    await waitForServer(() => listActiveDates(team.substitute), [getDateFromToday(0)]);
  });

  it('asks for a substitute', async () => {
    await renderPlan(await createRecurringAssignment(api));

    await tapControl('Cover an absence');
    await tapControl('Move 1 visit');

    expect(screen.getByText('Choose who covers these visits.')).toBeOnTheScreen();
  });
});
