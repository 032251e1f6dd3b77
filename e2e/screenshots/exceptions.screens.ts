import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@field-visit/domain';
import { buildAttendance, buildSample } from '@field-visit/domain/test';
import {
  assignVisit,
  createPlannedVisit,
  createTeam,
  TEST_PASSWORD,
} from '../../apps/server/test/factories';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

const openPath = (phone, path) => phone.page.goto(process.env.TEST_PREVIEW_URL + path);

defineScreens('missed and unplanned visits', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.waitForText('Inside area');
  await phone.tapControl('Can’t visit');
  await phone.tapControl('Store is closed', 'radio');
  await phone.fillField('Note (optional)', 'Closed for inventory until 14:00');
  await capture('visit-missed-form');
  await phone.tapControl('Send reason');
  await capture('visit-missed');
  await phone.tapControl('Back');
  await phone.page.mouse.move(160, 350);
  await phone.page.mouse.wheel(0, 1000);
  await phone.tapControl('Add unplanned visit');
  await phone.waitForText('Nearest first');
  await phone.page.getByRole('radio').first().click();
  await capture('unplanned-visit');
  await phone.tapControl('Add visit for today');
  await phone.tapControl('Check in');
  await phone.waitForText('Tasks');
  await phone.tapControl('Back');
  await phone.waitForText(/^Unplanned · /);
  await capture('today-exceptions');
});

defineScreens('rejected unplanned visit', async (phone, capture) => {
  const planDate = addCalendarDays(toCalendarDate(new Date()), 1);
  const { promoter, store } = await createPlannedVisit(connectToApi(), { visit: { planDate } });
  // The app offers only assigned stores, so the request is given a store that the server refuses.
  await phone.page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData().replaceAll(store.id, randomUUID()) }),
  );
  await phone.signIn(promoter);
  await phone.tapControl('Add unplanned visit');
  await phone.page.getByRole('radio').first().click();
  await phone.tapControl('Add visit for today');
  await phone.tapControl('Check in');
  await phone.waitForText('Tasks');
  await phone.getByRole('button', 'Sync queue, 3 failed').click({ timeout: 15_000 });
  await capture('sync-queue-rejected-visit');
  await phone.tapControl(/^Unplanned visit, /);
  await capture('sync-queue-discard-visit');
});

defineScreens('other dates', async (phone, capture) => {
  const { promoter } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.waitForText('Open next visit');
  await capture('today-date-button');
  await phone.tapControl(/^Date, /);
  await capture('today-calendar');
  await phone.page
    .getByRole('button', { name: /^\w+day \d+ \w+$/, disabled: false })
    .last()
    .click();
  await capture('today-last-date');
});

defineScreens('forgotten check-out', async (phone, capture) => {
  const day = await createDemoDay();
  const planDate = addCalendarDays(day.visits[0].planDate, -1);
  const { visit } = await assignVisit(day, { visit: { planDate, requiredTemplateIds: [] } });
  const buildFields = (time) => ({ visitId: visit.id, at: new Date(`${planDate}T${time}`) });
  await day.promoter.saveRecords('attendances', [buildAttendance(buildFields('16:04'))]);
  await day.promoter.saveRecords('permanence_samples', [buildSample(buildFields('16:44'))]);
  await phone.signIn(day.promoter);
  await phone.waitForText('Continue visit');
  await capture('today-forgotten');
  await phone.tapControl('Continue visit');
  await capture('visit-forgotten');
  await phone.tapControl('Check out');
  await capture('visit-forgotten-confirmation');
  await phone.tapControl('Check out at 16:44');
  await capture('visit-backdated');
});

defineScreens('expired session', async (phone, capture) => {
  const { api, promoter } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await api.runAdministration('resetPassword', promoter.username, TEST_PASSWORD);
  await phone.tapControl('Check in');
  await phone.waitForText('Tasks');
  await phone.tapControl('Back');
  await phone.waitForText('Sign in to send your work.');
  await capture('today-session-expired');
  await phone.tapControl(/^Sync queue/);
  await capture('sync-queue-session-expired');
  await phone.tapControl('Sign in again');
  await capture('sign-in-again');
});

defineScreens('passwords', async (phone, capture) => {
  const api = connectToApi();
  const { username } = (await createTeam(api)).promoter;
  const { code } = await api.runAdministration('issueSignInCode', username);
  await phone.signIn({ username, password: code });
  await phone.waitForText('Choose your password');
  await capture('choose-password');
  await phone.fillField('New password', TEST_PASSWORD);
  await phone.fillField('Repeat new password', TEST_PASSWORD);
  await phone.tapControl('Save password');
  await phone.waitForText('No stores planned for today.');
  await capture('today-empty');
  await phone.tapControl('Profile', 'tab');
  await phone.tapControl('Change password');
  await phone.fillField('Current password', TEST_PASSWORD);
  await phone.fillField('New password', 'short');
  await phone.tapControl('Save password');
  await capture('change-password-error');
  await phone.fillField('New password', 'a password of my own');
  await phone.fillField('Repeat new password', 'a password of my own');
  await phone.tapControl('Save password');
  await phone.waitForText('Password changed');
  await capture('change-password-done');
});

defineScreens('visits that cannot be started', async (phone, capture) => {
  const { supervisor, promoter, visits } = await createDemoDay();
  await supervisor.saveRecords('visits', [{ ...visits[3], status: 'cancelled' }]);
  await phone.signIn(promoter);
  await phone.tapControl(/Cancelled$/);
  await capture('visit-cancelled');
  await openPath(phone, `/visits/${visits.at(-1).id}`);
  await phone.waitForText('Directions');
  await capture('visit-future');
});

defineScreens('cancellation after an offline check-in', async (phone, capture) => {
  const { supervisor, promoter, visits } = await createDemoDay();
  await phone.signIn(promoter);
  await phone.tapControl('Open next visit');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Check in');
  await phone.waitForText('Tasks');
  await supervisor.saveRecords('visits', [{ ...visits[2], status: 'cancelled' }]);
  await phone.setConditions({ isAirplaneMode: false });
  await phone.waitForText('Cancelled by supervisor');
  await capture('visit-cancelled-while-open');
});

defineScreens('missing records', async (phone, capture) => {
  const { promoter, visits } = await createDemoDay();
  const finishedVisitPath = `/visits/${visits[0].id}`;
  await phone.signIn(promoter);
  await phone.waitForText('Open next visit');
  const pathsByName = {
    'visit-missing': `/visits/${randomUUID()}`,
    'survey-missing': `${finishedVisitPath}/surveys/${randomUUID()}`,
    'media-missing': `${finishedVisitPath}/media/${randomUUID()}`,
    'camera-visit-closed': `${finishedVisitPath}/camera`,
    'survey-read-only': `${finishedVisitPath}/surveys/${visits[0].templateIds[0]}`,
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await openPath(phone, path);
    await phone.getByRole('button', /^(Back|Close)$/).waitFor();
    await phone.getByRole('progressbar', /^Loading/).waitFor({ state: 'hidden' });
    await capture(name);
  }
});
