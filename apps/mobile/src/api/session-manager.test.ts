import { createFakeAuthClient, FAKE_PASSWORD, FAKE_USERS } from '../../dev/fake-auth-client';
import { createDevice } from '../../test/create-device';
import { ConnectionError, SessionError } from './errors';
import { createSessionManager } from './session-manager';

const { promoter, supervisor } = FAKE_USERS;

async function signInPromoter() {
  const services = { ...createDevice().services, authClient: createFakeAuthClient() };
  const sessions = createSessionManager(services);
  await sessions.signIn(promoter.username, FAKE_PASSWORD);
  const accessToken = await sessions.getAccessToken(promoter.id);
  const renewToken = () => sessions.renewAccessToken(promoter.id, accessToken);
  return { services, sessions, accessToken, renewToken };
}

describe('the session manager', () => {
  it('restores the session after a restart', async () => {
    const { services, accessToken } = await signInPromoter();
    const restartedSessions = createSessionManager(services);

    await restartedSessions.restoreSession();

    expect(await restartedSessions.getAccessToken(promoter.id)).toBe(accessToken);
  });

  it('shares one refresh between concurrent callers', async () => {
    const { services, renewToken } = await signInPromoter();
    const refreshSession = jest.spyOn(services.authClient, 'refreshSession');

    await Promise.all([renewToken(), renewToken()]);

    expect(refreshSession).toHaveBeenCalledTimes(1);
  });

  it('marks the session as expired, and keeps its user, when a refresh is refused', async () => {
    const { services, sessions, renewToken } = await signInPromoter();
    services.authClient.refreshSession = createFakeAuthClient().refreshSession;

    await expect(renewToken()).rejects.toThrow(SessionError);

    expect(sessions.state.getState()).toMatchObject({
      isExpired: true,
      session: { user: promoter },
    });
  });

  it('keeps the session active when a refresh meets a network error', async () => {
    const { services, sessions, renewToken } = await signInPromoter();
    services.authClient.refreshSession = () => Promise.reject(new ConnectionError('timeout', ''));

    await expect(renewToken()).rejects.toThrow(ConnectionError);

    expect(sessions.state.getState().isExpired).toBe(false);
  });

  it("gives no token for an earlier user's work", async () => {
    const { sessions } = await signInPromoter();

    await sessions.signIn(supervisor.username, FAKE_PASSWORD);

    await expect(sessions.getAccessToken(promoter.id)).rejects.toThrow(SessionError);
  });
});
