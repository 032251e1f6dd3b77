import { describe, expect, it } from 'vitest';
import { postJson, signInUser } from '../../../dev/api-client';
import { createSignedInUser, createTeam, TEST_PASSWORD } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { issueSignInCode } from '../users/secrets';

const api = setUpTestServer();
const NEW_PASSWORD = 'a password of my own';

async function createUserWithCode() {
  const { supervisor } = await createTeam(api);
  const issuedCode = await issueSignInCode(api.database, supervisor.username);
  return { ...issuedCode, username: supervisor.username, previousClient: supervisor };
}

async function signInWithNewCode() {
  const { username, code } = await createUserWithCode();
  return { username, code, client: await signInUser(api, username, code) };
}

async function getErrorCode(pendingResponse) {
  return (await (await pendingResponse).json()).code;
}

function postLogin(username, password) {
  return postJson(api, '/auth/login', { username, password });
}

describe('issuing a sign-in code', () => {
  it('sets its expiry 72 hours ahead', async () => {
    const { expiresAt } = await createUserWithCode();

    expect((Date.parse(expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(72, 1);
  });

  it('ends the sessions', async () => {
    const { previousClient } = await createUserWithCode();

    expect((await previousClient.request('/team')).status).toBe(401);
  });

  it('replaces the password', async () => {
    const { username } = await createUserWithCode();

    expect((await postLogin(username, TEST_PASSWORD)).status).toBe(401);
  });
});

describe('signing in with a code', () => {
  it('ignores its case and hyphens', async () => {
    const { username, code } = await createUserWithCode();

    expect((await postLogin(username, code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  });

  it('rejects an expired code', async () => {
    const { user, code } = await createUserWithCode();
    await api.database
      .updateTable('users')
      .set({ signInCodeExpiresAt: new Date(Date.now() - 1000).toISOString() })
      .where('id', '=', user.id)
      .execute();

    expect(await getErrorCode(postLogin(user.username, code))).toBe('sign_in_code_expired');
  });

  it('rejects other routes until a password is chosen', async () => {
    const { client } = await signInWithNewCode();

    expect(await getErrorCode(client.request('/team'))).toBe('password_change_required');
  });

  it('replaces the earlier session when it is repeated after a lost response', async () => {
    const { username, code, client } = await signInWithNewCode();

    await signInUser(api, username, code);

    expect((await client.request('/team')).status).toBe(401);
  });
});

describe('choosing a password', () => {
  it('authorizes the other routes', async () => {
    const { client } = await signInWithNewCode();

    await client.postJson('/auth/password', { newPassword: NEW_PASSWORD });

    expect((await client.request('/team')).status).toBe(200);
  });

  it('invalidates the code', async () => {
    const { username, code, client } = await signInWithNewCode();

    await client.postJson('/auth/password', { currentPassword: code, newPassword: NEW_PASSWORD });

    expect(await getErrorCode(postLogin(username, code))).toBe('invalid_credentials');
  });

  it('rejects the code as the password', async () => {
    const { code, client } = await signInWithNewCode();

    const response = client.postJson('/auth/password', { newPassword: code });

    expect(await getErrorCode(response)).toBe('password_is_code');
  });

  it('accepts the same request again after a lost response', async () => {
    const { client } = await signInWithNewCode();
    await client.postJson('/auth/password', { newPassword: NEW_PASSWORD });

    const response = await client.postJson('/auth/password', { newPassword: NEW_PASSWORD });

    expect(response.status).toBe(204);
  });

  it('requires currentPassword from a user who has one', async () => {
    const client = await createSignedInUser(api);

    const response = client.postJson('/auth/password', { newPassword: NEW_PASSWORD });

    expect(await getErrorCode(response)).toBe('incorrect_password');
  });
});
