import { randomUUID } from 'node:crypto';
import { buildPosition } from '@field-visit/domain/test';
import { keepMedia } from '@/data/actions/media';
import { mergePlan, PLAN_RESOURCE } from '@/data/plan';
import { createRuntime } from '@/data/runtime';
import { listEntries } from '@/sync/outbox';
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

  const getDetail = (visit) =>
    mergePlan(user.id, snapshot, localStore.state.getState()).visits.find(
      (detail) => detail.visit.id === visit.id,
    );

  return {
    ...userRuntime,
    sessions: runtime.sessions,
    getDetail,
    listEntries: () => listEntries(localStore.state.getState().outbox),
    downloadPlan: async () => (snapshot = await snapshots.fetchSnapshot(PLAN_RESOURCE, snapshot)),

    async keepPhoto(visit) {
      const id = randomUUID();
      const fields = { id, kind: 'photo', responseId: null, questionId: null, durationS: null };
      const capture = {
        ...fields,
        capturedAt: new Date().toISOString(),
        temporaryUri: await device.capturePhoto(),
      };
      await keepMedia(userRuntime, getDetail(visit), capture);
      return id;
    },
  };
}
