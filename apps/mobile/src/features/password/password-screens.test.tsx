import { screen, waitFor } from '@testing-library/react-native';
import { signInUser } from '../../../../server/dev/api-client';
import { createDevice } from '../../../test/create-device';
import { getLastFocusedLabel } from '../../../test/native-controls';
import {
  renderApp,
  renderSignedInApp,
  restartApp,
  setConditions,
  signIn,
  tapControl,
  typeInto,
} from '../../../test/render-app';
import { api, createSignedInUser, TEST_PASSWORD } from '../../../test/server';

const NEW_PASSWORD = 'a password of my own';
const TODAY_TEXT = 'No stores planned for today.';

async function savePassword(password = NEW_PASSWORD, repeatedPassword = password) {
  await typeInto('New password', password);
  await typeInto('Repeat new password', repeatedPassword);
  await tapControl('Save password');
}

async function signInWithCode(device = createDevice()) {
  const { username } = await createSignedInUser(api);
  const { code } = await api.runAdministration('issueSignInCode', username);
  renderApp(device);
  await signIn({ username, password: code });
  await screen.findByText('Choose your password');
  return { device, code };
}

/** The first `POST /auth/password` reaches the server, and its response does not return. */
function createDeviceThatLosesResponse() {
  const device = createDevice();
  const { fetch } = device.services;
  let hasLostResponse = false;
  device.services.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (hasLostResponse || !url.endsWith('/auth/password')) return response;
    hasLostResponse = true;
    throw new TypeError('Network request failed');
  };
  return device;
}

async function renderChangePassword(currentPassword) {
  const user = await createSignedInUser(api);
  const { device } = await renderSignedInApp(user, '/profile');
  await tapControl('Change password');
  await typeInto('Current password', currentPassword);
  return { user, device };
}

describe('Choose your password', () => {
  it('leads to Today', async () => {
    await signInWithCode();

    await savePassword();

    expect(await screen.findByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('continues after a restart, without the code', async () => {
    const { device } = await signInWithCode();
    restartApp(device);

    await savePassword();

    expect(await screen.findByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('succeeds on a second try after a lost response', async () => {
    await signInWithCode(createDeviceThatLosesResponse());
    await savePassword();
    await screen.findByText('Couldn’t save your password');

    await tapControl('Save password');

    expect(await screen.findByText(TODAY_TEXT)).toBeOnTheScreen();
  });

  it('says that the first password stands when a second try differs', async () => {
    await signInWithCode(createDeviceThatLosesResponse());
    await savePassword();
    await screen.findByText('Couldn’t save your password');

    await savePassword('a different password');

    expect(await screen.findByText(/^Your earlier attempt was saved/)).toBeOnTheScreen();
  });

  it.each([
    ['short', 'short', 'Use at least 8 characters.'],
    [NEW_PASSWORD, 'a typo', 'The two passwords are different.'],
  ])('refuses "%s" repeated as "%s"', async (password, repeatedPassword, expectedMessage) => {
    await signInWithCode();

    await savePassword(password, repeatedPassword);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses the code as the password', async () => {
    const { code } = await signInWithCode();

    await savePassword(code);

    expect(await screen.findByText(/not your sign-in code/)).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  it('replaces the password', async () => {
    const { user } = await renderChangePassword(TEST_PASSWORD);

    await savePassword();
    await screen.findByText('Password changed');

    expect((await signInUser(api, user.username, NEW_PASSWORD)).id).toBe(user.id);
  });

  it('says when the current password is wrong', async () => {
    await renderChangePassword('wrong');

    await savePassword();

    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
  });

  it('focuses the first invalid field', async () => {
    await renderChangePassword(TEST_PASSWORD);

    await savePassword('short', 'a typo');

    expect(getLastFocusedLabel()).toBe('New password');
  });

  it('focuses the current password when the server refuses it', async () => {
    await renderChangePassword('wrong');

    await savePassword();

    await waitFor(() => expect(getLastFocusedLabel()).toBe('Current password'));
  });

  it('says when the server cannot be reached', async () => {
    const { device } = await renderChangePassword(TEST_PASSWORD);
    await setConditions(device, { isAirplaneMode: true });

    await savePassword();

    expect(await screen.findByText('Couldn’t save your password')).toBeOnTheScreen();
  });
});
