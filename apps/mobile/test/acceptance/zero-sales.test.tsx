import { screen } from '@testing-library/react-native';
import { renderOpenVisit } from '../pages/visit-page';
import { renderSignedInApp, tapControl, typeInto, waitUntilSynced } from '../render-app';
import { getReview } from '../server';

it('acceptance check 7: a submitted 0 gives one alert and one notification, even when sent again', async () => {
  const questions = [{ id: 'units', type: 'number', label: 'Units sold', zeroSalesFlag: true }];
  const { promoter, supervisor, visit } = await renderOpenVisit({ template: { questions } });

  await tapControl(/^Display check/);
  await typeInto('Units sold', '0');
  await tapControl('Submit');
  await screen.findByRole('button', { name: /^Display check.*Submitted$/ });
  await waitUntilSynced();
  const { responses } = await getReview(promoter, visit);
  await promoter.saveRecords('survey_responses', responses);

  expect((await getReview(supervisor, visit)).alerts).toMatchObject([{ type: 'zero_sales' }]);
  const { notifications } = await supervisor.getJson('/notifications');
  expect(notifications).toMatchObject([{ type: 'zero_sales', data: { visitId: visit.id } }]);
  screen.unmount();
  await renderSignedInApp(supervisor, '/team');
  await tapControl(/^Zero sales, Daniela Ortega/);
  expect(await screen.findByLabelText('Units sold, 0, Zero sales')).toBeOnTheScreen();
});
