import type { Timestamp } from '@field-visit/domain';
import type { ApiClient } from '@/api/api-client';
import type { ApiResponse } from '@/api/http';
import type { Services } from '@/services/services';
import { openDocumentStore } from './document-store';
import type { LocalStore } from './local-store';
import { createTaskQueue } from './task-queue';

const MAX_RECENT_SNAPSHOT_COUNT = 100;
const RECENT_KEYS_NAME = 'recent-keys';

/** A `GET` route whose last response is kept on the device. */
export interface SnapshotResource<Body> {
  /** Stays the same when `getPath` changes, so that yesterday's plan still opens offline. */
  key: string;
  getPath: (now: Date) => string;
  expectedField: keyof Body & string;
  /** For a route that omits what the request's ETag covers. Returns the whole body. */
  applyDelta?: (previousBody: Body | undefined, delta: Body) => Body;
  /** A `recent` snapshot is dropped after many others have been stored. */
  retention: 'permanent' | 'recent';
}

interface SnapshotMetadata {
  etag: string | null;
  fetchedAt: Timestamp;
  /** The local store's counter when the request began. */
  requestedAtCounter: number;
}

export interface Snapshot<Body> extends SnapshotMetadata {
  body: Body;
}

function resolveBody<Body>(
  { applyDelta }: SnapshotResource<Body>,
  previous: Snapshot<Body> | null,
  { status, body }: ApiResponse<Body>,
): Body {
  if (status === 304 && previous) return previous.body;
  return applyDelta ? applyDelta(previous?.body, body) : body;
}

export async function openSnapshotStore(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  { userId, localStore, api }: { userId: string; localStore: LocalStore; api: ApiClient },
) {
  const documentStore = await openDocumentStore(storage, `users/${userId}/snapshots/`);
  const storedDocuments = await documentStore.read([RECENT_KEYS_NAME]);
  let recentKeys = (storedDocuments.get(RECENT_KEYS_NAME) ?? []) as string[];
  // The ETag of each stored body. After a failed or cancelled save, it is not the one on screen.
  const storedEtags = new Map<string, string | null>();
  const enqueueTask = createTaskQueue();

  function evictOldSnapshots(newestKey: string, changes: Map<string, unknown>): void {
    recentKeys = [newestKey, ...recentKeys.filter((key) => key !== newestKey)];
    for (const key of recentKeys.splice(MAX_RECENT_SNAPSHOT_COUNT)) {
      changes.set(`body/${key}`, undefined).set(`metadata/${key}`, undefined);
      storedEtags.delete(key);
    }
    changes.set(RECENT_KEYS_NAME, recentKeys);
  }

  async function saveSnapshot<Body>(
    { key, retention }: SnapshotResource<Body>,
    { body, ...metadata }: Snapshot<Body>,
  ): Promise<void> {
    const changes = new Map<string, unknown>([[`metadata/${key}`, metadata]]);
    const isBodyStored = !!metadata.etag && storedEtags.get(key) === metadata.etag;
    if (!isBodyStored) changes.set(`body/${key}`, body);
    if (retention === 'recent') evictOldSnapshots(key, changes);
    try {
      await documentStore.write(changes);
      storedEtags.set(key, metadata.etag);
    } catch {
      // A full disk must not hide data that has just been downloaded.
      storedEtags.delete(key);
    }
  }

  async function readSnapshot<Body>({ key }: SnapshotResource<Body>) {
    const documents = await documentStore.read([`metadata/${key}`, `body/${key}`]);
    const metadata = documents.get(`metadata/${key}`) as SnapshotMetadata | undefined;
    const body = documents.get(`body/${key}`) as Body | undefined;
    if (!metadata || !body) return null;
    storedEtags.set(key, metadata.etag);
    return { ...metadata, body };
  }

  return {
    readSnapshot: <Body>(resource: SnapshotResource<Body>): Promise<Snapshot<Body> | null> =>
      enqueueTask(() => readSnapshot(resource)),

    /** Downloads the resource, unless `previous` is current. An aborted call stores nothing. */
    async fetchSnapshot<Body>(
      resource: SnapshotResource<Body>,
      previous: Snapshot<Body> | null,
      signal?: AbortSignal,
    ): Promise<Snapshot<Body>> {
      const requestedAtCounter = localStore.state.getState().counter;
      const response = await api.request<Body>(resource.getPath(clock.getNow()), {
        headers: previous?.etag ? { 'if-none-match': previous.etag } : {},
        expectedField: resource.expectedField,
      });
      const snapshot: Snapshot<Body> = {
        body: resolveBody(resource, previous, response),
        etag: response.etag,
        fetchedAt: clock.getNow().toISOString(),
        requestedAtCounter,
      };
      if (!signal?.aborted) await enqueueTask(() => saveSnapshot(resource, snapshot));
      return snapshot;
    },
  };
}
