import { ApiError, type SessionResponse, type SessionUser } from '@field-visit/domain';
import type { AuthClient } from '@/services/network';

export const FAKE_PASSWORD = 'fake-password';

const TOKEN_EXPIRY_S = Date.parse('2100-01-01T00:00:00Z') / 1000;

const supervisor: SessionUser = {
  id: '00000000-0000-4000-8000-000000000001',
  username: 'test.supervisor',
  fullName: 'Mauricio Beltrán',
  role: 'supervisor',
  supervisorId: null,
  supervisorName: null,
  active: true,
};

const promoter: SessionUser = {
  id: '00000000-0000-4000-8000-000000000002',
  username: 'test.promoter',
  fullName: 'Daniela Ortega',
  role: 'promoter',
  supervisorId: supervisor.id,
  supervisorName: supervisor.fullName,
  active: true,
};

const disabled: SessionUser = {
  ...promoter,
  id: '00000000-0000-4000-8000-000000000003',
  username: 'test.disabled',
  active: false,
};

export const FAKE_USERS = { supervisor, promoter, disabled };

function encodeSegment(claims: object): string {
  return btoa(JSON.stringify(claims)).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

function getRefreshToken(user: SessionUser): string {
  return `refresh-${user.id}`;
}

function resolveSession(user: SessionUser): Promise<SessionResponse> {
  if (!user.active) return Promise.reject(new ApiError('account_disabled', 'Account disabled.'));
  const header = encodeSegment({ alg: 'HS256', typ: 'JWT' });
  const payload = encodeSegment({ sub: user.id, role: user.role, exp: TOKEN_EXPIRY_S });
  return Promise.resolve({
    accessToken: `${header}.${payload}.unsigned`,
    refreshToken: getRefreshToken(user),
    user,
    currency: 'MXN',
    mustChangePassword: false,
  });
}

/** Returns a fixed JWT-shaped session for each of `FAKE_USERS`. No server accepts its tokens. */
export function createFakeAuthClient(): AuthClient {
  const usersByRefreshToken = new Map<string, SessionUser>();
  return {
    signIn(username, password) {
      const user = Object.values(FAKE_USERS).find((candidate) => candidate.username === username);
      if (!user || password !== FAKE_PASSWORD) {
        return Promise.reject(
          new ApiError('invalid_credentials', 'Incorrect username or password.'),
        );
      }
      usersByRefreshToken.set(getRefreshToken(user), user);
      return resolveSession(user);
    },

    refreshSession(refreshToken) {
      const user = usersByRefreshToken.get(refreshToken);
      if (user) return resolveSession(user);
      return Promise.reject(new ApiError('unauthorized', 'refreshToken is unknown or expired'));
    },

    signOut(refreshToken) {
      usersByRefreshToken.delete(refreshToken);
      return Promise.resolve();
    },
  };
}
