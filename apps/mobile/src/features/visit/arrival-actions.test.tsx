import { STORE_COORDINATES } from '@field-visit/domain/test';
import { screen, waitFor } from '@testing-library/react-native';
import { createDevice } from '../../../test/create-device';
import { renderPlannedVisit } from '../../../test/pages/visit-page';
import { renderSignedInApp, setConditions, tapControl, typeInto } from '../../../test/render-app';
import { api, createPlannedVisit, getReview } from '../../../test/server';

async function reportStoreClosed(note = '') {
  await tapControl('Can’t visit');
  await tapControl('Store is closed', 'radio');
  await typeInto('Note (optional)', note);
  await tapControl('Send reason');
  await screen.findByText('Not visited');
}

async function renderVisitWithServices(services) {
  const { promoter, visit } = await createPlannedVisit(api);
  const device = createDevice();
  Object.assign(device.services, services);
  await renderSignedInApp(promoter, `/visits/${visit.id}`, device);
}

describe('Can’t visit', () => {
  it('sends a reason that was given offline to the supervisor', async () => {
    const { device, supervisor, visit } = await renderPlannedVisit();
    await setConditions(device, { isAirplaneMode: true });
    await reportStoreClosed(' Closed for inventory ');

    await setConditions(device, { isAirplaneMode: false });

    await waitFor(async () =>
      expect((await getReview(supervisor, visit)).missedVisitReports).toMatchObject([
        { reason: 'store_closed', note: 'Closed for inventory' },
      ]),
    );
  });

  it('asks for a reason', async () => {
    await renderPlannedVisit();
    await tapControl('Can’t visit');

    await tapControl('Send reason');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('keeps the typed note when the sheet is dismissed', async () => {
    await renderPlannedVisit();
    await tapControl('Can’t visit');
    await typeInto('Note (optional)', 'Back at 14:00');
    await tapControl('Dismiss');

    await tapControl('Can’t visit');

    expect(await screen.findByDisplayValue('Back at 14:00')).toBeOnTheScreen();
  });

  it('is replaced by a later check-in', async () => {
    await renderPlannedVisit();
    await reportStoreClosed();

    await tapControl('Check in');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
    expect(screen.queryByText('Not visited')).toBeNull();
  });
});

describe('Directions', () => {
  it("opens the maps app at the store's coordinates", async () => {
    const openDirections = jest.fn().mockResolvedValue();
    await renderVisitWithServices({ openDirections });

    await tapControl('Directions');

    expect(openDirections).toHaveBeenCalledWith(STORE_COORDINATES);
  });

  it('gives the coordinates when there is no maps app', async () => {
    await renderVisitWithServices({ openDirections: () => Promise.reject(new Error('No app')) });

    await tapControl('Directions');

    expect(await screen.findByText(/coordinates are 19.39412, -99.15571/)).toBeOnTheScreen();
  });

  it('shows the coordinates on a build without a map provider', async () => {
    await renderVisitWithServices({ MapView: null });

    expect(await screen.findByText('Coordinates: 19.39412, -99.15571')).toBeOnTheScreen();
  });
});
