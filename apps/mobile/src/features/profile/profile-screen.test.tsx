import { screen } from '@testing-library/react-native';
import { createFakeAuthClient, FAKE_PASSWORD, FAKE_USERS } from '../../../dev/fake-auth-client';
import { createDevice } from '../../../test/create-device';
import { renderPlannedVisit } from '../../../test/pages/visit-page';
import { renderApp, restartApp, setConditions, signIn, tapControl } from '../../../test/render-app';

async function renderProfile() {
  const device = createDevice({ isAirplaneMode: true });
  device.services.authClient = createFakeAuthClient();
  renderApp(device);
  await signIn({ username: FAKE_USERS.promoter.username, password: FAKE_PASSWORD });
  await tapControl('Profile', 'tab');
  return device;
}

describe('Profile', () => {
  it('shows the name, the role and the app version', async () => {
    const { services } = await renderProfile();

    expect(await screen.findByText('Daniela Ortega')).toBeOnTheScreen();
    expect(screen.getByText('Promoter')).toBeOnTheScreen();
    expect(screen.getByText(services.appVersion)).toBeOnTheScreen();
  });

  it('signs out at once when nothing is unsent', async () => {
    await renderProfile();

    await tapControl('Sign out');

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
  });

  it('warns before signing out with unsent work', async () => {
    const { device } = await renderPlannedVisit();
    await setConditions(device, { isAirplaneMode: true });
    await tapControl('Check in');
    await screen.findByText('Tasks');
    restartApp(device, '/profile');

    await tapControl('Sign out');

    expect(await screen.findByText('2 items have not been sent')).toBeOnTheScreen();
  });
});
