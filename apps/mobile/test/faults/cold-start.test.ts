import { saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { pruneOldVisits } from '@/data/actions/prune-visits';
import { PLAN_RESOURCE } from '@/data/plan';
import { createPlanMerger } from '@/data/plan-merger';
import { createRuntime } from '@/data/runtime';
import { listEntries } from '@/sync/partitions';
import { createCheckedInPhone } from '../checked-in-phone';
import { buildFix } from '../open-user-session';
import { getReview } from '../server';

const DAY_MS = 86_400_000;
// A check-in, its sample and a check-out.
const ENTRY_COUNT = 3;

async function createCheckedOutPhone() {
  const phone = await createCheckedInPhone();
  const { session, visit } = phone;
  await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());
  return phone;
}

/** Stops where Today first renders, before `loadAllVisits`. */
async function restartAfterDays({ device, promoter }, dayCount) {
  device.advanceClock(dayCount * DAY_MS);
  const runtime = createRuntime(device.services);
  await runtime.restoreState();
  const userRuntime = await runtime.getUserRuntime(promoter.id);
  const snapshot = await userRuntime.snapshots.readSnapshot(PLAN_RESOURCE);
  const mergePlan = createPlanMerger(promoter.id);
  const getState = () => userRuntime.localStore.state.getState();
  const getDetail = () => mergePlan(snapshot, getState()).visits[0];
  return { ...userRuntime, snapshot, getState, getDetail };
}

describe('a cold start', () => {
  it("reads the captures of today's checked-out visit", async () => {
    const app = await restartAfterDays(await createCheckedOutPhone(), 0);

    expect(app.getDetail().attendances).toHaveLength(2);
  });

  it("reads the captures of an earlier day's visit that was re-entered", async () => {
    const phone = await createCheckedOutPhone();
    await saveCheckIn(phone.session.localStore, phone.session.getDetail(phone.visit), buildFix());

    const app = await restartAfterDays(phone, 1);

    expect(app.getDetail().isOpen).toBe(true);
  });

  it('refuses a store that has another format version', async () => {
    const phone = await createCheckedInPhone();
    const metadataKey = `users/${phone.promoter.id}/local/metadata`;
    phone.device.storedValues.set(metadataKey, JSON.stringify({ formatVersion: 2 }));

    await expect(restartAfterDays(phone, 0)).rejects.toThrow('formatVersion must be 1, received 2');
  });
});

describe("after a cold start, an earlier day's checked-out visit", () => {
  it('is not read yet', async () => {
    const app = await restartAfterDays(await createCheckedOutPhone(), 1);

    expect(listEntries(app.getState())).toEqual([]);
  });

  it('is included in the unsent count', async () => {
    const app = await restartAfterDays(await createCheckedOutPhone(), 1);

    expect(app.getState().unsentCount).toBe(ENTRY_COUNT);
  });

  it('shows as checked out when the snapshot still has it open', async () => {
    const phone = await createCheckedInPhone();
    const { session, visit } = phone;
    await session.syncEngine.flush();
    await session.downloadPlan();
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());

    const app = await restartAfterDays(phone, 1);

    expect(app.getDetail()).toMatchObject({ isOpen: false, visit: { status: 'checked_out' } });
  });

  it('is sent by the first flush', async () => {
    const phone = await createCheckedOutPhone();
    const app = await restartAfterDays(phone, 1);

    await app.syncEngine.flush();

    expect((await getReview(phone.promoter, phone.visit)).attendances).toHaveLength(2);
  });

  it('survives a prune while it has unsent entries', async () => {
    const app = await restartAfterDays(await createCheckedOutPhone(), 8);
    const emptyPlan = { ...app.snapshot, body: { visits: [] } };

    await pruneOldVisits(app, emptyPlan);

    expect(app.getState().visitCopies.size).toBe(1);
  });

  it('is sent together with a check-in that is saved before it is read', async () => {
    const phone = await createCheckedOutPhone();
    const app = await restartAfterDays(phone, 1);

    await saveCheckIn(app.localStore, app.getDetail(), buildFix());
    await app.syncEngine.flush();

    expect((await getReview(phone.promoter, phone.visit)).attendances).toHaveLength(3);
  });

  it('is read again after a read error', async () => {
    const phone = await createCheckedOutPhone();
    const app = await restartAfterDays(phone, 1);
    jest.spyOn(phone.device.services.storage, 'getMany').mockRejectedValueOnce(new Error('I/O'));
    await expect(app.localStore.loadAllVisits()).rejects.toThrow('I/O');

    await app.localStore.loadAllVisits();

    expect(listEntries(app.getState())).toHaveLength(ENTRY_COUNT);
  });
});
