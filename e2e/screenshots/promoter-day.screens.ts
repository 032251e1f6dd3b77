import { createTeam } from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('sign-in', async (phone, capture) => {
  await phone.fill('Username', 'daniela.ortega');
  await capture('sign-in');
  await phone.signIn({ username: 'daniela.ortega', password: 'not her password' });
  await phone.waitForText('Incorrect username or password.');
  await capture('sign-in-error');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tap('Sign in');
  await phone.waitForText('Connect to sign in the first time.');
  await capture('sign-in-offline');
});

defineScreens('today before the plan arrives', async (phone, capture) => {
  const { promoter } = await createTeam(connectToApi());
  const heldRoutes = [];
  await phone.page.route('**/plan?*', (route) => heldRoutes.push(route));
  await phone.signIn(promoter);
  await phone.waitForText('Loading your plan…');
  await capture('today-loading');
  for (const route of heldRoutes)
    await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
  await phone.waitForText('Couldn’t load your plan');
  await capture('today-error');
  await phone.page.unroute('**/plan?*');
  await phone.tap('Try again');
  await phone.waitForText('No stores planned for today.');
  await phone.setConditions({ isAirplaneMode: true });
  await capture('today-empty-offline');
});

defineScreens('arrival', async (phone, capture) => {
  const { promoter, supervisor, visits } = await createDemoDay();
  await supervisor.saveRecords('visits', [{ ...visits[4], status: 'cancelled' }]);
  await phone.signIn(promoter);
  await phone.waitForText('Open next visit');
  await capture('today');
  await phone.setConditions({ locationPermission: 'denied' });
  await phone.tap('Open next visit');
  await phone.tap('Check in');
  await capture('visit-permission-denied');
  await phone.tap('Back');
  await phone.setConditions({ locationPermission: 'granted', distanceM: null });
  await phone.tap('Open next visit');
  await capture('visit-locating');
  await phone.setConditions({ distanceM: 40 });
  await capture('visit-before-check-in');
  await phone.setConditions({ distanceM: 420 });
  await phone.tap('Locate again');
  await capture('visit-outside');
  await phone.tap('Check in');
  await capture('visit-outside-confirmation');
});

defineScreens('visit', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.tap('Open next visit');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tap('Check in');
  await phone.tap('Add evidence');
  await capture('camera');
  await phone.tap('Take photo');
  await capture('camera-preview');
  await phone.tap('Keep');
  await phone.tap(/^Display check/);
  await phone.tap('Yes', 'radio');
  await phone.tap('Aisle', 'radio');
  await phone.fill('Units sold since last visit', '36');
  await phone.keepPhoto('Add a photo to Photo of the display');
  await phone.tap('Submit');
  await capture('survey-error');
  await phone.fill('Promo price', '29,90');
  await phone.tap('Submit');
  await phone.tap(/^Competitor watch/);
  await phone.tap('Price cut', 'radio');
  await capture('survey-choices');
  await phone.tap('Back');
  await capture('visit-in-progress');
  await phone.tap(/^Photo taken/);
  await capture('photo-viewer');
  await phone.tap('Close');
  await phone.tap('Check out');
  await capture('visit-pending-confirmation');
  await phone.tap('Check out with pending');
  await phone.waitForText('Re-enter visit');
  await capture('visit-checked-out');
  await phone.tap(/^Sync queue/);
  await capture('sync-queue-offline');

  let uploadCount = 0;
  await phone.page.route('**/media', (route) => {
    const refusal = { status: 400, json: { code: 'invalid_media', message: '' } };
    if (uploadCount++ === 0) return route.fulfill(refusal);
  });
  await phone.setConditions({ isAirplaneMode: false });
  await phone.waitForText('Needs a retry');
  await capture('sync-queue-failed');
  await phone.tap(/Failed/);
  await capture('sync-queue-discard');
  await phone.tap('Keep it');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Profile', 'tab');
  await capture('profile');
  await phone.tap('Sign out');
  await capture('profile-sign-out-warning');
});
