import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { renderOpenVisit, renderPlannedVisit } from '../../../test/pages/visit-page';
import {
  renderSignedInApp,
  restartApp,
  tapControl,
  waitUntilSynced,
} from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, getReview } from '../../../test/server';

describe('Visit detail', () => {
  it('offers no check-in for a visit of another day', async () => {
    await renderPlannedVisit({
      visit: { planDate: addCalendarDays(toCalendarDate(new Date()), 1) },
    });

    expect(screen.getByText(/^You can check in on/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check in' })).toBeNull();
  });

  it('leads to the open visit instead of opening a second', async () => {
    const context = await createPlannedVisit(api, { store: { name: 'Alba Roma Norte' } });
    await context.promoter.saveRecords('attendances', [
      buildAttendance({ visitId: context.visit.id }),
    ]);
    const { visit: secondVisit } = await assignVisit(context);
    await renderSignedInApp(context.promoter, `/visits/${secondVisit.id}`);

    await tapControl('Check in');

    expect(
      await screen.findByText('Check out of Alba Roma Norte before you check in here.'),
    ).toBeOnTheScreen();
  });

  it('asks before checking out with a required survey pending', async () => {
    await renderOpenVisit();

    await tapControl('Check out');
    await tapControl('Check out with pending');

    expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
  });

  it('checks out without a location after a confirmation', async () => {
    const { supervisor, visit } = await renderOpenVisit({
      conditions: { isLocationEnabled: false },
      visit: { requiredTemplateIds: [] },
    });

    await tapControl('Check out');
    await tapControl('Check out without location');
    await screen.findByText('Re-enter visit');
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).flags).toEqual(['location_unavailable']);
  });

  it('shows a failed save and stays unstarted', async () => {
    const { device } = await renderPlannedVisit();
    device.services.storage.setMany = () => Promise.reject(new Error('The disk is full'));

    await tapControl('Check in');

    expect(await screen.findByText('This wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByText('Planned')).toBeOnTheScreen();
  });

  it('takes another permanence sample once ten minutes have passed', async () => {
    const { device, promoter, visit } = await renderPlannedVisit();
    await tapControl('Check in');
    await waitUntilSynced();

    device.advanceClock(10 * 60_000);
    restartApp(device);

    await waitFor(async () =>
      expect((await getReview(promoter, visit)).permanenceSamples).toHaveLength(2),
    );
  });

  it('checks out of a cancelled visit without asking for its surveys', async () => {
    const { promoter, supervisor, visit } = await createPlannedVisit(api);
    await supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
    await renderSignedInApp(promoter, `/visits/${visit.id}`);
    await screen.findByText('Cancelled by supervisor');

    await tapControl('Check out');

    expect(await screen.findByText(/^In \d\d:\d\d, out/)).toBeOnTheScreen();
  });
});
