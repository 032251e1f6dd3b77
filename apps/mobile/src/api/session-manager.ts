import { ApiError, type SessionResponse, type SessionUser } from '@field-visit/domain';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { SessionError } from './errors';

const SESSION_KEY = 'session';
const TOKENS_KEY = 'tokens';
const MIN_REMAINING_LIFETIME_MS = 120_000;

export type Session = Pick<SessionResponse, 'user' | 'currency' | 'mustChangePassword'>;

interface SessionState {
  session: Session | null;
  /** The server has ended the session. Local work continues, and requests wait for a sign-in. */
  isExpired: boolean;
}

interface Tokens extends Pick<SessionResponse, 'accessToken' | 'refreshToken'> {
  userId: string;
}

export type SessionManager = ReturnType<typeof createSessionManager>;

export function isSessionRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.code === 'account_disabled');
}

export function createSessionManager({
  authClient,
  storage,
  secureStorage,
}: Pick<Services, 'authClient' | 'storage' | 'secureStorage'>) {
  const state = createStore<SessionState>(() => ({ session: null, isExpired: false }));
  let cachedTokens: Tokens | null = null;
  let pendingRefresh: { tokens: Tokens; completion: Promise<void> } | null = null;

  async function storeSession(response: SessionResponse): Promise<void> {
    const { accessToken, refreshToken, currency, mustChangePassword } = response;
    const { role } = jwtDecode<Pick<SessionUser, 'role'>>(accessToken);
    const session: Session = { user: { ...response.user, role }, currency, mustChangePassword };
    cachedTokens = { userId: session.user.id, accessToken, refreshToken };
    // Both writes start before anything is awaited, so a later sign-out's removals follow them.
    const tokens = cachedTokens;
    await Promise.all([
      secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      storage.setMany({ [SESSION_KEY]: JSON.stringify(session) }),
    ]);
    if (cachedTokens === tokens) state.setState({ session, isExpired: false });
  }

  function expireSession(): SessionError {
    state.setState({ isExpired: true });
    return new SessionError('The session has expired');
  }

  async function readTokens(): Promise<Tokens | null> {
    try {
      return JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? 'null') as Tokens | null;
    } catch (error) {
      throw new SessionError(`Secure storage could not be read: ${String(error)}`);
    }
  }

  /** Naming the user keeps one user's queued work from being sent under another's token. */
  async function getTokens(userId: string): Promise<Tokens> {
    const storedTokens = cachedTokens ?? (await readTokens());
    const { session, isExpired } = state.getState();
    if (session?.user.id !== userId || isExpired) {
      throw new SessionError(`userId ${userId} has no active session`);
    }
    cachedTokens ??= storedTokens;
    if (cachedTokens?.userId !== userId) throw expireSession();
    return cachedTokens;
  }

  async function refreshTokens(tokens: Tokens): Promise<void> {
    let response: SessionResponse;
    try {
      response = await authClient.refreshSession(tokens.refreshToken);
    } catch (error) {
      if (!isSessionRefusal(error)) throw error;
      if (cachedTokens === tokens) throw expireSession();
      return;
    }
    if (cachedTokens !== tokens) return;
    // The new access token works from memory, and the stored refresh token is still valid.
    await storeSession(response).catch(() => undefined);
  }

  async function getAccessToken(userId: string): Promise<string> {
    return (await getTokens(userId)).accessToken;
  }

  /** Replaces a refused access token. Concurrent callers share one refresh request. */
  async function renewAccessToken(userId: string, refusedAccessToken: string): Promise<string> {
    const tokens = await getTokens(userId);
    if (tokens.accessToken !== refusedAccessToken) return tokens.accessToken;
    if (pendingRefresh?.tokens !== tokens) {
      const completion = refreshTokens(tokens).finally(() => {
        if (pendingRefresh?.tokens === tokens) pendingRefresh = null;
      });
      pendingRefresh = { tokens, completion };
    }
    await pendingRefresh.completion;
    return getAccessToken(userId);
  }

  return {
    state,

    /** Reads the cached session. It needs no network, and leaves the tokens unread. */
    async restoreSession(): Promise<void> {
      const values = await storage.getMany([SESSION_KEY]);
      state.setState({ session: JSON.parse(values[SESSION_KEY] ?? 'null') as Session | null });
    },

    async signIn(username: string, password: string): Promise<void> {
      await storeSession(await authClient.signIn(username, password));
    },

    /** Call it once the server has accepted the password that replaces a sign-in code. */
    async markPasswordChosen(userId: string): Promise<void> {
      const { session: previousSession } = state.getState();
      if (previousSession?.user.id !== userId || !previousSession.mustChangePassword) return;
      const session = { ...previousSession, mustChangePassword: false };
      state.setState({ session });
      // After a failed write, the next refresh stores the same value.
      await storage.setMany({ [SESSION_KEY]: JSON.stringify(session) }).catch(() => undefined);
    },

    async signOut(): Promise<void> {
      const tokens = cachedTokens ?? (await readTokens().catch(() => null));
      cachedTokens = null;
      await storage.removeMany([SESSION_KEY]);
      state.setState({ session: null, isExpired: false });
      cachedTokens = null;
      // Tokens without a session are ignored, so neither failure below keeps the user signed in.
      await secureStorage.removeItem(TOKENS_KEY).catch(() => undefined);
      if (tokens) void authClient.signOut(tokens.refreshToken).catch(() => undefined);
    },

    getAccessToken,
    renewAccessToken,

    /** For image and video components, which cannot retry a refusal, and for opening a socket. */
    async getUnexpiredAccessToken(userId: string, now: Date): Promise<string> {
      const accessToken = await getAccessToken(userId);
      const { exp: expiresAtS = 0 } = jwtDecode(accessToken);
      if (expiresAtS * 1000 - now.getTime() > MIN_REMAINING_LIFETIME_MS) return accessToken;
      // Offline, the old token still lets the component find its cached copy.
      return renewAccessToken(userId, accessToken).catch(() => accessToken);
    },
  };
}
