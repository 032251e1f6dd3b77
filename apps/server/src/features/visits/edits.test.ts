import { randomUUID } from 'node:crypto';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, getReview, sendRecord } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

async function getStatus(user, visit) {
  return (await getReview(user, visit)).visit.status;
}

function buildReplacement(visit, promoter) {
  return { ...visit, id: randomUUID(), promoterId: promoter.id, replacesVisitId: visit.id };
}

describe('syncing a visit', () => {
  it('requires every template by default', async () => {
    const { supervisor, visit } = await createPlannedVisit(api, {
      visit: { requiredTemplateIds: undefined },
    });

    const review = await getReview(supervisor, visit);

    expect(review.visit.requiredTemplateIds).toEqual(visit.templateIds);
  });

  it('refuses to cancel a visit that has started', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    const result = await sendRecord(supervisor, 'visits', { ...visit, status: 'cancelled' });

    expect(result).toMatchObject({ status: 409, error: { code: 'visit_started' } });
  });

  it('refuses to restore a cancelled visit', async () => {
    const { supervisor, visit } = await createPlannedVisit(api);
    await supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);

    expect((await sendRecord(supervisor, 'visits', visit)).error.code).toBe('visit_cancelled');
  });

  it('refuses to change the promoter', async () => {
    const { supervisor, visit } = await createPlannedVisit(api);

    const result = await sendRecord(supervisor, 'visits', { ...visit, promoterId: supervisor.id });

    expect(result.error.details).toEqual({ field: 'promoterId' });
  });

  it("refuses a visit for another team's promoter", async () => {
    const { visit } = await createPlannedVisit(api);
    const { supervisor } = await createTeam(api);

    expect((await sendRecord(supervisor, 'visits', { ...visit, id: randomUUID() })).status).toBe(
      403,
    );
  });

  it('cancels the visit that a reassignment replaces', async () => {
    const { supervisor, visit } = await createPlannedVisit(api);

    await supervisor.saveRecords('visits', [buildReplacement(visit, supervisor)]);

    expect(await getStatus(supervisor, visit)).toBe('cancelled');
  });

  it('refuses a second reassignment of one visit', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    await supervisor.saveRecords('visits', [buildReplacement(visit, supervisor)]);

    const result = await sendRecord(supervisor, 'visits', buildReplacement(visit, promoter));

    expect(result.error.code).toBe('visit_cancelled');
  });

  it("stores the actor's own replacement of a cancelled visit as cancelled", async () => {
    const { supervisor, visit } = await createPlannedVisit(api);
    await supervisor.saveRecords('visits', [{ ...visit, status: 'cancelled' }]);
    const replacement = buildReplacement(visit, supervisor);

    await supervisor.saveRecords('visits', [replacement]);

    expect(await getStatus(supervisor, replacement)).toBe('cancelled');
  });

  it('stores a reassignment as cancelled when the replaced visit has started', async () => {
    const { supervisor, promoter, visit } = await createPlannedVisit(api);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
    const replacement = buildReplacement(visit, supervisor);

    await supervisor.saveRecords('visits', [replacement]);

    expect(await getStatus(supervisor, replacement)).toBe('cancelled');
  });
});
