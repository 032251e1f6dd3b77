import { buildJsonResponse, createCheckedInPhone, createResponseGate } from '../checked-in-phone';
import { openUserSession } from '../open-user-session';
import { api, createSignedInUser, getReview, TEST_PASSWORD } from '../server';

const REFUSAL = buildJsonResponse(401, { code: 'unauthorized', message: '' });

/** Refuses every authorized request until a refresh has been answered. */
function createExpiredTokenInterceptor({ lostRefreshCount = 0 } = {}) {
  const state = { refreshCount: 0 };
  state.interceptRequest = async (url, init) => {
    if (!url.endsWith('/auth/refresh')) {
      return init.headers?.authorization && state.refreshCount <= lostRefreshCount
        ? REFUSAL
        : undefined;
    }
    const response = await api.fetch(url, init);
    if (++state.refreshCount <= lostRefreshCount) throw new TypeError('Network request failed');
    return response;
  };
  return state;
}

describe('the session', () => {
  it('refreshes once when five requests are refused together', async () => {
    const expiry = createExpiredTokenInterceptor();
    const { session } = await createCheckedInPhone(expiry.interceptRequest);

    await Promise.all(Array.from({ length: 5 }, () => session.downloadPlan()));

    expect(expiry.refreshCount).toBe(1);
  });

  it('recovers when a refresh response is lost', async () => {
    const expiry = createExpiredTokenInterceptor({ lostRefreshCount: 1 });
    const { session } = await createCheckedInPhone(expiry.interceptRequest);
    await session.syncEngine.flush();

    await session.syncEngine.resume();

    expect(session.listEntries()).toEqual([]);
  });
});

describe('while secure storage cannot be read', () => {
  async function restartWithLockedKeychain() {
    const { device, promoter } = await createCheckedInPhone();
    device.services.secureStorage.getItem = () =>
      Promise.reject(new Error('The keychain is locked'));
    return openUserSession(device, promoter);
  }

  it('a flush keeps the session', async () => {
    const session = await restartWithLockedKeychain();

    await session.syncEngine.flush();

    expect(session.sessions.state.getState()).toMatchObject({
      session: { user: { id: session.userId } },
      isExpired: false,
    });
  });

  it('a flush uses no attempts', async () => {
    const session = await restartWithLockedKeychain();

    await session.syncEngine.flush();

    expect(session.listEntries()).toMatchObject(Array(2).fill({ delivery: { attemptCount: 0 } }));
  });
});

describe('when another user signs in over unsent work', () => {
  async function switchUser(session) {
    const otherUser = await createSignedInUser(api);
    await session.sessions.signOut();
    await session.sessions.signIn(otherUser.username, TEST_PASSWORD);
    return otherUser;
  }

  it('does not send it', async () => {
    const { session, promoter, visit } = await createCheckedInPhone();
    await switchUser(session);

    await session.syncEngine.flush();

    expect((await getReview(promoter, visit)).attendances).toEqual([]);
  });

  it('does not show it, even after a late response', async () => {
    const gate = createResponseGate('/sync');
    const { device, session, visit } = await createCheckedInPhone(gate.interceptRequest);
    const flush = session.syncEngine.flush();
    await gate.held;
    const otherUser = await switchUser(session);

    gate.release();
    await flush;

    const otherSession = await openUserSession(device, otherUser);
    expect([otherSession.getDetail(visit), otherSession.listEntries()]).toEqual([undefined, []]);
  });

  it('sends it when its owner returns', async () => {
    const { device, session, promoter, visit } = await createCheckedInPhone();
    await switchUser(session);

    await (await openUserSession(device, promoter)).syncEngine.flush();

    expect((await getReview(promoter, visit)).attendances).toHaveLength(1);
  });
});
