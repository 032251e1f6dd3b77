import { randomUUID } from 'node:crypto';
import { createHttpAuthClient } from '@/api/http-auth-client';
import { PLAN_RESOURCE } from '@/data/plan';
import { createPlanMerger } from '@/data/plan-merger';
import { createRuntime } from '@/data/runtime';
import { STORES_RESOURCE } from '@/data/stores';
import { mergeRecords, NO_SNAPSHOT_COUNTER } from '@/sync/merge';
import { getTableChanges, listEntries } from '@/sync/partitions';
import { TEST_PASSWORD } from '../../../server/test/factories';
import { createDeviceControls } from '../../dev/device-controls';
import { createFakeFiles } from '../../dev/fake-files';
import { createFetchUploader } from '../../dev/fake-network';
import { createFakeSecureStorage, createFakeStorage } from '../../dev/fake-storage';

export const STORAGE_FAULTS = ['failWrite', 'crashBeforeWrite', 'crashAfterWrite'];

/** A phone whose disk outlives the app's process. Faults are consumed one per request or write. */
export function createSimulatedPhone({ apiUrl, network, onEntrySaved }) {
  const disk = createFakeStorage();
  const keychain = createFakeSecureStorage(createFakeStorage());
  const blobsByUri = new Map();
  const blobUris = {
    createUri(blob) {
      const uri = `file:///${randomUUID()}`;
      blobsByUri.set(uri, blob);
      return uri;
    },
    readUri: async (uri) => blobsByUri.get(uri),
  };
  const files = createFakeFiles(createDeviceControls(), new Map(), blobUris);
  const phone = {
    networkFaults: [],
    storageFaults: [],
    clockOffsetMs: 0,
    userHistory: new Set(),
    blobUris,
  };

  function createServices(appProcess) {
    /** A process that has died can affect nothing. */
    const requireLiveProcess =
      (action) =>
      (...actionArguments) =>
        appProcess.isAlive
          ? action(...actionArguments)
          : Promise.reject(new Error('The process has died'));

    async function writeMany(entries) {
      const fault = phone.storageFaults.shift();
      if (fault === undefined || fault === 'crashAfterWrite') await disk.setMany(entries);
      if (fault === undefined) return;
      appProcess.isAlive = fault === 'failWrite';
      throw new Error(`Injected storage fault ${fault}`);
    }

    const fetch = requireLiveProcess((url, init) =>
      network.sendRequest(phone.networkFaults.shift(), url, init),
    );
    return {
      apiUrl,
      fetch,
      authClient: createHttpAuthClient({ apiUrl, fetch }),
      mediaUploader: createFetchUploader(fetch, blobUris.readUri),
      storage: {
        ...disk,
        setMany: requireLiveProcess(writeMany),
        removeMany: requireLiveProcess(disk.removeMany),
      },
      secureStorage: {
        ...keychain,
        setItem: requireLiveProcess(keychain.setItem),
        removeItem: requireLiveProcess(keychain.removeItem),
      },
      files: {
        ...files,
        keepFile: requireLiveProcess(files.keepFile),
        deleteFile: requireLiveProcess(files.deleteFile),
      },
      images: { resizePhoto: async (uri) => uri },
      network: { getStatus: async () => ({ isConnected: true, isWifi: true }) },
      clock: { getNow: () => new Date(Date.now() + phone.clockOffsetMs) },
      createId: randomUUID,
    };
  }

  async function openUser(user) {
    const userRuntime = await phone.runtime.getUserRuntime(user.id);
    const { localStore, snapshots } = userRuntime;
    const mergePlan = createPlanMerger(user.id);
    const reportEntries = (state) =>
      listEntries(state).forEach((entry) => onEntrySaved(entry, phone, user));
    reportEntries(localStore.state.getState());
    localStore.state.subscribe(reportEntries);

    const shownSnapshots = {
      plan: await snapshots.readSnapshot(PLAN_RESOURCE),
      stores: await snapshots.readSnapshot(STORES_RESOURCE),
    };
    let download = new AbortController();
    phone.user = user;
    phone.userHistory.add(user);
    phone.app = {
      ...userRuntime,
      getPlanSnapshot: () => shownSnapshots.plan,
      listVisits: () => mergePlan(shownSnapshots.plan, localStore.state.getState()).visits,
      listStores: () =>
        mergeRecords(
          'stores',
          shownSnapshots.stores?.body.stores ?? [],
          shownSnapshots.stores?.requestedAtCounter ?? NO_SNAPSHOT_COUNTER,
          getTableChanges(localStore.state.getState(), 'stores'),
        ),

      /** As in TanStack Query, a new download cancels the one before it. */
      async downloadSnapshot() {
        download.abort();
        const { signal } = (download = new AbortController());
        const [name, resource] =
          user.role === 'supervisor' ? ['stores', STORES_RESOURCE] : ['plan', PLAN_RESOURCE];
        const snapshot = await snapshots.fetchSnapshot(resource, shownSnapshots[name], signal);
        if (!signal.aborted) shownSnapshots[name] = snapshot;
      },
      cancelDownload: () => download.abort(),
    };
  }

  async function launchApp() {
    if (phone.process) phone.process.isAlive = false;
    phone.process = { isAlive: true };
    phone.runtime = createRuntime(createServices(phone.process));
    await phone.runtime.restoreState();
  }

  return Object.assign(phone, {
    async restart() {
      await launchApp();
      await openUser(phone.user);
    },

    /** Signing in is not under test, so it runs without faults. */
    async signIn(user) {
      const faults = { networkFaults: phone.networkFaults, storageFaults: phone.storageFaults };
      Object.assign(phone, { networkFaults: [], storageFaults: [] });
      if (!phone.process) await launchApp();
      phone.app?.cancelDownload();
      await phone.runtime.sessions.signOut();
      await phone.runtime.sessions.signIn(user.username, TEST_PASSWORD);
      await openUser(user);
      Object.assign(phone, faults);
    },
  });
}
