import { screen } from '@testing-library/react-native';
import { renderOpenVisit } from '../../../test/pages/visit-page';
import { restartApp, setConditions, tapControl } from '../../../test/render-app';

it('opens the saved work on a retry after storage failed at launch', async () => {
  const { device } = await renderOpenVisit();
  await setConditions(device, { isStorageFailing: true });
  restartApp(device);
  await screen.findByText('Couldn’t open your saved work');
  await setConditions(device, { isStorageFailing: false });

  await tapControl('Try again');

  expect(await screen.findByText('Continue visit')).toBeOnTheScreen();
});

it('returns to Today from a screen that throws on every render', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderOpenVisit({ conditions: { cameraStatus: 'crashing' } });
  await tapControl('Add evidence');
  await screen.findByText('Something went wrong');

  await tapControl('Try again');

  expect(await screen.findByText('Continue visit')).toBeOnTheScreen();
});
