// A minimal client of the public API, shared by the demo data, the tests and the benchmarks.
// It has no imports at run time, so that the app's tests can load it too.
import type {
  MediaFields,
  SessionResponse,
  SyncEntry,
  SyncRequest,
  SyncResponse,
  SyncResult,
} from '@field-visit/domain';

export interface Endpoint {
  apiUrl: string;
  fetch: typeof fetch;
}

export type EntryInput = Omit<SyncEntry, 'id' | 'op'> & Partial<SyncEntry>;

export type UserClient = ReturnType<typeof createUserClient>;

async function readJson<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

export function postJson({ apiUrl, fetch }: Endpoint, path: string, body: unknown, headers = {}) {
  return fetch(apiUrl + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export function createUserClient(endpoint: Endpoint, session: SessionResponse) {
  const headers = { authorization: `Bearer ${session.accessToken}` };

  function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    return endpoint.fetch(endpoint.apiUrl + path, {
      ...init,
      headers: { ...headers, ...(init.headers as Record<string, string>) },
    });
  }

  async function sendEntries(
    inputs: EntryInput[],
    envelope: Partial<SyncRequest> = {},
  ): Promise<SyncResult[]> {
    const entries = inputs.map((input, index) => ({
      id: `entry-${index}`,
      op: 'upsert',
      ...input,
    }));
    const body = { sentAt: new Date().toISOString(), entries, ...envelope };
    return (await readJson<SyncResponse>(await postJson(endpoint, '/sync', body, headers))).results;
  }

  return {
    ...session.user,
    session,
    request: sendRequest,
    sendEntries,

    postJson: (path: string, body: unknown) => postJson(endpoint, path, body, headers),

    /** Throws unless the response is a 2xx. */
    getJson: async <Body>(path: string) => readJson<Body>(await sendRequest(path)),

    /** Throws unless every record is stored. */
    async saveRecords(table: string, records: unknown[], envelope?: Partial<SyncRequest>) {
      const inputs = records.map((record) => ({ table, record }));
      const failure = (await sendEntries(inputs, envelope)).find(({ status }) => status !== 200);
      if (failure) throw new Error(`${table} rejected a record: ${failure.error?.message}`);
    },

    uploadMedia(visitId: string, fields: MediaFields, bytes: Uint8Array): Promise<Response> {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
      form.append('file', new Blob([Uint8Array.from(bytes)]), 'capture');
      return sendRequest(`/visits/${visitId}/media`, { method: 'POST', body: form });
    },
  };
}

export async function signInUser(endpoint: Endpoint, username: string, password: string) {
  const response = await postJson(endpoint, '/auth/login', { username, password });
  return createUserClient(endpoint, await readJson<SessionResponse>(response));
}
