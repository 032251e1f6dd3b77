import { buildResponse } from '@field-visit/domain/test';
import { describe, expect, it } from 'vitest';
import { assignVisit, createPlannedVisit, createTeam } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const api = setUpTestServer();

function buildPath({ promoterId, planDate }, endDate = planDate) {
  return `/visits?promoterId=${promoterId}&startDate=${planDate}&endDate=${endDate}`;
}

describe('GET /visits', () => {
  it('returns only the visits in the date range', async () => {
    const { visit, ...team } = await createPlannedVisit(api, { visit: { planDate: '2026-03-02' } });
    await assignVisit(team, { visit: { planDate: '2026-03-03' } });

    const { visits } = await team.supervisor.getJson(buildPath(visit));

    expect(visits.map(({ id }) => id)).toEqual([visit.id]);
  });

  it("includes a visit's deleted store", async () => {
    const { supervisor, store, visit } = await createPlannedVisit(api, {
      visit: { planDate: '2020-03-02' },
    });
    await supervisor.request(`/stores/${store.id}`, { method: 'DELETE' });

    const { stores } = await supervisor.getJson(buildPath(visit));

    expect(stores).toMatchObject([{ id: store.id, deletedAt: expect.any(String) }]);
  });

  it('lists the submitted templates without their answers', async () => {
    const { supervisor, promoter, template, visit } = await createPlannedVisit(api);
    await promoter.saveRecords('survey_responses', [buildResponse({ visit })]);

    const { responses } = await supervisor.getJson(buildPath(visit));

    expect(responses).toEqual([{ visitId: visit.id, templateId: template.id }]);
  });

  it("refuses another team's promoter", async () => {
    const { visit } = await createPlannedVisit(api);
    const { supervisor } = await createTeam(api);

    expect((await supervisor.request(buildPath(visit))).status).toBe(403);
  });

  it('refuses a range of 93 days', async () => {
    const { supervisor, promoter } = await createTeam(api);
    const path = buildPath({ promoterId: promoter.id, planDate: '2026-01-01' }, '2026-04-03');

    const response = await supervisor.request(path);

    expect((await response.json()).details).toEqual({ field: 'endDate', limit: 92 });
  });
});
