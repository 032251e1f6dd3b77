import { MAX_SOCKET_MESSAGE_BYTES, SOCKET_CLOSE_CODES } from '@field-visit/domain';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { assignVisit, createTeam } from '../../test/factories';
import { setUpTestServer } from '../../test/set-up-test-server';
import { openSocket, openUserSocket } from '../../test/sockets';
import { startServer } from '../start-server';
import { LISTENER_APPLICATION_NAME } from './database-listener';
import { insertNotifications } from './queries';
import { AUTHENTICATION_TIMEOUT_MS, PING_INTERVAL_MS } from './socket-connection';

const api = setUpTestServer();

afterEach(() => vi.useRealTimers());

async function startSecondServer() {
  const server = await startServer(api.config, { level: 'error' });
  onTestFinished(() => server.close());
  return { server, apiUrl: server.listeningOrigin };
}

function dropListenerConnections() {
  return sql`
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(api.database);
}

describe('the notification socket', () => {
  it('delivers a notification with its type, title and data', async () => {
    const team = await createTeam(api);
    const client = await openUserSocket(api, team.promoter);

    const { visit } = await assignVisit(team);

    expect(await client.waitForMessage('new_assignment')).toMatchObject({
      title: 'New assignment',
      data: { visitId: visit.id },
    });
  });

  it("does not deliver another user's notification", async () => {
    const [team, otherTeam] = [await createTeam(api), await createTeam(api)];
    const client = await openUserSocket(api, team.promoter);

    await assignVisit(otherTeam);
    const { visit } = await assignVisit(team);

    expect((await client.waitForMessage('new_assignment')).data.visitId).toBe(visit.id);
  });

  it('delivers a burst of notifications in order to each socket of the user', async () => {
    const { promoter } = await createTeam(api);
    const clients = [await openUserSocket(api, promoter), await openUserSocket(api, promoter)];
    const alertCounts = Array.from({ length: 50 }, (_, index) => index + 1);

    await insertNotifications(
      api.database,
      alertCounts.map((alertCount) => ({
        userId: promoter.id,
        type: 'zero_sales',
        data: { alertCount },
      })),
    );

    for (const { messages } of clients) {
      const listAlertCounts = () => messages.flatMap(({ data }) => data?.alertCount ?? []);
      await expect.poll(listAlertCounts, { timeout: 10_000 }).toEqual(alertCounts);
    }
  });

  it('registers the device once, however often it connects', async () => {
    const { promoter } = await createTeam(api);

    await openUserSocket(api, promoter);
    await openUserSocket(api, promoter);

    const query = api.database.selectFrom('pushTokens').select('deviceId');
    expect(await query.where('userId', '=', promoter.id).execute()).toEqual([
      { deviceId: 'phone' },
    ]);
  });

  it.each([
    ['is not JSON', 'hello', SOCKET_CLOSE_CODES.invalidMessage],
    ['has no token', '{}', SOCKET_CLOSE_CODES.invalidMessage],
    ['has an invalid token', '{"accessToken":"abc"}', SOCKET_CLOSE_CODES.unauthorized],
    ['is too large', 'a'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1), 1009],
  ])('closes when the first message %s', async (_description, message, expectedCode) => {
    const client = await openSocket(api);

    client.socket.send(message);

    expect(await client.closeCode).toBe(expectedCode);
  });

  it('closes when no first message arrives', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const client = await openSocket(api);

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.authenticationTimeout);
  });

  it('drops a client that stops answering pings', async () => {
    const { promoter } = await createTeam(api);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const client = await openUserSocket(api, promoter, { autoPong: false });

    vi.advanceTimersByTime(2 * PING_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('closes when the user signs out', async () => {
    const { promoter } = await createTeam(api);
    const client = await openUserSocket(api, promoter);

    await promoter.postJson('/auth/logout', { refreshToken: promoter.session.refreshToken });

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });

  it('closes when the user is disabled', async () => {
    const { promoter } = await createTeam(api);
    const client = await openUserSocket(api, promoter);

    await api.database
      .updateTable('users')
      .set({ active: false })
      .where('id', '=', promoter.id)
      .execute();

    expect(await client.closeCode).toBe(SOCKET_CLOSE_CODES.unauthorized);
  });
});

describe('two servers on one database', () => {
  it('deliver a change made through one to a socket on the other', async () => {
    const team = await createTeam(api);
    const client = await openUserSocket(await startSecondServer(), team.promoter);

    const { visit } = await assignVisit(team);

    expect((await client.waitForMessage('new_assignment')).data.visitId).toBe(visit.id);
  });

  it("send catch_up after the listener's connection drops", async () => {
    const { promoter } = await createTeam(api);
    const client = await openUserSocket(await startSecondServer(), promoter);

    await dropListenerConnections();

    expect(await client.waitForMessage('catch_up')).toEqual({ type: 'catch_up' });
  });

  it("deliver again after the listener's connection drops", async () => {
    const team = await createTeam(api);
    const client = await openUserSocket(await startSecondServer(), team.promoter);

    await dropListenerConnections();
    await client.waitForMessage('catch_up');
    const { visit } = await assignVisit(team);

    expect((await client.waitForMessage('new_assignment')).data.visitId).toBe(visit.id);
  });

  it('stop without waiting for a client that no longer reads', async () => {
    const { promoter } = await createTeam(api);
    const second = await startSecondServer();
    const client = await openUserSocket(second, promoter);
    client.socket.pause();

    await second.server.close();

    expect(second.server.server.listening).toBe(false);
  }, 10_000);
});
