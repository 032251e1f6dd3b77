import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { openDocumentStore } from './document-store';
import type { CollectionItems, CollectionName, Collections, LocalState } from './local-state';
import { createTaskQueue } from './task-queue';

const FORMAT_VERSION = 1;
const METADATA_NAME = 'metadata';

interface Metadata extends Pick<LocalState, 'deviceId' | 'counter'> {
  formatVersion: number;
}

export interface Transaction {
  /** The state when the transaction began. It does not reflect this transaction's own writes. */
  state: LocalState;
  now: Date;
  createId: () => string;
  incrementCounter: () => number;
  put: <Name extends CollectionName>(name: Name, key: string, item: CollectionItems[Name]) => void;
  remove: (name: CollectionName, key: string) => void;
}

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;

/** Applies documents named `<collection>/<key>`, copying only the collections that change. */
function applyDocuments(collections: Collections, documents: ReadonlyMap<string, unknown>) {
  const changedCollections: Partial<Record<CollectionName, Map<string, unknown>>> = {};
  for (const [documentName, item] of documents) {
    if (documentName === METADATA_NAME) continue;
    const separatorIndex = documentName.indexOf('/');
    const name = documentName.slice(0, separatorIndex) as CollectionName;
    const key = documentName.slice(separatorIndex + 1);
    const collection = (changedCollections[name] ??= new Map<string, unknown>(collections[name]));
    if (item === undefined) collection.delete(key);
    else collection.set(key, item);
  }
  return { ...collections, ...changedCollections } as Collections;
}

/** One user's durable local data. Memory changes only after the disk has. */
export async function openLocalStore(
  { storage, clock, createId }: Pick<Services, 'storage' | 'clock' | 'createId'>,
  userId: string,
) {
  const documentStore = await openDocumentStore(storage, `users/${userId}/local/`);
  const documents = await documentStore.read(documentStore.listNames());
  const { deviceId = createId(), counter = 0 } = (documents.get(METADATA_NAME) ??
    {}) as Partial<Metadata>;
  const emptyCollections: Collections = {
    outbox: new Map(),
    acknowledged: new Map(),
    drafts: new Map(),
    visitCopies: new Map(),
    templateCopies: new Map(),
  };
  const state = createStore<LocalState>(() => ({
    ...applyDocuments(emptyCollections, documents),
    deviceId,
    counter,
  }));
  const enqueueTask = createTaskQueue();

  async function runTransaction<Result>(update: (transaction: Transaction) => Result) {
    const previousState = state.getState();
    const metadata = { formatVersion: FORMAT_VERSION, deviceId, counter: previousState.counter };
    const changes = new Map<string, unknown>();
    const result = update({
      state: previousState,
      now: clock.getNow(),
      createId,
      incrementCounter: () => ++metadata.counter,
      put: (name, key, item) => changes.set(`${name}/${key}`, item),
      remove: (name, key) => changes.set(`${name}/${key}`, undefined),
    });
    if (changes.size === 0) return result;
    await documentStore.write(changes.set(METADATA_NAME, metadata satisfies Metadata));
    state.setState({ ...applyDocuments(previousState, changes), counter: metadata.counter });
    return result;
  }

  return {
    state,
    /** Runs after all earlier transactions. Resolves once durable; on failure nothing changes. */
    transact: <Result>(update: (transaction: Transaction) => Result) =>
      enqueueTask(() => runTransaction(update)),
  };
}
