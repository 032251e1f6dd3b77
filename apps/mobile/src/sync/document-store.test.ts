import { createFakeStorage } from '../../dev/fake-storage';
import { openDocumentStore } from './document-store';

async function readAfterRestart(storage, name) {
  return (await (await openDocumentStore(storage, 'user/')).read([name])).get(name);
}

describe('openDocumentStore', () => {
  it('splits a large document into well-formed values below 1 MB', async () => {
    const values = new Map();
    const store = await openDocumentStore(createFakeStorage(values), 'user/');
    const document = '🛒'.repeat(600_000);

    await store.write(new Map([['large', document]]));

    const storedBytes = [...values.values()].map((value) => Buffer.from(value));
    expect(Math.max(...storedBytes.map(({ length }) => length))).toBeLessThan(1_000_000);
    expect(JSON.parse(storedBytes.join('')) === document).toBe(true);
  });

  it("reads more documents than one SQLite statement's 999 parameters", async () => {
    const storage = createFakeStorage();
    const getMany = (keys) =>
      keys.length > 999
        ? Promise.reject(new Error('too many SQL variables'))
        : storage.getMany(keys);
    const store = await openDocumentStore({ ...storage, getMany }, 'user/');
    const documents = new Map(Array.from({ length: 1200 }, (_, index) => [`entry${index}`, index]));
    await store.write(documents);

    expect(await store.read([...documents.keys()])).toEqual(documents);
  });

  it('drops the surplus parts when a document shrinks', async () => {
    const storage = createFakeStorage();
    const store = await openDocumentStore(storage, 'user/');
    await store.write(new Map([['plan', 'a'.repeat(700_000)]]));

    await store.write(new Map([['plan', 'short']]));

    expect(await readAfterRestart(storage, 'plan')).toBe('short');
  });

  it('keeps a removal even when the purge fails', async () => {
    const storage = { ...createFakeStorage(), removeMany: () => Promise.reject(new Error('I/O')) };
    const store = await openDocumentStore(storage, 'user/');
    await store.write(new Map([['draft', { price: '12,' }]]));

    await store.write(new Map([['draft', undefined]]));

    expect(await readAfterRestart(storage, 'draft')).toBeUndefined();
  });
});
