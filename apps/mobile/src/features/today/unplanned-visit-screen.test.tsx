import { addCalendarDays, offsetCoordinates, toCalendarDate } from '@field-visit/domain';
import { STORE_COORDINATES } from '@field-visit/domain/test';
import { screen } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import {
  renderSignedInApp,
  restartApp,
  setConditions,
  tapControl,
  waitUntilSynced,
} from '../../../test/render-app';
import { api, assignVisit, createPlannedVisit, getPlan } from '../../../test/server';

const today = toCalendarDate(new Date());

/** Yesterday's plan had Súper Nopal, where the phone is, and Alba, 3 km away. */
async function renderStorePicker(conditions) {
  const visit = { planDate: addCalendarDays(today, -1) };
  const context = await createPlannedVisit(api, { store: { name: 'Súper Nopal' }, visit });
  const farStore = { name: 'Alba', ...offsetCoordinates(STORE_COORDINATES, 3000, 0) };
  await assignVisit(context, { store: farStore, visit });
  const app = await renderSignedInApp(context.promoter, '/', createDevice(conditions));
  await tapControl('Add unplanned visit');
  return { ...context, ...app };
}

async function addVisitAndCheckIn() {
  await tapControl(/^Súper Nopal/, 'radio');
  await tapControl('Add visit for today');
  await tapControl('Check in');
  await screen.findByText('Tasks');
}

describe('Unplanned visit', () => {
  it('lists the nearest store first', async () => {
    await renderStorePicker();

    await screen.findByText('Nearest first');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Súper Nopal/);
  });

  it('lists the stores by name without the location permission', async () => {
    await renderStorePicker({ locationPermission: 'undetermined' });

    await screen.findByText('By name');

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/^Alba/);
  });

  it('is Pending until its check-in', async () => {
    await renderStorePicker();
    await tapControl(/^Súper Nopal/, 'radio');

    await tapControl('Add visit for today');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('sends a visit that was added offline with its templates and captures', async () => {
    const { device, promoter, template } = await renderStorePicker();
    await setConditions(device, { isAirplaneMode: true });
    await addVisitAndCheckIn();
    restartApp(device);
    await screen.findByText('Continue visit');

    await setConditions(device, { isAirplaneMode: false });
    await waitUntilSynced();

    expect((await getPlan(promoter, today)).visits).toMatchObject([
      { isUnplanned: true, status: 'in_progress', templateIds: [template.id] },
    ]);
  });

  it('counts the visit beside coverage', async () => {
    await renderStorePicker();
    await addVisitAndCheckIn();

    await tapControl('Back');

    expect(await screen.findByText('Plus 1 unplanned visit')).toBeOnTheScreen();
    expect(screen.getByText('0 of 0 visited')).toBeOnTheScreen();
  });

  it('says when every store is in the plan of today', async () => {
    const { promoter } = await createPlannedVisit(api);

    await renderSignedInApp(promoter, '/unplanned-visit');

    expect(await screen.findByText('No other stores to visit')).toBeOnTheScreen();
  });
});
