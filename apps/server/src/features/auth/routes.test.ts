import { describe, expect, it } from 'vitest';
import { postJson } from '../../../dev/api-client';
import { createSignedInUser, createTeam, TEST_PASSWORD } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { disableUser } from '../users/administration';

const api = setUpTestServer();

async function postLogin(username, password = TEST_PASSWORD) {
  const response = await postJson(api, '/auth/login', { username, password });
  return { status: response.status, ...(await response.json()) };
}

function postRefresh(user) {
  return postJson(api, '/auth/refresh', { refreshToken: user.session.refreshToken });
}

describe('POST /auth/login', () => {
  it('returns an access token with the user id and role', async () => {
    const { promoter } = await createTeam(api);

    const { accessToken } = await postLogin(promoter.username);

    expect(api.server.jwt.verify(accessToken)).toMatchObject({
      sub: promoter.id,
      role: 'promoter',
    });
  });

  it('ignores the case and surrounding spaces of the username', async () => {
    const { username } = await createSignedInUser(api);

    expect((await postLogin(` ${username.toUpperCase()} `)).status).toBe(200);
  });

  it('answers a wrong password and an unknown username alike', async () => {
    const { username } = await createSignedInUser(api);

    const wrongPasswordResult = await postLogin(username, 'wrong');

    expect(wrongPasswordResult).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(await postLogin('nobody', 'wrong')).toEqual(wrongPasswordResult);
  });

  it.each([
    [TEST_PASSWORD, 'account_disabled'],
    ['wrong', 'invalid_credentials'],
  ])('answers a disabled account with password "%s" with %s', async (password, expectedCode) => {
    const { username } = await createSignedInUser(api);
    await disableUser(api.database, username);

    expect((await postLogin(username, password)).code).toBe(expectedCode);
  });

  it('names a field of the wrong type', async () => {
    expect(await postLogin(42)).toMatchObject({ status: 400, details: { field: 'username' } });
  });

  it('rejects a body that is not JSON', async () => {
    const headers = { 'content-type': 'application/json' };

    const response = await fetch(`${api.apiUrl}/auth/login`, {
      method: 'POST',
      headers,
      body: '{',
    });

    expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_request']);
  });
});

describe('POST /auth/refresh', () => {
  it('accepts the same token again after a lost response', async () => {
    const user = await createSignedInUser(api);
    await postRefresh(user);

    expect((await postRefresh(user)).status).toBe(200);
  });

  it('rejects an expired token', async () => {
    const user = await createSignedInUser(api);
    await api.database
      .updateTable('sessions')
      .set({ expiresAt: new Date(0).toISOString() })
      .where('userId', '=', user.id)
      .execute();

    expect((await postRefresh(user)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  it('ends the access token with the session', async () => {
    const { supervisor } = await createTeam(api);

    await postJson(api, '/auth/logout', { refreshToken: supervisor.session.refreshToken });

    expect((await supervisor.request('/team')).status).toBe(401);
  });
});

describe('POST /auth/password', () => {
  it('replaces the password', async () => {
    const user = await createSignedInUser(api);

    await user.postJson('/auth/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'a new password',
    });

    expect((await postLogin(user.username, 'a new password')).status).toBe(200);
  });

  it('rejects a wrong current password', async () => {
    const user = await createSignedInUser(api);
    const body = { currentPassword: 'wrong', newPassword: 'a new password' };

    const response = await user.postJson('/auth/password', body);

    expect((await response.json()).code).toBe('incorrect_password');
  });
});
