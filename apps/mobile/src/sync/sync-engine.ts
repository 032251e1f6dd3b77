import type { MediaKind } from '@field-visit/domain';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '@/api/api-client';
import { ConnectionError, SessionError } from '@/api/errors';
import type { Services } from '@/services/services';
import type { OutboxEntry } from './local-state';
import type { LocalStore } from './local-store';
import { isDeferredEntry, isFileEntry, requeueEntries } from './outbox';
import { applyOutcomes, type Outcome, type Outcomes } from './outcomes';
import { listEntries } from './partitions';
import { calculateWaitMs, classifyError } from './retry-schedule';
import { selectFile, sendFile } from './send-file';
import { selectBatch, sendRecords } from './send-records';
import { createCoalescingRunner } from './task-queue';

// While the API, the session or the disk is unavailable. These checks use no attempts.
const BLOCKED_RETRY_DELAY_MS = 30_000;

interface SyncActivity {
  sendingRecordIds: ReadonlySet<string>;
  upload: { entryId: string; fraction: number } | null;
}

interface SyncDependencies {
  services: Pick<Services, 'clock' | 'files' | 'mediaUploader'>;
  localStore: LocalStore;
  api: ApiClient;
  /** Files of these kinds are neither sent nor scheduled. Flush when the result changes. */
  listDeferredKinds: () => Promise<readonly MediaKind[]>;
  /** Called after the outcome of a request has been stored. */
  onEntriesSent: (entries: OutboxEntry[]) => void;
}

/** Sends the outbox through two queues, records and files, each with one request in flight. */
export function createSyncEngine({
  services,
  localStore,
  api,
  listDeferredKinds,
  onEntriesSent,
}: SyncDependencies) {
  const activity = createStore<SyncActivity>(() => ({ sendingRecordIds: new Set(), upload: null }));
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function listDueEntries(): OutboxEntry[] {
    const now = services.clock.getNow();
    return listEntries(localStore.state.getState()).filter(
      ({ delivery }) => calculateWaitMs(delivery, now) === 0,
    );
  }

  async function omitDeferredEntries(entries: OutboxEntry[]): Promise<OutboxEntry[]> {
    const deferredKinds = await listDeferredKinds();
    return entries.filter((entry) => !isDeferredEntry(entry, deferredKinds));
  }

  /** Rethrows an error that is not the entries' fault, so that it uses none of their attempts. */
  async function classifyRequestError(entries: OutboxEntry[], error: unknown) {
    if (error instanceof SessionError) throw error;
    if (error instanceof ConnectionError && !(await api.checkConnection())) throw error;
    const { type, failure } = classifyError(error);
    // The refusal of a whole request does not say which of several entries caused it.
    const outcome: Outcome = { type: entries.length > 1 ? 'retryable' : type, failure };
    return new Map(entries.map((entry) => [entry, outcome]));
  }

  async function deliverEntries(entries: OutboxEntry[], send: () => Promise<Outcomes>) {
    const outcomes = await send().catch((error) => classifyRequestError(entries, error));
    await localStore.transact((transaction) => applyOutcomes(transaction, outcomes));
    onEntriesSent(entries);
  }

  const flushRecords = createCoalescingRunner(async () => {
    if (!api.connection.getState().isOnline && !(await api.checkConnection())) {
      throw new ConnectionError('unreachable', 'GET /health failed');
    }
    for (;;) {
      const batch = selectBatch(listDueEntries().filter((entry) => !isFileEntry(entry)));
      if (batch.length === 0) return;
      const { deviceId } = localStore.state.getState();
      const sentAt = services.clock.getNow().toISOString();
      activity.setState({ sendingRecordIds: new Set(batch.map(({ id }) => id)) });
      try {
        await deliverEntries(batch, () => sendRecords(api, { deviceId, sentAt }, batch));
      } finally {
        activity.setState({ sendingRecordIds: new Set() });
      }
    }
  });

  const flushFiles = createCoalescingRunner(async () => {
    for (;;) {
      const entry = selectFile((await omitDeferredEntries(listDueEntries())).filter(isFileEntry));
      if (!entry) return;
      const reportProgress = (fraction: number) =>
        activity.setState({ upload: { entryId: entry.id, fraction } });
      reportProgress(0);
      try {
        await deliverEntries([entry], async () => {
          return new Map([[entry, await sendFile(api, services, entry, reportProgress)]]);
        });
      } finally {
        activity.setState({ upload: null });
      }
    }
  });

  function scheduleFlush(delayMs: number): void {
    clearTimeout(retryTimer);
    if (isStarted && delayMs < Infinity) retryTimer = setTimeout(() => void flushOutbox(), delayMs);
  }

  function calculateNextWaitMs(entries: OutboxEntry[]): number {
    const now = services.clock.getNow();
    return entries.reduce(
      (waitMs, { delivery }) => Math.min(waitMs, calculateWaitMs(delivery, now)),
      Infinity,
    );
  }

  /** Sends everything that is due, and schedules the next attempt. It never rejects. */
  async function flushOutbox(): Promise<void> {
    const listAllEntries = () => listEntries(localStore.state.getState());
    try {
      await localStore.loadAllVisits();
      await flushRecords();
      // A record's retry must not wait for a long upload.
      scheduleFlush(calculateNextWaitMs(listAllEntries().filter((entry) => !isFileEntry(entry))));
      await flushFiles();
      scheduleFlush(calculateNextWaitMs(await omitDeferredEntries(listAllEntries())));
    } catch {
      scheduleFlush(BLOCKED_RETRY_DELAY_MS);
    }
  }

  function saveRequeuedEntries(shouldRequeue: (entry: OutboxEntry) => boolean): Promise<void> {
    return localStore.transact((transaction) => requeueEntries(transaction, shouldRequeue));
  }

  return {
    activity,
    flush: flushOutbox,

    /** For reconnecting, foregrounding and signing in. Rejected entries keep waiting. */
    resume: () =>
      saveRequeuedEntries(({ delivery }) => delivery.state !== 'rejected').then(
        flushOutbox,
        flushOutbox,
      ),

    /** Resolves once every entry is queued again, without waiting for the network. */
    async retryAll(): Promise<void> {
      await saveRequeuedEntries(() => true);
      void flushOutbox();
    },

    /** Sends new entries at once and retries on schedule, until the returned function is called. */
    start(): () => void {
      isStarted = true;
      const unsubscribeFromStore = localStore.state.subscribe((state, previousState) => {
        if (state.lastSequenceNumber > previousState.lastSequenceNumber) void flushOutbox();
      });
      const unsubscribeFromConnection = api.connection.subscribe(({ isOnline }) => {
        scheduleFlush(isOnline ? 0 : BLOCKED_RETRY_DELAY_MS);
      });
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeFromStore();
        unsubscribeFromConnection();
      };
    },
  };
}
