import type { SessionResponse } from '@field-visit/domain';
import type { AuthClient } from '@/services/network';
import { sendRequest, type Endpoint } from './http';

export function createHttpAuthClient(endpoint: Endpoint): AuthClient {
  async function requestSession(path: string, body: object): Promise<SessionResponse> {
    const options = { method: 'POST', body, expectedField: 'accessToken' } as const;
    return (await sendRequest<SessionResponse>(endpoint, path, options)).body;
  }

  return {
    signIn: (username, password) => requestSession('/auth/login', { username, password }),
    refreshSession: (refreshToken) => requestSession('/auth/refresh', { refreshToken }),
    async signOut(refreshToken) {
      await sendRequest(endpoint, '/auth/logout', { method: 'POST', body: { refreshToken } });
    },
  };
}
