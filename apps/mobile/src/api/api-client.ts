import { ApiError } from '@field-visit/domain';
import { createStore } from 'zustand/vanilla';
import { ConnectionError, SessionError } from './errors';
import { sendRequest, type Endpoint, type RequestOptions } from './http';
import { isSessionRefusal, type SessionManager } from './session-manager';

export type ApiClient = ReturnType<typeof createApiClient>;

export function buildAuthorizationHeader(accessToken: string): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}

/** The API as one user. Every call fails with a `SessionError` while that user is signed out. */
export function createApiClient(endpoint: Endpoint, sessions: SessionManager, userId: string) {
  /** Whether the API answered the most recent request. */
  const connection = createStore(() => ({ isOnline: true }));
  let offlineReportCount = 0;

  function setOnline(isOnline: boolean): void {
    if (connection.getState().isOnline !== isOnline) connection.setState({ isOnline });
  }

  /** For the system's report that the phone has no network. */
  function reportOffline(): void {
    offlineReportCount += 1;
    setOnline(false);
  }

  /** A response proves a connection only if its request started after the last offline report. */
  function confirmConnection(reportCountAtStart: number): void {
    if (reportCountAtStart === offlineReportCount) setOnline(true);
  }

  async function checkConnection(): Promise<boolean> {
    const reportCountAtStart = offlineReportCount;
    await sendRequest(endpoint, '/health', { expectedField: 'status' }).then(
      () => confirmConnection(reportCountAtStart),
      () => setOnline(false),
    );
    return connection.getState().isOnline;
  }

  async function sendWithRenewal<Result>(send: (accessToken: string) => Promise<Result>) {
    const accessToken = await sessions.getAccessToken(userId);
    try {
      return await send(accessToken);
    } catch (error) {
      if (!isSessionRefusal(error)) throw error;
      return send(await sessions.renewAccessToken(userId, accessToken));
    }
  }

  /** Runs `send` with the access token, and once more with a new one if the first is refused. */
  async function sendAuthorized<Result>(send: (accessToken: string) => Promise<Result>) {
    const reportCountAtStart = offlineReportCount;
    try {
      const result = await sendWithRenewal(send);
      confirmConnection(reportCountAtStart);
      return result;
    } catch (error) {
      if (isSessionRefusal(error)) throw new SessionError('A new access token was refused');
      if (error instanceof ApiError && error.code === 'password_change_required') {
        throw new SessionError(error.message);
      }
      if (error instanceof ApiError) confirmConnection(reportCountAtStart);
      // One failed request, such as a stalled upload, does not prove that the API is down.
      if (error instanceof ConnectionError && error.code === 'unreachable') setOnline(false);
      throw error;
    }
  }

  return {
    connection,
    reportOffline,
    checkConnection,
    sendAuthorized,
    buildUrl: (path: string) => endpoint.apiUrl + path,

    request<Body>(path: string, options: RequestOptions) {
      return sendAuthorized((accessToken) =>
        sendRequest<Body>(endpoint, path, {
          ...options,
          headers: { ...options.headers, ...buildAuthorizationHeader(accessToken) },
        }),
      );
    },
  };
}
