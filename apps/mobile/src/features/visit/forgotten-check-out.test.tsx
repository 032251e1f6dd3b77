import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildAttendance, buildSample } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { renderSignedInApp, tapControl, waitUntilSynced } from '../../../test/render-app';
import { api, createPlannedVisit, getReview } from '../../../test/server';

const planDate = addCalendarDays(toCalendarDate(new Date()), -1);
const lastSampleAt = new Date(`${planDate}T11:20`).toISOString();

/** The visit was opened yesterday at 11:00, and last sampled at 11:20. */
async function renderForgottenVisit(visitFields = { requiredTemplateIds: [] }) {
  const context = await createPlannedVisit(api, { visit: { planDate, ...visitFields } });
  const { promoter, visit } = context;
  const checkInAt = new Date(`${planDate}T11:00`).toISOString();
  await promoter.sendEntries([
    { table: 'attendances', record: buildAttendance({ visitId: visit.id, at: checkInAt }) },
    { table: 'permanence_samples', record: buildSample({ visitId: visit.id, at: lastSampleAt }) },
  ]);
  await renderSignedInApp(promoter, `/visits/${visit.id}`);
  await tapControl('Check out');
  return context;
}

describe('Forgotten check-out', () => {
  it('stores a flagged check-out at the last activity', async () => {
    const { supervisor, visit } = await renderForgottenVisit();

    await tapControl('Check out at 11:20');
    await screen.findByLabelText('Time on site, 20 min');
    await waitUntilSynced();

    expect(await getReview(supervisor, visit)).toMatchObject({
      attendances: [{ type: 'check_in' }, { at: lastSampleAt, isBackdated: true, lat: null }],
      flags: ['backdated_check_out'],
    });
  });

  it('checks out now for a visit that ran past midnight', async () => {
    const { supervisor, visit } = await renderForgottenVisit();

    await tapControl('Check out now');
    await screen.findByText('Done');
    await waitUntilSynced();

    expect((await getReview(supervisor, visit)).flags).toEqual([]);
  });

  it('asks about pending surveys first', async () => {
    await renderForgottenVisit({});

    await tapControl('Check out with pending');
    await tapControl('Check out at 11:20');

    expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
  });
});
