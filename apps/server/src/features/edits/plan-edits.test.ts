import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function createStoreEditor() {
  const { supervisor, visit } = await createPlannedVisit(api);
  const getStore = async () => (await getReview(supervisor, visit)).store;
  const original = await getStore();
  /** Renames the store from a device that has seen only the original. */
  const renameStore = (name, deviceId, sequenceNumber) =>
    sendRecord(
      supervisor,
      'stores',
      { ...original, name },
      { sequenceNumber, baseUpdatedAt: original.updatedAt },
      { deviceId },
    );
  return { getStore, renameStore };
}

describe('editing a plan record', () => {
  it('accepts consecutive edits from one device without a refresh between them', async () => {
    const { getStore, renameStore } = await createStoreEditor();
    await renameStore('First', 'phone-a', 1);

    await renameStore('Second', 'phone-a', 2);

    expect((await getStore()).name).toBe('Second');
  });

  it('treats a late edit from the same device as a successful no-op', async () => {
    const { getStore, renameStore } = await createStoreEditor();
    await renameStore('Second', 'phone-a', 2);

    const result = await renameStore('First', 'phone-a', 1);

    expect([result.status, (await getStore()).name]).toEqual([200, 'Second']);
  });

  it("refuses an edit that would overwrite another device's", async () => {
    const { getStore, renameStore } = await createStoreEditor();
    await renameStore('From A', 'phone-a', 1);

    const result = await renameStore('From B', 'phone-b', 1);

    expect([result.error.code, (await getStore()).name]).toEqual(['edit_conflict', 'From A']);
  });
});
