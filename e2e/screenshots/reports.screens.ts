import { DEMO_PASSWORD, DEMO_SUPERVISOR } from '../../apps/server/dev/demo/accounts';
import { defineScreens } from '../support/screenshots';

defineScreens('reports', async (phone, capture) => {
  await phone.signIn({ ...DEMO_SUPERVISOR, password: DEMO_PASSWORD });
  await phone.tapControl(/^Team/, 'tab');
  await phone.waitForText('Needs attention');
  await phone.tapControl(/^Reports/);
  await phone.waitForText('Coverage by week');
  await capture('reports');
  await phone.tapControl('Create report');
  await phone.getByRole('button', 'Share report').click({ trial: true });
  await capture('report-new');

  const heldRoutes = [];
  await phone.page.route('**/reports/workbook.xlsx?*', (route) => heldRoutes.push(route));
  await phone.tapControl('Share report');
  await phone.waitForText('Preparing your report…');
  await capture('report-progress');
  for (const route of heldRoutes) await route.abort();
  await phone.waitForText('Couldn’t create the report');
  await phone.tapControl(/^CSV table/, 'radio');
  await capture('report-failed');
  await phone.setConditions({ isAirplaneMode: true });
  await phone.waitForText('Connect to create a report.');
  await capture('report-offline');
});
