import { seedRecurringAssignments } from '../../apps/server/dev/demo/recurring-assignments';
import { createPlannedVisit, createSignedInUser } from '../../apps/server/test/factories';
import { getDateFromToday } from '../../apps/server/test/recurring-assignments';
import { showOnlyDemoLibrary } from '../support/demo-library';
import { connectToApi } from '../support/phone';
import { createDemoDay, defineScreens } from '../support/screenshots';

async function openPlan(phone) {
  const { api, supervisor, promoter } = await createDemoDay();
  await createSignedInUser(api, { supervisor: supervisor.username, fullName: 'Iván Robles' });
  await seedRecurringAssignments(supervisor, { id: promoter.id, index: 1 }, getDateFromToday(3));
  await showOnlyDemoLibrary(phone);
  await phone.signIn(supervisor);
  await phone.tapControl('Plan', 'tab');
  await phone.waitForText(/visits this week/);
}

defineScreens('assigning visits', async (phone, capture) => {
  await openPlan(phone);
  await capture('plan');
  await phone.tapControl('New assignment');
  await phone.tapControl('Assign visits');
  await capture('new-assignment-errors');
  await phone.tapControl('Add store');
  await phone.page.getByRole('searchbox').fill('portales');
  await phone.tapControl(/^Alba Portales/, 'checkbox');
  await phone.tapControl(/^Colibrí Portales/, 'checkbox');
  await capture('store-picker');
  await phone.tapControl(/^Done/);
  await phone.fillField('Time at Alba Portales', '1400');
  await phone.tapControl(/^Display check/, 'checkbox');
  await phone.tapControl(/^Competitor watch/, 'checkbox');
  await phone.tapControl('Competitor watch is required', 'switch');
  await capture('new-assignment');
  await phone.tapControl('Weekly', 'radio');
  await capture('new-assignment-weekly');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.tapControl('Once', 'radio');
  await phone.tapControl('Assign 2 visits');
  await phone.waitForText('2 changes are waiting to send');
  await capture('plan-offline');
  await phone.tapControl('Next week');
  await capture('plan-week-unavailable');
});

defineScreens('changing the plan', async (phone, capture) => {
  await openPlan(phone);
  await phone.page
    .getByRole('button', { name: /^11:00/ })
    .first()
    .click();
  await capture('plan-visit-actions');
  await phone.tapControl('Edit or reassign');
  await capture('edit-visit');
  await phone.tapControl('Close');
  await phone.tapControl('Weekly routes');
  await capture('weekly-routes');
  await phone.tapControl(/Mon, Wed, Fri/);
  await capture('edit-route');
  await phone.tapControl('Close');
  await phone.tapControl('Back');
  await phone.tapControl('Cover an absence');
  await phone.tapControl(/^Covered by/);
  await capture('promoter-picker');
  await phone.tapControl('Iván Robles', 'radio');
  await capture('absence');
  await phone.tapControl('Close');
  await phone.tapControl('Discard');
  await phone.tapControl(/^Promoter, Daniela/);
  await phone.tapControl('Iván Robles', 'radio');
  await phone.waitForText('Nothing planned this week');
  await capture('plan-empty');
});

defineScreens('a conflicting edit of a visit', async (phone, capture) => {
  const { supervisor, visit } = await createPlannedVisit(connectToApi());
  await phone.signIn(supervisor);
  await phone.tapControl('Plan', 'tab');
  await phone.tapControl(/^11:00/);
  await phone.tapControl('Edit or reassign');
  await phone.fillField('Time (optional)', '1415');
  await supervisor.saveRecords('visits', [{ ...visit, plannedTime: '16:00' }]);
  await phone.tapControl('Save changes');
  await phone.getByText(/^Someone else changed this first/).scrollIntoViewIfNeeded();
  await capture('plan-conflict');
});
