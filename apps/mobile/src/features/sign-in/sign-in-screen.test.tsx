import { screen } from '@testing-library/react-native';
import { postJson } from '../../../../server/dev/api-client';
import { createDevice } from '../../../test/create-device';
import { getLastFocusedLabel } from '../../../test/native-controls';
import { renderApp, restartApp, setConditions, signIn } from '../../../test/render-app';
import { api, createPlannedVisit, createSignedInUser } from '../../../test/server';

describe('Sign-in', () => {
  it('says when the password is wrong', async () => {
    const { username } = await createSignedInUser(api);
    renderApp();

    await signIn({ username, password: 'wrong' });

    expect(await screen.findByText('Incorrect username or password.')).toBeOnTheScreen();
  });

  it.each([
    [{ username: '', password: '' }, 'Username'],
    [{ username: 'daniela.ortega', password: '' }, 'Password'],
  ])('focuses the first blank field of %j', async (credentials, expectedLabel) => {
    renderApp();

    await signIn(credentials);

    expect(getLastFocusedLabel()).toBe(expectedLabel);
  });

  it('says when the account is disabled', async () => {
    const user = await createSignedInUser(api);
    await api.runAdministration('disableUser', user.username);
    renderApp();

    await signIn(user);

    expect(await screen.findByText('Account disabled.')).toBeOnTheScreen();
  });

  it('says how long to wait after too many wrong passwords', async () => {
    const { username } = await createSignedInUser(api);
    const postWrongPassword = () => postJson(api, '/auth/login', { username, password: 'wrong' });
    await Promise.all(Array.from({ length: 10 }, postWrongPassword));
    renderApp();

    await signIn({ username });

    expect(
      await screen.findByText('Too many wrong passwords. Try again in 15 minutes.'),
    ).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    renderApp(createDevice({ isAirplaneMode: true }));

    await signIn({ username: 'daniela.ortega' });

    expect(await screen.findByText('Connect to sign in the first time.')).toBeOnTheScreen();
  });

  it('opens the cached plan after a restart offline', async () => {
    const { promoter, store } = await createPlannedVisit(api);
    const device = createDevice();
    renderApp(device);
    await signIn(promoter);
    await screen.findByText(store.name);
    await setConditions(device, { isAirplaneMode: true });

    restartApp(device);

    expect(await screen.findByText(store.name)).toBeOnTheScreen();
  });
});
