import { jwtDecode } from 'jwt-decode';
import { createFakeAuthClient, FAKE_PASSWORD, FAKE_USERS } from '../../dev/fake-auth-client';
import { api, createSignedInUser, TEST_PASSWORD } from '../../test/server';
import { createHttpAuthClient } from './http-auth-client';

async function setUpFakeClient() {
  const { promoter, disabled } = FAKE_USERS;
  return { client: createFakeAuthClient(), promoter, disabled, password: FAKE_PASSWORD };
}

async function setUpHttpClient() {
  const promoter = await createSignedInUser(api);
  const disabled = await createSignedInUser(api);
  await api.runAdministration('disableUser', disabled.username);
  return { client: createHttpAuthClient(api), promoter, disabled, password: TEST_PASSWORD };
}

describe.each([
  ['fake', setUpFakeClient],
  ['HTTP', setUpHttpClient],
])('the %s AuthClient', (_name, setUpClient) => {
  it('returns an access token with the user id and role', async () => {
    const { client, promoter, password } = await setUpClient();

    const { accessToken } = await client.signIn(promoter.username, password);

    expect(jwtDecode(accessToken)).toMatchObject({ sub: promoter.id, role: 'promoter' });
  });

  it('refuses a wrong password', async () => {
    const { client, promoter } = await setUpClient();

    await expect(client.signIn(promoter.username, 'wrong')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('refuses a disabled account', async () => {
    const { client, disabled, password } = await setUpClient();

    await expect(client.signIn(disabled.username, password)).rejects.toMatchObject({
      code: 'account_disabled',
    });
  });

  it('refuses to refresh after signing out', async () => {
    const { client, promoter, password } = await setUpClient();
    const { refreshToken } = await client.signIn(promoter.username, password);

    await client.signOut(refreshToken);

    await expect(client.refreshSession(refreshToken)).rejects.toMatchObject({ status: 401 });
  });
});
