import { waitFor } from '@testing-library/react-native';
import { saveCheckOut } from '@/data/actions/attendances';
import { removeMediaItem } from '@/data/actions/media';
import { submitResponse } from '@/data/actions/responses';
import {
  buildJsonResponse,
  createCheckedInPhone,
  listDeliveries,
} from '../../test/checked-in-phone';
import { buildFix, openUserSession } from '../../test/open-user-session';
import { api, getReview } from '../../test/server';

describe('the sync engine', () => {
  it('sends what was saved before a restart', async () => {
    const { device, promoter, visit } = await createCheckedInPhone();
    const restartedSession = await openUserSession(device, promoter);

    await restartedSession.syncEngine.flush();

    expect((await getReview(promoter, visit)).attendances).toHaveLength(1);
  });

  it('sends records in one request, before files', async () => {
    const paths = [];
    const { session, visit } = await createCheckedInPhone(
      (url) => void paths.push(url.split('/').at(-1)),
    );
    await session.keepPhoto(visit);
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());
    paths.length = 0;

    await session.syncEngine.flush();

    expect(paths).toEqual(['sync', 'media']);
  });

  it('sends a removal that replaces an unsent file at once', async () => {
    const { session, visit } = await createCheckedInPhone();
    await session.keepPhoto(visit);
    const detail = session.getDetail(visit);
    const stopEngine = session.syncEngine.start();

    await removeMediaItem(session, detail, detail.mediaItems[0]);

    await waitFor(() => expect(session.listEntries()).toEqual([])).finally(stopEngine);
  });

  it('uses no attempts while offline', async () => {
    const { device, session } = await createCheckedInPhone();
    device.setConditions({ isAirplaneMode: true });

    await session.syncEngine.flush();

    expect(listDeliveries(session)).toMatchObject([{ attemptCount: 0 }, { attemptCount: 0 }]);
  });

  it('shows an entry as failed after five server errors', async () => {
    const failure = buildJsonResponse(500, { code: 'internal_error', message: '' });
    const { device, session } = await createCheckedInPhone((url) =>
      url.endsWith('/sync') ? failure : undefined,
    );

    for (const delayMs of [0, 5_000, 30_000, 120_000, 600_000]) {
      device.advanceClock(delayMs);
      await session.syncEngine.flush();
    }

    expect(listDeliveries(session)).toMatchObject([{ state: 'exhausted' }, { state: 'exhausted' }]);
  });

  it('keeps a rejected entry with its reason, and sends the others', async () => {
    const { session, visit, template } = await createCheckedInPhone();
    await submitResponse(
      session.localStore,
      { detail: session.getDetail(visit), template },
      { price: -1 },
    );
    await saveCheckOut(session.localStore, session.getDetail(visit), buildFix());

    await session.syncEngine.flush();

    expect(listDeliveries(session)).toMatchObject([
      { state: 'rejected', failure: { code: 'invalid_answers' } },
    ]);
  });

  it('removes a rejected entry once a later one for the record is acknowledged', async () => {
    const { session, visit, template } = await createCheckedInPhone();
    await submitResponse(
      session.localStore,
      { detail: session.getDetail(visit), template },
      { price: -1 },
    );
    await session.syncEngine.flush();
    await submitResponse(
      session.localStore,
      { detail: session.getDetail(visit), template },
      { price: 1 },
    );

    await session.syncEngine.flush();

    expect(session.listEntries()).toEqual([]);
  });

  it('refreshes a refused access token and sends again', async () => {
    const refusals = [buildJsonResponse(401, { code: 'unauthorized', message: '' })];
    const { session } = await createCheckedInPhone((url) =>
      url.endsWith('/sync') ? refusals.pop() : undefined,
    );

    await session.syncEngine.flush();

    expect(session.listEntries()).toEqual([]);
  });

  it('expires the session when the account is disabled', async () => {
    const { session, promoter } = await createCheckedInPhone();
    await api.runAdministration('disableUser', promoter.username);

    await session.syncEngine.flush();

    expect(session.sessions.state.getState().isExpired).toBe(true);
  });

  it('uses no attempts when the account is disabled', async () => {
    const { session, promoter } = await createCheckedInPhone();
    await api.runAdministration('disableUser', promoter.username);

    await session.syncEngine.flush();

    expect(listDeliveries(session)).toMatchObject([{ attemptCount: 0 }, { attemptCount: 0 }]);
  });
});
