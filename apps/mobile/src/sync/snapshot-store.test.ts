import { createFakeStorage } from '../../dev/fake-storage';
import { openSnapshotStore } from './snapshot-store';

const RESOURCE = {
  key: 'day',
  getPath: () => '/day',
  expectedField: 'text',
  retention: 'permanent',
};

function openStore(storage, responses = []) {
  return openSnapshotStore(
    { storage, clock: { getNow: () => new Date() } },
    {
      userId: 'user',
      localStore: { state: { getState: () => ({ counter: 0 }) } },
      api: { request: async () => responses.shift() },
    },
  );
}

it('stores the body of a 304 when a download that was never shown has replaced it', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage, [
    { status: 200, etag: 'first', body: { text: 'first' } },
    { status: 200, etag: 'second', body: { text: 'second' } },
    { status: 304, etag: 'first' },
  ]);
  const shownSnapshot = await store.fetchSnapshot(RESOURCE, null);
  await store.fetchSnapshot(RESOURCE, shownSnapshot);

  await store.fetchSnapshot(RESOURCE, shownSnapshot);

  const storedSnapshot = await (await openStore(storage)).readSnapshot(RESOURCE);
  expect(storedSnapshot).toMatchObject({ etag: 'first', body: { text: 'first' } });
});
