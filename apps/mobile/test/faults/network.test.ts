import { buildQuestion } from '@field-visit/domain/test';
import { saveCheckOut } from '@/data/actions/attendances';
import { submitResponse } from '@/data/actions/responses';
import {
  buildJsonResponse,
  buildTextResponse,
  createCheckedInPhone,
  createResponseGate,
  listDeliveries,
} from '../checked-in-phone';
import { buildFix } from '../open-user-session';
import { api, getReview } from '../server';

function submitAnswers({ session, visit, template }, answers) {
  return submitResponse(
    session.localStore,
    { detail: session.getDetail(visit), template },
    answers,
  );
}

describe('when the network fails', () => {
  it('stores everything once although each first response is lost', async () => {
    const seenUrls = new Set();
    async function loseFirstResponse(url, init) {
      if (url.endsWith('/health') || seenUrls.has(url)) return undefined;
      seenUrls.add(url);
      await api.fetch(url, init);
      throw new TypeError('Network request failed');
    }
    const questions = [buildQuestion({ id: 'units', type: 'number', zeroSalesFlag: true })];
    const phone = await createCheckedInPhone(loseFirstResponse, { template: { questions } });
    await submitAnswers(phone, { units: 0 });
    await phone.session.keepPhoto(phone.visit);

    await phone.session.syncEngine.flush();
    await phone.session.syncEngine.resume();

    const { attendances, responses, mediaItems, alerts } = await getReview(
      phone.supervisor,
      phone.visit,
    );
    const { notifications } = await phone.supervisor.getJson('/notifications');
    const counts = [attendances, responses, mediaItems, alerts, notifications].map(
      ({ length }) => length,
    );
    expect([phone.session.listEntries(), counts]).toEqual([[], [1, 1, 1, 1, 1]]);
  });

  it('sends a revision that was saved while the earlier one was in flight', async () => {
    const gate = createResponseGate('/sync');
    const phone = await createCheckedInPhone(gate.interceptRequest);
    await submitAnswers(phone, { price: 1 });
    const flush = phone.session.syncEngine.flush();
    await gate.held;

    await submitAnswers(phone, { price: 2 });
    gate.release();
    await flush;

    expect((await getReview(phone.promoter, phone.visit)).responses).toMatchObject([
      { answers: { price: 2 } },
    ]);
  });

  it('keeps showing a check-in when a plan requested before its acknowledgement arrives after it', async () => {
    const gate = createResponseGate('/plan');
    const { session, visit } = await createCheckedInPhone(gate.interceptRequest);
    const download = session.downloadPlan();
    await gate.held;
    await session.syncEngine.flush();

    gate.release();
    await download;

    expect(session.getDetail(visit).visit.status).toBe('in_progress');
  });

  it.each([
    ['a 500', buildJsonResponse(500, { code: 'internal_error', message: '' })],
    ['an unknown error', buildJsonResponse(418, { code: 'from_a_newer_server', message: '' })],
  ])(
    'sends the other entries when one fails its whole request with %s',
    async (_description, failure) => {
      const { device, session, visit } = await createCheckedInPhone((_url, { body }) =>
        String(body).includes('permanence_samples') ? failure : undefined,
      );
      await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());

      for (const delayMs of [0, 5_000, 30_000]) {
        device.advanceClock(delayMs);
        await session.syncEngine.flush();
      }

      expect(session.listEntries().map(({ table }) => table)).toEqual(['permanence_samples']);
    },
  );

  it.each([200, 302, 403])(
    'neither acknowledges nor fails behind a captive portal that answers %d',
    async (status) => {
      const { session } = await createCheckedInPhone(() =>
        buildTextResponse(status, '<html>Log in</html>'),
      );

      await session.syncEngine.flush();

      expect(listDeliveries(session)).toMatchObject(
        Array(2).fill({ state: 'queued', attemptCount: 0 }),
      );
    },
  );

  it('sends although the system reports no connection', async () => {
    const { session } = await createCheckedInPhone();
    session.api.reportOffline();

    await session.syncEngine.flush();

    expect(session.listEntries()).toEqual([]);
  });

  it.each([
    ['/plan', (session) => session.downloadPlan()],
    ['/health', (session) => session.api.checkConnection()],
  ])(
    'stays offline when a response from %s was in flight as the system reported no connection',
    async (path, sendRequest) => {
      const gate = createResponseGate(path);
      const { session } = await createCheckedInPhone(gate.interceptRequest);
      const request = sendRequest(session);
      await gate.held;

      session.api.reportOffline();
      gate.release();
      await request;

      expect(session.api.connection.getState().isOnline).toBe(false);
    },
  );

  it('keeps entries queued when the system reports a connection that does not work', async () => {
    const { session } = await createCheckedInPhone(() =>
      Promise.reject(new TypeError('Network request failed')),
    );

    await session.syncEngine.flush();

    expect(listDeliveries(session)).toMatchObject(
      Array(2).fill({ state: 'queued', attemptCount: 0 }),
    );
  });

  it('sends each entry once when "Retry all" overlaps a flush', async () => {
    const sentBodies = [];
    const { session } = await createCheckedInPhone((_url, { body }) => void sentBodies.push(body));

    await Promise.all([
      session.syncEngine.flush(),
      session.syncEngine.retryAll(),
      session.syncEngine.flush(),
    ]);

    expect(sentBodies).toHaveLength(1);
  });
});
