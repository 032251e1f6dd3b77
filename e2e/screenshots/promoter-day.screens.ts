import { createTeam } from '../../apps/server/test/factories';
import { holdRequests } from '../support/held-requests';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

defineScreens('sign-in', async (phone, capture) => {
  await phone.fillField('Username', 'daniela.ortega');
  await capture('sign-in');
  await phone.signIn({ username: 'daniela.ortega', password: 'not her password' });
  await phone.waitForText('Incorrect username or password.');
  await capture('sign-in-error');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Sign in');
  await phone.waitForText('Connect to sign in the first time.');
  await capture('sign-in-offline');
});

defineScreens('today before the plan arrives', async (phone, capture) => {
  const { promoter } = await createTeam(connectToApi());
  const requests = await holdRequests(phone, /^\/plan$/);
  await phone.signIn(promoter);
  await phone.waitForText('Loading your plan…');
  await capture('today-loading');
  await requests.failRequests();
  await phone.waitForText('Couldn’t load your plan');
  await capture('today-error');
  await requests.stopHolding();
  await phone.tapControl('Try again');
  await phone.waitForText('No stores planned for today.');
  await phone.setConditions({ isAirplaneMode: true });
  await capture('today-empty-offline');
  await phone.tapControl('Add unplanned visit');
  await capture('unplanned-visit-empty');
});

defineScreens('arrival', async (phone, capture) => {
  const { promoter, supervisor, visits } = await createDemoDay();
  await supervisor.saveRecords('visits', [{ ...visits[4], status: 'cancelled' }]);
  await phone.signIn(promoter);
  await phone.waitForText('Open next visit');
  await capture('today');
  await phone.page
    .getByRole('tab', { name: /visits?$/, selected: false })
    .last()
    .click();
  await capture('today-other-day');
  await phone.tapControl('Back to today');
  await phone.setConditions({ locationPermission: 'denied' });
  await phone.tapControl('Open next visit');
  await phone.tapControl('Check in');
  await capture('visit-permission-denied');
  await phone.tapControl('Back');
  await phone.setConditions({ locationPermission: 'granted', distanceM: null });
  await phone.tapControl('Open next visit');
  await capture('visit-locating');
  await phone.setConditions({ distanceM: 40 });
  await capture('visit-before-check-in');
  await phone.setConditions({ distanceM: 420 });
  await phone.tapControl('Locate again');
  await capture('visit-outside');
  await phone.tapControl('Check in');
  await capture('visit-outside-confirmation');
});

defineScreens('visit', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Check in');
  await phone.tapControl('Add evidence');
  await capture('camera');
  await phone.tapControl('Take photo');
  await capture('camera-preview');
  await phone.tapControl('Keep');
  await phone.tapControl(/^Display check/);
  await phone.tapControl('Yes', 'radio');
  await phone.tapControl('Aisle', 'radio');
  await phone.fillField('Units sold since last visit', '36');
  await phone.keepPhoto('Add a photo to Photo of the display');
  await phone.tapControl('Submit');
  await capture('survey-error');
  await phone.fillField('Promo price', '29,90');
  await phone.tapControl('Submit');
  await phone.tapControl(/^Competitor watch/);
  await phone.tapControl('Price cut', 'radio');
  await capture('survey-choices');
  await phone.tapControl('Back');
  await phone.getByText('Time on site').scrollIntoViewIfNeeded();
  await capture('visit-in-progress');
  await phone.tapControl(/^Photo taken/);
  await capture('photo-viewer');
  await phone.tapControl('Remove this file');
  await capture('photo-removal');
  await phone.page.keyboard.press('Escape');
  await phone.tapControl('Close');
  await phone.tapControl('Check out');
  await capture('visit-pending-confirmation');
  await phone.tapControl('Check out with pending');
  await phone.waitForText('Re-enter visit');
  await capture('visit-checked-out');
  await phone.tapControl(/^Sync queue/);
  await capture('sync-queue-offline');

  let uploadCount = 0;
  await phone.page.route('**/media', (route) => {
    const refusal = { status: 400, json: { code: 'invalid_media', message: '' } };
    if (uploadCount++ === 0) return route.fulfill(refusal);
  });
  await phone.setConditions({ isAirplaneMode: false });
  await phone.waitForText('Needs a retry');
  await capture('sync-queue-failed');
  await phone.tapControl(/Failed/);
  await capture('sync-queue-discard');
  await phone.tapControl('Keep it');
  await phone.tapControl('Back');
  await phone.tapControl('Back');
  await phone.tapControl('Profile', 'tab');
  await capture('profile');
  await phone.tapControl(/^Appearance/);
  await capture('profile-appearance');
  await phone.tapControl('System', 'radio');
  await phone.tapControl('Sign out');
  await capture('profile-sign-out-warning');
});
