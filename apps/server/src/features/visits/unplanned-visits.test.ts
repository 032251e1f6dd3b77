import { randomUUID } from 'node:crypto';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, getReview, sendRecord } from '../../../test/factories';
import { getDateFromToday } from '../../../test/recurring-assignments';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

function buildUnplannedVisit(assignedVisit, fields = {}) {
  return { ...assignedVisit, id: randomUUID(), plannedTime: null, isUnplanned: true, ...fields };
}

describe('syncing an unplanned visit', () => {
  it('accepts a store that was assigned long ago', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api, {
      visit: { planDate: '2020-01-06' },
    });
    const unplannedVisit = buildUnplannedVisit(visit, { planDate: getDateFromToday(0) });

    await promoter.saveRecords('visits', [unplannedVisit]);

    expect((await getReview(supervisor, unplannedVisit)).visit).toMatchObject(unplannedVisit);
  });

  it.each([
    [-90, -90],
    [1, 1],
    [-91, 0],
    [2, 0],
  ])('stores a planDate at day offset %i at offset %i', async (dayOffset, expectedOffset) => {
    const { promoter, visit } = await createPlannedVisit(api);
    const unplannedVisit = buildUnplannedVisit(visit, { planDate: getDateFromToday(dayOffset) });

    await promoter.saveRecords('visits', [unplannedVisit]);

    const review = await getReview(promoter, unplannedVisit);
    expect(review.visit.planDate).toBe(getDateFromToday(expectedOffset));
  });

  it('changes nothing when it is sent again', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const unplannedVisit = buildUnplannedVisit(visit);
    await promoter.saveRecords('visits', [unplannedVisit]);

    await promoter.saveRecords('visits', [{ ...unplannedVisit, planDate: '2020-01-06' }]);

    expect((await getReview(promoter, unplannedVisit)).visit.planDate).toBe(visit.planDate);
  });

  it('refuses a store that was never assigned to the promoter', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const { store } = await createPlannedVisit(api);
    const unplannedVisit = buildUnplannedVisit(visit, { storeId: store.id });

    const result = await sendRecord(promoter, 'visits', unplannedVisit);

    expect(result).toMatchObject({ status: 403, error: { details: { field: 'storeId' } } });
  });

  it('drops a template that was never assigned to the promoter there', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const { template } = await createPlannedVisit(api);
    const templateIds = [...visit.templateIds, template.id];
    const unplannedVisit = buildUnplannedVisit(visit, { templateIds });

    await promoter.saveRecords('visits', [unplannedVisit]);

    const review = await getReview(promoter, unplannedVisit);
    expect(review.visit.templateIds).toEqual(visit.templateIds);
  });

  it('refuses a visit for another user', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    const unplannedVisit = buildUnplannedVisit(visit, { promoterId: supervisor.id });

    expect((await sendRecord(promoter, 'visits', unplannedVisit)).status).toBe(403);
  });

  it('refuses to turn an assigned visit into an unplanned one', async () => {
    const { promoter, visit } = await createPlannedVisit(api);

    const result = await sendRecord(promoter, 'visits', { ...visit, isUnplanned: true });

    expect(result.status).toBe(403);
  });

  it('keeps the visit and its captures when the store was deleted meanwhile', async () => {
    const { supervisor, promoter, visit, store } = await createPlannedVisit(api);
    await api.database
      .updateTable('stores')
      .set({ deletedAt: new Date().toISOString() })
      .where('id', '=', store.id)
      .execute();
    const unplannedVisit = buildUnplannedVisit(visit);

    await promoter.sendEntries([
      { table: 'visits', record: unplannedVisit },
      { table: 'attendances', record: buildAttendance({ visitId: unplannedVisit.id }) },
    ]);

    expect(await getReview(supervisor, unplannedVisit)).toMatchObject({
      visit: { status: 'cancelled' },
      attendances: [{ type: 'check_in' }],
    });
  });
});
