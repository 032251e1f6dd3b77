import { seedRecurringAssignments } from '../../apps/server/dev/demo/recurring-assignments';
import { createSignedInUser } from '../../apps/server/test/factories';
import { getDateFromToday } from '../../apps/server/test/recurring-assignments';
import { showOnlyDemoLibrary } from '../support/demo-library';
import { createDemoDay, defineScreens } from '../support/screenshots';

async function openPlan(phone) {
  const { api, supervisor, promoter } = await createDemoDay();
  await createSignedInUser(api, { supervisor: supervisor.username, fullName: 'Iván Robles' });
  await seedRecurringAssignments(supervisor, { id: promoter.id, index: 1 }, getDateFromToday(3));
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tap('Plan', 'tab');
  await phone.waitForText(/visits this week/);
}

defineScreens('assigning visits', async (phone, capture) => {
  await openPlan(phone);
  await capture('plan');
  await phone.tap('New assignment');
  await phone.tap('Assign visits');
  await capture('new-assignment-errors');
  await phone.tap('Add store');
  await phone.page.getByRole('searchbox').fill('portales');
  await phone.tap(/^Alba Portales/, 'checkbox');
  await phone.tap(/^Colibrí Portales/, 'checkbox');
  await capture('store-picker');
  await phone.tap(/^Done/);
  await phone.fill('Time at Alba Portales', '1400');
  await phone.tap(/^Display check/, 'checkbox');
  await phone.tap(/^Competitor watch/, 'checkbox');
  await phone.tap('Competitor watch is required', 'switch');
  await capture('new-assignment');
  await phone.tap('Weekly', 'radio');
  await capture('new-assignment-weekly');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tap('Once', 'radio');
  await phone.tap('Assign 2 visits');
  await phone.waitForText('2 changes are waiting to send');
  await capture('plan-offline');
  await phone.tap('Next week');
  await capture('plan-week-unavailable');
});

defineScreens('changing the plan', async (phone, capture) => {
  await openPlan(phone);
  await phone.page
    .getByRole('button', { name: /^11:00/ })
    .first()
    .click();
  await capture('plan-visit-actions');
  await phone.tap('Edit or reassign');
  await capture('edit-visit');
  await phone.tap('Close');
  await phone.tap('Weekly routes');
  await capture('weekly-routes');
  await phone.tap(/Mon, Wed, Fri/);
  await capture('edit-route');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Cover an absence');
  await phone.tap(/^Covered by/);
  await capture('promoter-picker');
  await phone.tap('Iván Robles', 'radio');
  await capture('absence');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap(/^Promoter, Daniela/);
  await phone.tap('Iván Robles', 'radio');
  await phone.waitForText('Nothing planned this week');
  await capture('plan-empty');
});
