import { groupBy, toCalendarDate, type CalendarDate } from '@field-visit/domain';
import { createStore } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { openDocumentStore, type DocumentStore } from './document-store';
import { applyDocuments, findPartitionKey } from './local-documents';
import type { Counters, LocalData, LocalState } from './local-state';
import { createTaskQueue } from './task-queue';
import { collectWrites, type Transaction } from './transaction';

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

const EMPTY_DATA: LocalData = {
  partitions: new Map(),
  drafts: new Map(),
  visitCopies: new Map(),
  templateCopies: new Map(),
};

export type LocalStore = Awaited<ReturnType<typeof openLocalStore>>;

/** Reads everything except the captures of checked-out visits whose date is not `today`. */
async function readStartupData(documentStore: DocumentStore, today: CalendarDate) {
  const namesByPartition = groupBy(documentStore.initialNames, findPartitionKey);
  const documents = await documentStore.read(namesByPartition.get(undefined) ?? []);
  namesByPartition.delete(undefined);
  const metadata = documents.get(METADATA_NAME) as Metadata | undefined;
  documents.delete(METADATA_NAME);
  const collections = applyDocuments(EMPTY_DATA, documents);

  const unloadedNamesByVisit = new Map<string, string[]>();
  for (const [visitId, { visit, isCheckedOut }] of collections.visitCopies) {
    if (!isCheckedOut || visit.planDate === today) continue;
    unloadedNamesByVisit.set(visitId, namesByPartition.get(visitId) ?? []);
    namesByPartition.delete(visitId);
  }
  const changes = await documentStore.read([...namesByPartition.values()].flat());
  return { metadata, data: applyDocuments(collections, changes), unloadedNamesByVisit };
}

/** One user's durable local data. Memory changes only after the disk has. */
export async function openLocalStore(
  services: Pick<Services, 'storage' | 'clock' | 'createId'>,
  userId: string,
) {
  const documentStore = await openDocumentStore(services.storage, `users/${userId}/local/`);
  const today = toCalendarDate(services.clock.getNow());
  const { metadata, data, unloadedNamesByVisit } = await readStartupData(documentStore, today);
  const deviceId = metadata?.deviceId ?? services.createId();
  const state = createStore<LocalState>(() => ({
    ...data,
    ...(metadata?.counters ?? INITIAL_COUNTERS),
    deviceId,
    unloadedVisitIds: new Set(unloadedNamesByVisit.keys()),
  }));
  const enqueueTask = createTaskQueue();

  async function readUnloadedVisits(): Promise<void> {
    const documents = await documentStore.read([...unloadedNamesByVisit.values()].flat());
    unloadedNamesByVisit.clear();
    state.setState({ ...applyDocuments(state.getState(), documents), unloadedVisitIds: new Set() });
  }

  /** Runs `task` after all earlier tasks, and only once every visit is loaded. */
  function enqueueWithAllVisits<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      if (unloadedNamesByVisit.size > 0) await readUnloadedVisits();
      return task();
    });
  }

  async function runTransaction<Result>(update: (transaction: Transaction) => Result) {
    const previousState = state.getState();
    const { result, documents, counters } = collectWrites(services, previousState, update);
    if (documents.size === 0) return result;
    const nextMetadata: Metadata = { formatVersion: FORMAT_VERSION, deviceId, counters };
    await documentStore.write(new Map(documents).set(METADATA_NAME, nextMetadata));
    state.setState({ ...applyDocuments(previousState, documents), ...counters });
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
