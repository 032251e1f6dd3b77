import { randomUUID } from 'node:crypto';
import { buildPosition } from '@field-visit/domain/test';
import { keepMedia } from '@/data/actions/media';
import { PLAN_RESOURCE } from '@/data/plan';
import { createPlanMerger } from '@/data/plan-merger';
import { createRuntime } from '@/data/runtime';
import { listEntries } from '@/sync/partitions';
import { TEST_PASSWORD } from './server';

export function buildFix(distanceM = 40) {
  return {
    ...buildPosition(distanceM),
    isMockLocation: false,
    receivedAtMs: Date.now(),
    clockOffsetMs: 0,
  };
}

/** The app's store and sync engine without screens or timers. Call it again to restart the app. */
export async function openUserSession(device, user) {
  const runtime = createRuntime(device.services);
  await runtime.restoreState();
  if (runtime.sessions.state.getState().session?.user.id !== user.id) {
    await runtime.sessions.signIn(user.username, TEST_PASSWORD);
  }
  const userRuntime = await runtime.getUserRuntime(user.id);
  const { localStore, snapshots } = userRuntime;
  let snapshot = await snapshots.readSnapshot(PLAN_RESOURCE);
  await localStore.loadAllVisits();
  const mergePlan = createPlanMerger(user.id);

  const getDetail = (visit) =>
    mergePlan(snapshot, localStore.state.getState()).visits.find(
      (detail) => detail.visit.id === visit.id,
    );

  async function keepCapture(visit, fields) {
    const id = randomUUID();
    const capturedAt = new Date().toISOString();
    const capture = { id, capturedAt, responseId: null, questionId: null, ...fields };
    await keepMedia(userRuntime, getDetail(visit), capture);
    return id;
  }

  return {
    ...userRuntime,
    runtime,
    settings: runtime.settings,
    sessions: runtime.sessions,
    getDetail,
    listEntries: () => listEntries(localStore.state.getState()),
    downloadPlan: async () => (snapshot = await snapshots.fetchSnapshot(PLAN_RESOURCE, snapshot)),

    keepPhoto: async (visit) =>
      keepCapture(visit, {
        kind: 'photo',
        durationS: null,
        temporaryUri: await device.capturePhoto(),
      }),
    keepVideo: async (visit) =>
      keepCapture(visit, {
        kind: 'video',
        durationS: 6,
        temporaryUri: await device.captureVideo(),
      }),
  };
}
