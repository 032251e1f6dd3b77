import { assignVisit, createPlannedVisit } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { defineScreens } from '../support/screenshots';

// Longer than the app waits for a usable fix.
const FIX_TIMEOUT_MS = 21_000;

defineScreens('location problems', async (phone, capture) => {
  const { promoter } = await createPlannedVisit(connectToApi());
  await phone.page.clock.install();
  await phone.signIn(promoter);

  async function captureProblem(name, conditions, title, { isAfterTimeout = false } = {}) {
    await phone.setConditions(conditions);
    await phone.tap('Open next visit');
    if (isAfterTimeout) {
      await phone.waitForText('Finding your location…');
      await phone.page.clock.fastForward(FIX_TIMEOUT_MS);
    } else {
      await phone.tap('Check in');
    }
    await phone.waitForText(title);
    await capture(name);
    await phone.tap('Back');
  }

  await captureProblem(
    'visit-location-approximate',
    { locationPermission: 'approximate' },
    'Allow precise location',
  );
  await captureProblem(
    'visit-location-off',
    { isLocationEnabled: false },
    'Location is turned off',
  );
  await captureProblem(
    'visit-location-imprecise',
    { locationPermission: 'granted', isLocationEnabled: true, accuracyM: 350 },
    'Location too imprecise',
    { isAfterTimeout: true },
  );
  await captureProblem(
    'visit-location-timeout',
    { distanceM: null },
    'Couldn’t find your location',
    { isAfterTimeout: true },
  );
});

defineScreens('problems during a visit', async (phone, capture) => {
  const team = await createPlannedVisit(connectToApi());
  await assignVisit(team, { store: { name: 'Alba Portales' }, visit: { plannedTime: '15:00' } });
  await phone.signIn(team.promoter);
  await phone.tap('Open next visit');
  await phone.tap('Check in');
  await phone.setConditions({ isCameraAllowed: false });
  await phone.tap('Add evidence');
  await phone.waitForText('Allow the camera to take photos');
  await capture('camera-permission-denied');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap(/^15:00, Alba Portales/);
  await phone.tap('Check in');
  await phone.waitForText('Another visit is open');
  await capture('visit-other-open');
  await phone.setConditions({ isLocationEnabled: false });
  await phone.tap('Open that visit');
  await phone.restart();
  await phone.tap('Check out');
  await phone.tap('Check out with pending');
  await phone.waitForText('Your location is not available');
  await capture('visit-check-out-unlocated');
  await phone.tap('Check out without location');
  await phone.tap('Re-enter visit');
  await phone.waitForText('Location is turned off');
  await capture('visit-reentry-blocked');
  await phone.tap('Sync queue, Synced');
  await phone.waitForText('Everything has been sent');
  await capture('sync-queue-empty');
});
