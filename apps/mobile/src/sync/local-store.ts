import { toCalendarDate, type CalendarDate } from '@field-visit/domain';
import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { openDocumentStore, type DocumentStore } from './document-store';
import {
  applyItemDocuments,
  buildPartitions,
  getVisitChangesName,
  isChangesName,
} from './local-documents';
import type { Collections, Counters, LocalState } from './local-state';
import { replacePartitions } from './partitions';
import { createTaskQueue } from './task-queue';
import { prepareTransaction, type Transaction } from './transaction';

const FORMAT_VERSION = 1;
const METADATA_NAME = 'metadata';

interface Metadata {
  formatVersion: number;
  deviceId: string;
  counters: Counters;
}

const INITIAL_COUNTERS: Counters = {
  counter: 0,
  lastSequenceNumber: 0,
  unsentCount: 0,
  failedCount: 0,
};

const EMPTY_COLLECTIONS: Collections = {
  drafts: new Map(),
  visitCopies: new Map(),
  templateCopies: new Map(),
};

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;

/** Reads everything except the captures of checked-out visits whose date is not `today`. */
async function readStartupData(documentStore: DocumentStore, today: CalendarDate) {
  const { initialNames } = documentStore;
  const documents = await documentStore.read(initialNames.filter((name) => !isChangesName(name)));
  const metadata = documents.get(METADATA_NAME) as Metadata | undefined;
  // A write would overwrite records that this version has misread.
  if (metadata && metadata.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, received ${metadata.formatVersion}`);
  }
  documents.delete(METADATA_NAME);
  const collections = applyItemDocuments(EMPTY_COLLECTIONS, documents);

  const unloadedIds = [...collections.visitCopies.values()]
    .filter(({ visit, isCheckedOut }) => isCheckedOut && visit.planDate !== today)
    .map(({ visit }) => visit.id);
  const unloadedNames = new Set(unloadedIds.map(getVisitChangesName));
  const changesDocuments = await documentStore.read(
    initialNames.filter((name) => isChangesName(name) && !unloadedNames.has(name)),
  );
  return {
    metadata,
    ...collections,
    partitions: buildPartitions(changesDocuments),
    unloadedVisitIds: new Set(unloadedIds),
  };
}

/** One user's durable local data. Memory changes only after the disk has. */
export async function openLocalStore(
  services: Pick<Services, 'storage' | 'clock' | 'createId'>,
  userId: string,
) {
  const documentStore = await openDocumentStore(services.storage, `users/${userId}/local/`);
  const today = toCalendarDate(services.clock.getNow());
  const { metadata, ...data } = await readStartupData(documentStore, today);
  const deviceId = metadata?.deviceId ?? services.createId();
  const state = createStore<LocalState>(() => ({
    ...data,
    ...(metadata?.counters ?? INITIAL_COUNTERS),
    deviceId,
  }));
  const enqueueTask = createTaskQueue();

  async function readUnloadedVisits(): Promise<void> {
    const { partitions, unloadedVisitIds } = state.getState();
    const documents = await documentStore.read([...unloadedVisitIds].map(getVisitChangesName));
    state.setState({
      partitions: replacePartitions(partitions, buildPartitions(documents)),
      unloadedVisitIds: new Set(),
    });
  }

  /** Runs `task` after all earlier tasks, and only once every visit is loaded. */
  function enqueueWithAllVisits<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      if (state.getState().unloadedVisitIds.size > 0) await readUnloadedVisits();
      return task();
    });
  }

  async function runTransaction<Result>(update: (transaction: Transaction) => Result) {
    const { result, documents, counters, nextState } = prepareTransaction(
      services,
      state.getState(),
      update,
    );
    if (documents.size === 0) return result;
    const nextMetadata: Metadata = { formatVersion: FORMAT_VERSION, deviceId, counters };
    await documentStore.write(new Map(documents).set(METADATA_NAME, nextMetadata));
    state.setState(nextState);
    return result;
  }

  return {
    state,
    /** Resolves once `unloadedVisitIds` is empty. After a read error, the next call reads again. */
    loadAllVisits: () => enqueueWithAllVisits(() => Promise.resolve()),
    /** `update` sees every visit. Resolves once durable; on failure nothing changes. */
    transact: <Result>(update: (transaction: Transaction) => Result) =>
      enqueueWithAllVisits(() => runTransaction(update)),
  };
}
