import { describe, expect, it, onTestFinished } from 'vitest';
import { postJson } from '../../../dev/api-client';
import { createSignedInUser, createTeam, TEST_PASSWORD } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { startServer } from '../../start-server';
import { issueSignInCode, resetPassword } from '../users/secrets';
import { MAX_FAILURE_COUNT, MAX_TOTAL_FAILURE_COUNT } from './rate-limit';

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

/** The test's own connection is on loopback, so the server treats it as the proxy. */
function postLoginFrom(address, username, password = TEST_PASSWORD, endpoint = api) {
  return postJson(endpoint, '/auth/login', { username, password }, { 'x-forwarded-for': address });
}

function exhaustAttemptsOnAllNetworks(username) {
  return sendConcurrently(MAX_TOTAL_FAILURE_COUNT, (_, index) =>
    postLoginFrom(`203.0.113.${index}`, username, 'wrong'),
  );
}

describe('the password rate limit', () => {
  it('rejects the right password after ten wrong ones', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttempts(username);

    const response = await postLogin(` ${username.toUpperCase()}`);

    expect(response.status).toBe(429);
  });

  it('reports the rest of its window in Retry-After', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttempts(username);

    const response = await postLogin(username);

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

  it('lets the user sign in however many wrong passwords another address sends', async () => {
    const { username } = await createSignedInUser(api);
    await sendConcurrently(MAX_TOTAL_FAILURE_COUNT + 1, () =>
      postLoginFrom('203.0.113.1', username, 'wrong'),
    );

    expect((await postLoginFrom('198.51.100.1', username)).status).toBe(200);
  });

  it.each([
    ['2001:db8:1:2::1', '2001:db8:1:2:a:b:c:d', 429],
    ['2001:db8::1', '2001:db8:0:0:a::1', 429],
    ['2001:db8:1:2::1', '2001:db8:1:3::1', 200],
    ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 200],
    ['unknown', '203.0.113.2', 200],
  ])('after ten wrong passwords from %s, answers %s with %i', async (first, second, status) => {
    const { username } = await createSignedInUser(api);
    await sendConcurrently(MAX_FAILURE_COUNT, () => postLoginFrom(first, username, 'wrong'));

    expect((await postLoginFrom(second, username)).status).toBe(status);
  });

  it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
    const { username } = await createSignedInUser(api);
    const server = await startServer({ ...api.config, trustedProxies: '192.0.2.1' }, false);
    onTestFinished(() => server.close());
    await exhaustAttempts(username);

    const endpoint = { apiUrl: server.listeningOrigin, fetch };
    const response = await postLoginFrom('198.51.100.1', username, TEST_PASSWORD, endpoint);

    expect(response.status).toBe(429);
  });

  it('limits guesses that are spread over many addresses', async () => {
    const { username } = await createSignedInUser(api);
    await exhaustAttemptsOnAllNetworks(username);

    expect((await postLoginFrom('198.51.100.1', username)).status).toBe(429);
  });

  it('accepts a sign-in code while the username is blocked', async () => {
    const { username } = await createSignedInUser(api);
    const { code } = await issueSignInCode(api.database, username);
    await exhaustAttemptsOnAllNetworks(username);

    expect((await postLogin(username, code)).status).toBe(200);
  });

  it('lets a signed-in user change the password while the username is blocked', async () => {
    const user = await createSignedInUser(api);
    await exhaustAttemptsOnAllNetworks(user.username);

    const change = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };

    expect((await user.postJson('/auth/password', change)).status).toBe(204);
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
