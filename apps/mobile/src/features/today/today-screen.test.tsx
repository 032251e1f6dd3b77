import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildAttendance, buildMissedVisitReport } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import { formatLongDate, openCalendarAt } from '../../../test/pages/today-page';
import { renderSignedInApp, setConditions, tapControl } from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, createTeam } from '../../../test/server';

const DAY_MS = 24 * 3_600_000;

function getDate(dayOffset) {
  return addCalendarDays(toCalendarDate(new Date()), dayOffset);
}

describe("Today's calendar", () => {
  it.each([-7, 14])('opens the plan %d days from today', async (dayOffset) => {
    const planDate = getDate(dayOffset);
    const { promoter } = await createPlannedVisit(api, { visit: { planDate } });
    await renderSignedInApp(promoter);
    await openCalendarAt(planDate);

    await tapControl(formatLongDate(planDate));

    expect(await screen.findByText('0 of 1 visited')).toBeOnTheScreen();
  });

  it.each([-8, 15])('disables the date %d days from today', async (dayOffset) => {
    const date = getDate(dayOffset);
    await renderSignedInApp((await createTeam(api)).promoter);

    await openCalendarAt(date);

    expect(await screen.findByRole('button', { name: formatLongDate(date) })).toBeDisabled();
  });
});

describe('Today', () => {
  it('says when no store is planned', async () => {
    const { promoter } = await createTeam(api);

    await renderSignedInApp(promoter);

    expect(await screen.findByText('No stores planned for today.')).toBeOnTheScreen();
  });

  it('loads the plan on a retry after an error', async () => {
    const { promoter, store } = await createPlannedVisit(api);
    const device = createDevice();
    const { fetch } = device.services;
    let isPlanFailing = true;
    device.services.fetch = (url, init) =>
      fetch(isPlanFailing ? url.replace('/plan', '/no-such-route') : url, init);
    await renderSignedInApp(promoter, '/', device);
    await screen.findByText('Couldn’t load your plan');

    isPlanFailing = false;
    await tapControl('Try again');

    expect(await screen.findByText(store.name)).toBeOnTheScreen();
  });

  it('shows the next day when midnight passes offline', async () => {
    const context = await createPlannedVisit(api, { store: { name: 'Alba Roma Norte' } });
    await assignVisit(context, {
      store: { name: 'Alba Portales' },
      visit: { planDate: getDate(1) },
    });
    const { device } = await renderSignedInApp(context.promoter);
    await screen.findByText('Alba Roma Norte');
    await setConditions(device, { isAirplaneMode: true });

    device.advanceClock(DAY_MS);

    expect(await screen.findByText('Alba Portales')).toBeOnTheScreen();
    expect(screen.queryByText('Alba Roma Norte')).toBeNull();
  });

  it('keeps an open visit from before the plan window on top', async () => {
    const context = await createPlannedVisit(api, {
      store: { name: 'Alba Roma Norte' },
      visit: { planDate: getDate(-40), plannedTime: '15:00' },
    });
    const at = new Date(Date.now() - 40 * DAY_MS).toISOString();
    await context.promoter.saveRecords('attendances', [
      buildAttendance({ visitId: context.visit.id, at }),
    ]);
    await assignVisit(context, { store: { name: 'Alba Portales' } });

    await renderSignedInApp(context.promoter);

    const [firstRow] = await screen.findAllByRole('button', { name: /, Alba / });
    expect(firstRow).toHaveTextContent(/Alba Roma Norte.*Still open from/);
  });

  it('shows a cancelled visit', async () => {
    const context = await createPlannedVisit(api);
    await assignVisit(context, { visit: { status: 'cancelled' } });

    await renderSignedInApp(context.promoter);

    expect(await screen.findByText('Cancelled by supervisor')).toBeOnTheScreen();
  });

  it('leaves a cancelled visit out of coverage', async () => {
    const context = await createPlannedVisit(api);
    await assignVisit(context, { visit: { status: 'cancelled' } });

    await renderSignedInApp(context.promoter);

    expect(await screen.findByText('0 of 1 visited')).toBeOnTheScreen();
  });

  it('skips a visit that was reported as missed when it opens the next one', async () => {
    const context = await createPlannedVisit(api, { visit: { plannedTime: '08:00' } });
    await context.promoter.saveRecords('missed_visit_reports', [
      buildMissedVisitReport({ visit: context.visit }),
    ]);
    await assignVisit(context, { store: { name: 'Alba Portales' } });
    await renderSignedInApp(context.promoter);

    await tapControl('Open next visit');

    expect(await screen.findByRole('heading', { name: 'Alba Portales' })).toBeOnTheScreen();
  });
});
