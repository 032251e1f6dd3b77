import { randomUUID } from 'node:crypto';
import { buildStore } from '@field-visit/domain/test';
import { pruneOldVisits } from '@/data/actions/prune-visits';
import { keepMedia } from '@/data/actions/media';
import { saveCheckIn, saveCheckOut } from '@/data/actions/attendances';
import { saveDraft, submitResponse } from '@/data/actions/responses';
import { STORES_RESOURCE } from '@/data/stores';
import { buildJsonResponse, createCheckedInPhone } from '../checked-in-phone';
import { buildFix, openUserSession } from '../open-user-session';
import { getReview } from '../server';

const DAY_MS = 86_400_000;

/** The same action that a screen would run twice for a double tap, with one rendered `detail`. */
async function listSaveActions({ device, session, visit, template }) {
  const { localStore } = session;
  const detail = session.getDetail(visit);
  const capture = {
    id: randomUUID(),
    kind: 'photo',
    capturedAt: new Date().toISOString(),
    temporaryUri: await device.capturePhoto(),
  };
  return {
    'Check out': () => saveCheckOut(localStore, detail, buildFix()),
    Submit: () => submitResponse(localStore, { detail, template }, { price: 1 }),
    Keep: () => keepMedia(session, detail, capture),
  };
}

describe('saving on the phone', () => {
  it.each(['Check out', 'Submit', 'Keep'])(
    'saves one record when %s is tapped twice',
    async (label) => {
      const phone = await createCheckedInPhone();
      await phone.session.syncEngine.flush();
      const save = (await listSaveActions(phone))[label];

      await Promise.all([save(), save()]);

      expect(phone.session.listEntries()).toHaveLength(1);
    },
  );

  it('saves one check-in and one sample when Check in is tapped twice', async () => {
    const { session, visit } = await createCheckedInPhone();

    await saveCheckIn(
      session.localStore,
      { ...session.getDetail(visit), attendances: [] },
      buildFix(),
    );

    expect(session.listEntries()).toHaveLength(2);
  });

  it.each(['Check out', 'Submit', 'Keep'])(
    'reports no success for %s when the disk is full',
    async (label) => {
      const phone = await createCheckedInPhone();
      const save = (await listSaveActions(phone))[label];
      phone.device.services.storage.setMany = () => Promise.reject(new Error('The disk is full'));

      await expect(save()).rejects.toThrow('The disk is full');

      expect(phone.session.listEntries()).toHaveLength(2);
    },
  );

  it('sends once more, and stores once, when the process dies before recording an acknowledgement', async () => {
    const { device, session, promoter, visit } = await createCheckedInPhone();
    const { setMany } = device.services.storage;
    device.services.storage.setMany = () => Promise.reject(new Error('The process has died'));
    await session.syncEngine.flush();
    device.services.storage.setMany = setMany;
    const restartedSession = await openUserSession(device, promoter);

    await restartedSession.syncEngine.flush();

    const { attendances } = await getReview(promoter, visit);
    expect([restartedSession.listEntries().length, attendances.length]).toEqual([0, 1]);
  });

  it('keeps the outbox when the query cache is cleared and the user signs out', async () => {
    const { device, session, promoter } = await createCheckedInPhone();

    session.queryClient.clear();
    await session.sessions.signOut();

    expect((await openUserSession(device, promoter)).listEntries()).toHaveLength(2);
  });

  it('reads back the entries of 270 visits', async () => {
    const { device, session, promoter, visit } = await createCheckedInPhone();
    const detail = session.getDetail(visit);
    for (let visitIndex = 1; visitIndex < 270; visitIndex++) {
      const otherDetail = { ...detail, visit: { ...visit, id: randomUUID() }, attendances: [] };
      await saveCheckIn(session.localStore, otherDetail, buildFix());
      await saveCheckOut(session.localStore, otherDetail, buildFix());
    }
    device.advanceClock(DAY_MS);

    const restartedSession = await openUserSession(device, promoter);

    expect(restartedSession.listEntries()).toEqual(session.listEntries());
  });
});

describe('a snapshot of 5,000 stores', () => {
  async function downloadStores() {
    const stores = Array.from({ length: 5000 }, () =>
      buildStore({ address: 'Álvaro Obregón '.repeat(10) }),
    );
    const phone = await createCheckedInPhone(
      (url) => url.endsWith('/stores') && buildJsonResponse(200, { stores }),
    );
    await phone.session.snapshots.fetchSnapshot(STORES_RESOURCE, null);
    return phone;
  }

  it('is read back after a restart', async () => {
    const { device, promoter } = await downloadStores();

    const { snapshots } = await openUserSession(device, promoter);

    expect((await snapshots.readSnapshot(STORES_RESOURCE)).body.stores).toHaveLength(5000);
  });

  it('is stored in values below 1 MB', async () => {
    const { device } = await downloadStores();

    const byteCounts = [...device.storedValues.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1e6);
  });
});

describe('pruning a visit that has left the plan', () => {
  async function countFilesAfterPruning(prepareVisit) {
    const phone = await createCheckedInPhone();
    const { device, session, visit } = phone;
    await session.keepPhoto(visit);
    await prepareVisit(phone);
    device.advanceClock(8 * DAY_MS);
    await pruneOldVisits(session, await session.downloadPlan());
    return device.files.size;
  }

  async function closeAndSend({ session, visit }) {
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());
    await session.syncEngine.flush();
  }

  it('deletes its files once it is closed and sent', async () => {
    expect(await countFilesAfterPruning(closeAndSend)).toBe(0);
  });

  it('keeps it while it has unsent entries', async () => {
    expect(await countFilesAfterPruning(() => undefined)).toBe(1);
  });

  it('keeps it while it is open', async () => {
    expect(await countFilesAfterPruning(({ session }) => session.syncEngine.flush())).toBe(1);
  });

  it('keeps it while it has a draft', async () => {
    const fileCount = await countFilesAfterPruning(async (phone) => {
      const { session, visit, template } = phone;
      await saveDraft(
        session.localStore,
        { detail: session.getDetail(visit), template },
        { price: '1' },
      );
      await closeAndSend(phone);
    });

    expect(fileCount).toBe(1);
  });
});
