import { randomUUID } from 'node:crypto';
import { applyPlanDelta } from '@field-visit/domain';
import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();
const PLAN_PATH = '/plan?startDate=2027-03-01&endDate=2027-03-07';

async function createDownloadedPlan() {
  const context = await createPlannedVisit(api, { visit: { planDate: '2027-03-01' } });
  const laterVisit = { ...context.visit, id: randomUUID(), planDate: '2027-03-02' };
  await context.supervisor.saveRecords('visits', [laterVisit]);
  const response = await context.promoter.request(`${PLAN_PATH}&delta=true`);
  const headers = { 'if-none-match': response.headers.get('etag') };
  return {
    ...context,
    laterVisit,
    plan: applyPlanDelta(undefined, await response.json()),
    requestDelta: (path = PLAN_PATH) => context.promoter.request(`${path}&delta=true`, { headers }),
  };
}

describe('GET /plan?delta=true', () => {
  it('answers 304 while the plan is unchanged', async () => {
    const { requestDelta } = await createDownloadedPlan();

    expect((await requestDelta()).status).toBe(304);
  });

  it('sends only the date that has changed', async () => {
    const { promoter, laterVisit, requestDelta } = await createDownloadedPlan();
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: laterVisit.id })]);

    const delta = await (await requestDelta()).json();

    expect(delta).toMatchObject({ visits: [{ id: laterVisit.id }], stores: [], templates: [] });
  });

  it('gives the whole plan when applied to the previous one', async () => {
    const { promoter, laterVisit, plan, requestDelta } = await createDownloadedPlan();
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: laterVisit.id })]);

    const delta = await (await requestDelta()).json();

    expect(applyPlanDelta(plan, delta)).toEqual(await promoter.getJson(PLAN_PATH));
  });

  it('sends only the visit that has changed on the date being worked', async () => {
    const { supervisor, promoter, visit } = await createDownloadedPlan();
    const nextVisit = { ...visit, id: randomUUID() };
    await supervisor.saveRecords('visits', [nextVisit]);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);
    const etag = (await promoter.request(`${PLAN_PATH}&delta=true`)).headers.get('etag');
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: nextVisit.id })]);

    const response = await promoter.request(`${PLAN_PATH}&delta=true`, {
      headers: { 'if-none-match': etag },
    });

    expect((await response.json()).visits).toMatchObject([{ id: nextVisit.id }]);
  });

  it('drops a date that has left the range', async () => {
    const { laterVisit, plan, requestDelta } = await createDownloadedPlan();

    const response = await requestDelta('/plan?startDate=2027-03-02&endDate=2027-03-08');

    const { visits } = applyPlanDelta(plan, await response.json());
    expect(visits).toMatchObject([{ id: laterVisit.id }]);
  });
});
