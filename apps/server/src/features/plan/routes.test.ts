import { buildAttendance } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { createPlannedVisit, createTeam, getPlan } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

describe('GET /plan', () => {
  it("returns only the caller's visits, with their stores and templates", async () => {
    await createPlannedVisit(api);
    const { promoter, visit, store, template } = await createPlannedVisit(api);

    const plan = await getPlan(promoter, visit.planDate);

    expect(plan).toMatchObject({ visits: [visit], stores: [store], templates: [template] });
  });

  it('includes an open visit from before the range', async () => {
    const { promoter, visit } = await createPlannedVisit(api, {
      visit: { planDate: '2020-03-02' },
    });
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: visit.id })]);

    const { visits } = await getPlan(promoter, '2027-01-13');

    expect(visits).toMatchObject([{ id: visit.id, status: 'in_progress' }]);
  });

  it('answers 304 while the plan is unchanged', async () => {
    const { promoter, visit } = await createPlannedVisit(api);
    const path = `/plan?startDate=${visit.planDate}&endDate=${visit.planDate}`;
    const etag = (await promoter.request(path)).headers.get('etag');

    const response = await promoter.request(path, { headers: { 'if-none-match': etag } });

    expect(response.status).toBe(304);
  });

  it.each([
    ['startDate=2027-02-30&endDate=2027-03-01', 'startDate'],
    ['startDate=2027-01-02&endDate=2027-01-01', 'endDate'],
    ['startDate=2027-01-01&endDate=2027-04-03', 'endDate'],
    ['startDate=2027-01-01', 'endDate'],
  ])('refuses %s and names %s', async (query, expectedField) => {
    const { promoter } = await createTeam(api);

    const response = await promoter.request(`/plan?${query}`);

    expect([response.status, (await response.json()).details.field]).toEqual([400, expectedField]);
  });
});
