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
    await phone.tapControl('Open next visit');
    if (isAfterTimeout) {
      await phone.waitForText('Finding your location…');
      await phone.page.clock.fastForward(FIX_TIMEOUT_MS);
    } else {
      await phone.tapControl('Check in');
    }
    await phone.waitForText(title);
    await capture(name);
    await phone.tapControl('Back');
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
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  await phone.setConditions({ isCameraAllowed: false });
  await phone.tapControl('Add evidence');
  await phone.waitForText('Allow the camera to take photos');
  await capture('camera-permission-denied');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl(/^15:00, Alba Portales/);
  await phone.tapControl('Check in');
  await phone.waitForText('Another visit is open');
  await capture('visit-other-open');
  await phone.setConditions({ isLocationEnabled: false });
  await phone.tapControl('Open that visit');
  await phone.restart();
  await phone.tapControl('Check out');
  await phone.tapControl('Check out with pending');
  await phone.waitForText('Your location is not available');
  await capture('visit-check-out-unlocated');
  await phone.tapControl('Check out without location');
  await phone.tapControl('Re-enter visit');
  await phone.waitForText('Location is turned off');
  await capture('visit-reentry-blocked');
  await phone.tapControl('Sync queue, Synced');
  await phone.waitForText('Everything has been sent');
  await capture('sync-queue-empty');
});

async function checkIn(phone) {
  const { promoter } = await createPlannedVisit(connectToApi());
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  await phone.waitForText('Tasks');
}

defineScreens('camera failures', async (phone, capture) => {
  await checkIn(phone);
  await phone.setConditions({ cameraStatus: 'unavailable' });
  await phone.tapControl('Add evidence');
  await phone.getByRole('button', 'Try again').waitFor();
  await capture('camera-unavailable');
  await phone.setConditions({ cameraStatus: 'crashing' });
  await phone.tapControl('Try again');
  await phone.waitForText('Something went wrong');
  await capture('crash');
  await phone.tapControl('Try again');
  await phone.waitForText('Continue visit');
});

defineScreens('storage failure', async (phone, capture) => {
  await checkIn(phone);
  await phone.tapControl('Add evidence');
  await phone.tapControl('Take photo');
  await phone.setConditions({ isStorageFailing: true });
  await phone.tapControl('Keep');
  await capture('camera-save-failed');
  await phone.setConditions({ isStorageFailing: false });
  await phone.tapControl('Keep');
  await phone.tapControl(/^Display check/);
  await phone.setConditions({ isStorageFailing: true });
  await phone.page.getByRole('textbox').first().fill('12');
  await capture('survey-save-failed');
  await phone.restart();
  await phone.waitForText('Couldn’t open your saved work');
  await capture('storage-failure');
  await phone.setConditions({ isStorageFailing: false });
  await phone.tapControl('Try again');
  await phone.getByRole('button', 'Try again').waitFor({ state: 'hidden' });
});
