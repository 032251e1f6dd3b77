import type { Timestamp } from '@field-visit/domain';
import type { ApiClient } from '@/api/api-client';
import type { Services } from '@/services/services';
import { openDocumentStore } from './document-store';
import type { LocalStore } from './local-store';

const MAX_RECENT_SNAPSHOT_COUNT = 100;
const RECENT_KEYS_NAME = 'recent-keys';

/** A `GET` route whose last response is kept on the device. */
export interface SnapshotResource<Body> {
  /** Stays the same when `getPath` changes, so that yesterday's plan still opens offline. */
  key: string;
  getPath: (now: Date) => string;
  expectedField: keyof Body & string;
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

export async function openSnapshotStore(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  { userId, localStore, api }: { userId: string; localStore: LocalStore; api: ApiClient },
) {
  const documentStore = await openDocumentStore(storage, `users/${userId}/snapshots/`);
  const storedDocuments = await documentStore.read([RECENT_KEYS_NAME]);
  let recentKeys = (storedDocuments.get(RECENT_KEYS_NAME) ?? []) as string[];
  // Keys whose stored body is older than the one in memory, because a write failed.
  const unsavedKeys = new Set<string>();

  function evictOldSnapshots(newestKey: string, changes: Map<string, unknown>): void {
    recentKeys = [newestKey, ...recentKeys.filter((key) => key !== newestKey)];
    for (const key of recentKeys.splice(MAX_RECENT_SNAPSHOT_COUNT)) {
      changes.set(`body/${key}`, undefined).set(`metadata/${key}`, undefined);
    }
    changes.set(RECENT_KEYS_NAME, recentKeys);
  }

  async function saveSnapshot<Body>(
    { key, retention }: SnapshotResource<Body>,
    { body, ...metadata }: Snapshot<Body>,
    previous: Snapshot<Body> | null,
  ): Promise<void> {
    const changes = new Map<string, unknown>([[`metadata/${key}`, metadata]]);
    const isEvicted = retention === 'recent' && !recentKeys.includes(key);
    if (body !== previous?.body || isEvicted || unsavedKeys.has(key)) {
      changes.set(`body/${key}`, body);
    }
    if (retention === 'recent') evictOldSnapshots(key, changes);
    try {
      await documentStore.write(changes);
      unsavedKeys.delete(key);
    } catch {
      // A full disk must not hide data that has just been downloaded.
      unsavedKeys.add(key);
    }
  }

  return {
    async readSnapshot<Body>({ key }: SnapshotResource<Body>): Promise<Snapshot<Body> | null> {
      const documents = await documentStore.read([`metadata/${key}`, `body/${key}`]);
      const metadata = documents.get(`metadata/${key}`) as SnapshotMetadata | undefined;
      const body = documents.get(`body/${key}`) as Body | undefined;
      return metadata && body ? { ...metadata, body } : null;
    },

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
        body: response.status === 304 && previous ? previous.body : response.body,
        etag: response.etag,
        fetchedAt: clock.getNow().toISOString(),
        requestedAtCounter,
      };
      if (!signal?.aborted) await saveSnapshot(resource, snapshot, previous);
      return snapshot;
    },
  };
}
