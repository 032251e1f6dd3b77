import { describe, expect, it, onTestFinished } from 'vitest';
import { postJson } from '../../../dev/api-client';
import { createSignedInUser, createTeam, TEST_PASSWORD } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { startServer } from '../../start-server';
import { resetPassword } from '../users/administration';
import { MAX_FAILURE_COUNT } from './rate-limit';

const api = setUpTestServer();

function postLogin(username, password = TEST_PASSWORD, endpoint = api) {
  return postJson(endpoint, '/auth/login', { username, password });
}

async function sendConcurrently(requestCount, send) {
  const responses = await Promise.all(Array.from({ length: requestCount }, send));
  return responses.map(({ status }) => status);
}

function exhaustAttempts(username) {
  return sendConcurrently(MAX_FAILURE_COUNT, () => postLogin(username, 'wrong'));
}

describe('the password rate limit', () => {
  it('refuses the right password after ten wrong ones, and says for how long', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttempts(username);

    const response = await postLogin(` ${username.toUpperCase()}`);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(14 * 60);
  });

  it('limits an unknown username like a known one', async () => {
    await exhaustAttempts('nobody');

    expect((await postLogin('nobody')).status).toBe(429);
  });

  it('answers only ten of many concurrent guesses', async () => {
    const { username } = await createSignedInUser(api);

    const statuses = await sendConcurrently(25, () => postLogin(username, 'wrong'));

    expect(statuses.filter((status) => status !== 429)).toHaveLength(MAX_FAILURE_COUNT);
  });

  it('does not count right passwords', async () => {
    const { username } = await createSignedInUser(api);

    const statuses = await sendConcurrently(MAX_FAILURE_COUNT + 2, () => postLogin(username));

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('lets a colleague at the same address sign in', async () => {
    const { supervisor, promoter } = await createTeam(api);
    await exhaustAttempts(promoter.username);

    expect((await postLogin(supervisor.username)).status).toBe(200);
  });

  it('leaves the existing sessions working', async () => {
    const { supervisor } = await createTeam(api);
    await exhaustAttempts(supervisor.username);

    expect((await supervisor.request('/team')).status).toBe(200);
  });

  it('applies on another server of the same database', async () => {
    const { username } = await createSignedInUser(api);
    const secondServer = await startServer(api.config, false);
    onTestFinished(() => secondServer.close());
    await exhaustAttempts(username);

    const endpoint = { apiUrl: secondServer.listeningOrigin, fetch };

    expect((await postLogin(username, TEST_PASSWORD, endpoint)).status).toBe(429);
  });

  it('limits guesses through POST /auth/password', async () => {
    const user = await createSignedInUser(api);
    const postChange = (currentPassword) =>
      user.postJson('/auth/password', { currentPassword, newPassword: 'a new password' });
    await sendConcurrently(MAX_FAILURE_COUNT, () => postChange('wrong'));

    expect((await postChange(TEST_PASSWORD)).status).toBe(429);
  });

  it('ends with its window', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttempts(username);

    await api.database
      .updateTable('passwordFailures')
      .set({ windowEndsAt: new Date(0).toISOString() })
      .execute();

    expect((await postLogin(username)).status).toBe(200);
  });

  it('ends with a password reset', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttempts(username);

    await resetPassword(api.database, username, 'another password');

    expect((await postLogin(username, 'another password')).status).toBe(200);
  });
});
